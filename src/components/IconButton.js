import { StyleSheet } from 'react-native';
import { sizes } from '../styles';
import { ThemedIcon } from './ThemedIcon';
import { Touchable } from './Touchable';

/** A 48 by 48 icon action. `label` is its accessible name; `children` overlay the icon. */
export function IconButton({
  icon,
  label,
  color = 'text',
  fill,
  disabled,
  style,
  children,
  ...pressableProps
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <ThemedIcon icon={icon} color={color} fill={fill} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
