import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** The limit on text scaling within a subtree; null for none. */
export const MaxFontScaleContext = createContext(null);

/** The scale at which text is drawn here. */
export function useFontScale() {
  const maxFontScale = useContext(MaxFontScaleContext);
  return Math.min(useWindowDimensions().fontScale, maxFontScale ?? Infinity);
}
