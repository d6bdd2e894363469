import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { StyleSheet, View } from 'react-native';
import {
  BROSELOW_MAX_LENGTH_CM,
  BROSELOW_ZONES,
} from '../../../../calculators';
import { ThemedIcon } from '../../../../components';
import { useTheme } from '../../../../hooks/useTheme';
import { radius } from '../../../../styles';
import { TAPE_COLORS } from '../../../../styles/tapeColors';

const MIN_LENGTH_CM = BROSELOW_ZONES[0].minLengthCm;
const MARKER_SIZE = 22;

/** The zones to scale, with a marker at `lengthCm`. It repeats the result's text. */
export function TapeStrip({ lengthCm }) {
  const { colors } = useTheme();
  const positionPercent =
    (100 * (lengthCm - MIN_LENGTH_CM)) /
    (BROSELOW_MAX_LENGTH_CM - MIN_LENGTH_CM);
  return (
    <View aria-hidden>
      <View style={[styles.marker, { left: `${positionPercent}%` }]}>
        <ThemedIcon icon={ArrowDown} size={MARKER_SIZE} />
      </View>
      <View style={[styles.strip, { borderColor: colors.outline }]}>
        {BROSELOW_ZONES.map(zone => (
          <View
            key={zone.minLengthCm}
            style={{
              flex: zone.maxLengthCm - zone.minLengthCm,
              backgroundColor: TAPE_COLORS[zone.color],
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, marginLeft: -MARKER_SIZE / 2 },
  strip: {
    height: 36,
    flexDirection: 'row',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.badge,
  },
});
