import { useTheme } from '../hooks/useTheme';

/** A decorative lucide `icon`. `color` and `fill` are theme tokens. */
export function ThemedIcon({
  icon: IconComponent,
  color = 'text',
  fill,
  size = 24,
}) {
  const { colors } = useTheme();
  return (
    <IconComponent
      aria-hidden
      size={size}
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
    />
  );
}
