import ImageOff from 'lucide-react-native/icons/image-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { Button, EmptyState, FieldRow, Screen } from '../../../components';
import { useCachedFile } from '../../../hooks/useCachedFile';
import { useServices } from '../../../hooks/useServices';

const MAX_SCALE = 6;
const ZOOM_STEP = 1.6;

function useZoom() {
  const frameSize = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const changeTransform = (scaleFactor, deltaX = 0, deltaY = 0) => {
    'worklet';
    const previous = transform.get();
    const scale = clamp(previous.scale * scaleFactor, 1, MAX_SCALE);
    const maxX = (frameSize.get().width * (scale - 1)) / 2;
    const maxY = (frameSize.get().height * (scale - 1)) / 2;
    transform.set({
      scale,
      x: clamp((previous.x * scale) / previous.scale + deltaX, -maxX, maxX),
      y: clamp((previous.y * scale) / previous.scale + deltaY, -maxY, maxY),
    });
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(event => changeTransform(event.scaleChange)),
    Gesture.Pan().onChange(event =>
      changeTransform(1, event.changeX, event.changeY),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() =>
        changeTransform(transform.get().scale > 1 ? 0 : ZOOM_STEP * ZOOM_STEP),
      ),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const measureFrame = ({ nativeEvent: { layout } }) =>
    frameSize.set({ width: layout.width, height: layout.height });

  return { gesture, animatedStyle, measureFrame, changeTransform };
}

/** Zooms by pinch, by double tap, or by buttons, which also work with gloves. */
export function ImageViewerScreen({ route }) {
  const { documentId, label } = route.params;
  const { ImageView } = useServices();
  const { status, uri } = useCachedFile(documentId);
  const { gesture, animatedStyle, measureFrame, changeTransform } = useZoom();

  if (status === 'missing') {
    return (
      <Screen title={label}>
        <EmptyState
          icon={ImageOff}
          title="Picture not available"
          message="It was removed, or is not on this phone yet."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={label}
      isScrollable={false}
      footer={
        <FieldRow>
          <Button
            variant="secondary"
            icon={ZoomOut}
            label="Zoom out"
            onPress={() => changeTransform(1 / ZOOM_STEP)}
          />
          <Button
            variant="secondary"
            icon={ZoomIn}
            label="Zoom in"
            onPress={() => changeTransform(ZOOM_STEP)}
          />
        </FieldRow>
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.frame} onLayout={measureFrame}>
          <Animated.View style={[styles.fill, animatedStyle]}>
            {uri && (
              <ImageView
                uri={uri}
                contentFit="contain"
                accessibilityLabel={label}
                style={styles.fill}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
