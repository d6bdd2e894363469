import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { ListRow } from '../ListRow';

/** An on/off setting. The whole row is the touch target, for gloved hands. */
export function SwitchRow({ title, subtitle, value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            { backgroundColor: value ? colors.accentBorder : colors.outline },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.card }]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
