import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { ThemedText } from '../../../../components';
import { useTheme } from '../../../../hooks/useTheme';
import { fonts, spacing } from '../../../../styles';
import { FIGURE_HEIGHT, FIGURE_WIDTH } from './bodyShapes';
import { BODY_VIEWS, formatExtent, formatSurfaceName } from './burnSurfaces';

const MIRROR_TRANSFORM = `translate(${FIGURE_WIDTH} 0) scale(-1 1)`;
const SIDE_LABELS = { front: ['R', 'L'], back: ['L', 'R'] };

function ShapeGroup({ shapes, ...paintProps }) {
  return (
    <G strokeLinejoin="round" {...paintProps}>
      {shapes.map((shape, index) => (
        <Path
          key={index}
          d={shape.path}
          transform={shape.isMirrored ? MIRROR_TRANSFORM : undefined}
        />
      ))}
    </G>
  );
}

// Filling over the outline hides the seams between the shapes of one surface.
function SurfaceDrawing({ shapes, fraction }) {
  const { colors } = useTheme();
  const createPaint = color => ({
    fill: color,
    stroke: color,
    strokeWidth: 1,
  });
  return (
    <>
      <ShapeGroup
        shapes={shapes}
        fill="none"
        stroke={colors.outline}
        strokeWidth={3}
      />
      <ShapeGroup shapes={shapes} {...createPaint(colors.inset)} />
      {fraction > 0 && (
        <ShapeGroup
          shapes={shapes}
          {...createPaint(colors.accentFill)}
          opacity={0.25 + 0.75 * fraction}
        />
      )}
    </>
  );
}

function PartialMark({ shape, fraction }) {
  const { colors } = useTheme();
  const [centerX, centerY] = shape.center;
  const x = shape.isMirrored ? FIGURE_WIDTH - centerX : centerX;
  return (
    <>
      <Circle cx={x} cy={centerY} r={8.5} fill={colors.text} />
      <Text
        x={x}
        y={centerY + 4.3}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={12}
        fill={colors.card}
      >
        {formatExtent(fraction)}
      </Text>
    </>
  );
}

function getTargetStyle({ box: [left, top, right, bottom], isMirrored }) {
  const formatPercent = (length, total) => `${(100 * length) / total}%`;
  return {
    position: 'absolute',
    left: formatPercent(isMirrored ? FIGURE_WIDTH - right : left, FIGURE_WIDTH),
    top: formatPercent(top, FIGURE_HEIGHT),
    width: formatPercent(right - left, FIGURE_WIDTH),
    height: formatPercent(bottom - top, FIGURE_HEIGHT),
  };
}

function BodyFigure({ view, surfaces, marks, onPressSurface }) {
  const { colors } = useTheme();
  const partialSurfaces = surfaces.filter(
    ({ id }) => marks[id] > 0 && marks[id] < 1,
  );
  return (
    <View style={styles.column}>
      <View style={styles.figure}>
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox={`0 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`}
        >
          {SIDE_LABELS[view].map((sideLabel, index) => (
            <Text
              key={sideLabel}
              x={index === 0 ? 24 : FIGURE_WIDTH - 24}
              y={40}
              textAnchor="middle"
              fontFamily={fonts.bold}
              fontSize={12}
              fill={colors.textMuted}
            >
              {sideLabel}
            </Text>
          ))}
          {surfaces.map(({ id, shapes }) => (
            <SurfaceDrawing key={id} shapes={shapes} fraction={marks[id]} />
          ))}
          {partialSurfaces.map(({ id, shapes }) => (
            <PartialMark key={id} shape={shapes[0]} fraction={marks[id]} />
          ))}
        </Svg>
        {surfaces.flatMap(surface =>
          surface.shapes.map((shape, index) => (
            <Pressable
              key={`${surface.id}.${index}`}
              role="checkbox"
              aria-label={formatSurfaceName(surface)}
              aria-checked={marks[surface.id] > 0}
              aria-hidden={index > 0}
              tabIndex={index > 0 ? -1 : 0}
              onPress={() => onPressSurface(surface)}
              style={getTargetStyle(shape)}
            />
          )),
        )}
      </View>
      <ThemedText variant="overline" color="textMuted">
        {view}
      </ThemedText>
    </View>
  );
}

/** The body from the front and the back. `marks` holds a burned fraction by surface id. */
export function BodyDiagram({ surfaces, ...figureProps }) {
  return (
    <View style={styles.diagram}>
      {BODY_VIEWS.map(view => (
        <BodyFigure
          key={view}
          view={view}
          surfaces={surfaces.filter(surface => surface.view === view)}
          {...figureProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  column: { flex: 1, maxWidth: 220, alignItems: 'center', gap: spacing.xs },
  figure: { width: '100%', aspectRatio: FIGURE_WIDTH / FIGURE_HEIGHT },
});
