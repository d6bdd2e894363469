import { useContext } from 'react';
import { Text } from 'react-native';
import { MaxFontScaleContext } from '../hooks/useFontScale';
import { useTheme } from '../hooks/useTheme';
import { textVariants } from '../styles';

/** All text in the app. `variant` is a key of textVariants; `color` is a theme token. */
export function ThemedText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[textVariants[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
