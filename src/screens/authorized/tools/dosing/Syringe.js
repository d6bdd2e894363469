import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import { formatNumber, formatRange } from '../../../../calculators';
import { useTheme } from '../../../../hooks/useTheme';
import { fonts } from '../../../../styles';

const SYRINGES = [
  { sizeMl: 1, tickCount: 50, ticksPerLabel: 10 },
  { sizeMl: 3, tickCount: 30, ticksPerLabel: 10 },
  { sizeMl: 5, tickCount: 25, ticksPerLabel: 5 },
  { sizeMl: 10, tickCount: 20, ticksPerLabel: 4 },
  { sizeMl: 20, tickCount: 20, ticksPerLabel: 5 },
  { sizeMl: 30, tickCount: 30, ticksPerLabel: 5 },
  { sizeMl: 60, tickCount: 30, ticksPerLabel: 5 },
];

const VIEW_WIDTH = 326;
const VIEW_HEIGHT = 78;
const SCALE_X = 28;
const SCALE_WIDTH = 210;
const STOPPER_WIDTH = 10;
const FLANGE_X = SCALE_X + SCALE_WIDTH + STOPPER_WIDTH + 4;
const BARREL = { y: 10, height: 38 };
const BARREL_BOTTOM = BARREL.y + BARREL.height;
const LABEL_Y = 72;

function Graduations({ syringe, filledWidth }) {
  const { colors } = useTheme();
  const { sizeMl, tickCount, ticksPerLabel } = syringe;
  return Array.from({ length: tickCount + 1 }, (_, tickIndex) => {
    const offset = (SCALE_WIDTH * tickIndex) / tickCount;
    const isLabeled = tickIndex % ticksPerLabel === 0;
    const isMidpoint = tickIndex % ticksPerLabel === ticksPerLabel / 2;
    const minorLength = isMidpoint ? 11 : 7;
    return (
      <G key={tickIndex} transform={`translate(${SCALE_X + offset} 0)`}>
        <Line
          y1={BARREL_BOTTOM}
          y2={BARREL_BOTTOM - (isLabeled ? 16 : minorLength)}
          stroke={offset <= filledWidth ? colors.onAccent : colors.text}
          strokeWidth={isLabeled ? 1.4 : 0.8}
        />
        {isLabeled && (
          <Text
            y={LABEL_Y}
            textAnchor="middle"
            fontFamily={fonts.regular}
            fontSize={13}
            fill={colors.textMuted}
          >
            {formatNumber((sizeMl * tickIndex) / tickCount)}
          </Text>
        )}
      </G>
    );
  });
}

/**
 * Draws `volumeMl` in the smallest syringe that holds it, with a lighter band
 * up to `upperVolumeMl` for a range. Empty for a volume past the largest.
 */
export function Syringe({ volumeMl, upperVolumeMl = volumeMl }) {
  const { colors } = useTheme();
  const syringe = SYRINGES.find(({ sizeMl }) => upperVolumeMl <= sizeMl);
  if (!syringe) {
    return null;
  }
  const filledWidth = (SCALE_WIDTH * volumeMl) / syringe.sizeMl;
  const upperWidth = (SCALE_WIDTH * upperVolumeMl) / syringe.sizeMl;
  const stopperX = SCALE_X + upperWidth;
  const thumbRestX = FLANGE_X + 18 + upperWidth * 0.22;
  const sizeText = `${syringe.sizeMl} mL syringe`;

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatRange(volumeMl, upperVolumeMl, 'mL')} in a ${sizeText}`}
      style={styles.frame}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Path
          d={`M2 26.5 L16 25 V22 H21 L${SCALE_X} 14 V44 L21 36 H16 V33 L2 31.5 Z`}
          fill={colors.outline}
        />
        <Rect
          x={stopperX}
          y={24}
          width={thumbRestX - stopperX}
          height={10}
          fill={colors.divider}
        />
        <Rect
          x={thumbRestX}
          y={9}
          width={6}
          height={40}
          rx={3}
          fill={colors.outline}
        />
        <Rect
          x={SCALE_X}
          {...BARREL}
          width={upperWidth}
          fill={colors.accentFill}
          opacity={0.35}
        />
        <Rect
          x={SCALE_X}
          {...BARREL}
          width={filledWidth}
          fill={colors.accentFill}
        />
        <Graduations syringe={syringe} filledWidth={filledWidth} />
        <Rect
          x={stopperX}
          {...BARREL}
          width={STOPPER_WIDTH}
          fill={colors.text}
        />
        <Rect
          x={SCALE_X}
          {...BARREL}
          width={FLANGE_X - SCALE_X + 2}
          rx={3}
          fill="none"
          stroke={colors.outline}
          strokeWidth={1.5}
        />
        <Rect
          x={FLANGE_X}
          y={1}
          width={6}
          height={56}
          rx={3}
          fill={colors.outline}
        />
        <Path d={`M${stopperX - 5} 1 h10 l-5 7 Z`} fill={colors.text} />
        <Text
          x={VIEW_WIDTH}
          y={LABEL_Y}
          textAnchor="end"
          fontFamily={fonts.bold}
          fontSize={11}
          fill={colors.textMuted}
        >
          {sizeText}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 440,
    aspectRatio: VIEW_WIDTH / VIEW_HEIGHT,
  },
});
