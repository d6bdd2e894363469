import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../styles';
import { splitIntoRows } from '../utils/splitIntoRows';

// The screen's gutters plus a card's padding.
const HORIZONTAL_INSET = 4 * spacing.lg;

/**
 * Splits `items` into the fewest rows of similar length that give each item
 * `minItemWidth` inside a card, at the current text size.
 */
export function useBalancedRows(
  items,
  minItemWidth,
  maxColumnCount = Infinity,
) {
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(
    (Math.min(width, sizes.contentWidth) - HORIZONTAL_INSET + spacing.sm) /
      (Math.max(minItemWidth * fontScale, sizes.touchTarget) + spacing.sm),
  );
  const columnCount = Math.max(1, Math.min(maxColumnCount, fittingColumnCount));
  const rowCount = Math.ceil(items.length / columnCount);
  return splitIntoRows(items, Math.ceil(items.length / rowCount));
}
