import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, TONES } from '../styles';
import { ThemedIcon } from './ThemedIcon';

/** The tinted square that leads a row or a tile. `tone` is a key of TONES. */
export function IconTile({ icon, tone = 'accent' }) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <ThemedIcon icon={icon} color={color} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
