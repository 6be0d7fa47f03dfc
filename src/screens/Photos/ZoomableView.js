import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '../../theme';

const MAX_SCALE = 3;
const MAX_TAP_DISTANCE = 20;

/** Pinch or double-tap to zoom, then drag to pan. `onZoomChange` gets the new `isZoomed`. */
export function ZoomableView({ width, isZoomed, onZoomChange, children }) {
  const scale = useSharedValue(1);
  // Each pan runs from -1 to 1 of the overflow, so zooming out also centers the content.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  function getOverflow() {
    'worklet';
    return ((scale.get() - 1) * width) / 2;
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
    onDeactivate: () => {
      scheduleOnRN(onZoomChange, scale.get() > 1);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => {
      const targetScale = isZoomed ? 1 : MAX_SCALE;
      scale.set(withTiming(targetScale, { duration: MOTION_DURATION_MS }));
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const overflow = getOverflow();
      if (overflow > 0) {
        panX.set(clamp(panX.get() + changeX / overflow, -1, 1));
        panY.set(clamp(panY.get() + changeY / overflow, -1, 1));
      }
    },
  });
  const gesture = useSimultaneousGestures(pinch, doubleTap, pan);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: panX.get() * getOverflow() },
      { translateY: panY.get() * getOverflow() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
