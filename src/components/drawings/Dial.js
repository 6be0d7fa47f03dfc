import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { createThemedStyles, useTheme } from '../../theme';
import { formatPolarPoint } from './geometry';

const SWEEP_DEGREES = 270;
const TICK_COUNT = 15;
const TICK_ANGLES = times(
  TICK_COUNT,
  index => (index / (TICK_COUNT - 1) - 0.5) * SWEEP_DEGREES,
);
// The drawing needs some scale when the dial's own total is unknown.
const TYPICAL_CLICK_TOTAL = 16;
const ORIGIN_ANGLES = {
  open: -SWEEP_DEGREES / 2,
  middle: 0,
  closed: SWEEP_DEGREES / 2,
};

function getPointerAngle({ clicks, origin }, clickTotal) {
  if (!Number.isFinite(clicks)) {
    return ORIGIN_ANGLES[origin];
  }
  const turnDegrees =
    (clicks / (clickTotal ?? Math.max(TYPICAL_CLICK_TOTAL, clicks))) *
    SWEEP_DEGREES;
  const angle =
    ORIGIN_ANGLES[origin] + (origin === 'closed' ? -turnDegrees : turnDegrees);
  return clamp(angle, ORIGIN_ANGLES.open, ORIGIN_ANGLES.closed);
}

function Ticks({ angles, color, opacity }) {
  const lines = angles.map(
    angle => `M${formatPolarPoint(15, angle)}L${formatPolarPoint(18.5, angle)}`,
  );
  return (
    <Path
      d={lines.join('')}
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={1.6}
      strokeLinecap="round"
    />
  );
}

function Pointer({ angle, transitionAngles, progress }) {
  const styles = useStyles();
  const animatedAngle = useAnimatedNumber(angle);
  const rotationStyle = useAnimatedStyle(() => {
    const degrees = progress
      ? interpolate(progress.get(), [0, 1], transitionAngles)
      : animatedAngle.get();
    return { transform: [{ rotate: `${degrees}deg` }] };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <View style={styles.pointer} />
    </Animated.View>
  );
}

/**
 * A red rebound or blue compression dial, turned `clicks` from its origin.
 * Closed is fully clockwise. With a `transition` (`{settings, progress}`), the
 * shared value `progress` turns the pointer between two `{clicks, origin}`.
 */
export const Dial = memo(function Dial({
  damping,
  clicks,
  clickTotal,
  origin = 'closed',
  size = 40,
  transition,
}) {
  const { colors } = useTheme();
  const pointerAngle = getPointerAngle({ clicks, origin }, clickTotal);
  const dialColor = damping === 'rebound' ? colors.rebound : colors.accentText;
  const color = Number.isFinite(clicks) ? dialColor : colors.control;
  const countedAngles = TICK_ANGLES.filter(
    angle => (angle - pointerAngle) * (angle - ORIGIN_ANGLES[origin]) <= 0,
  );

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-20 -20 40 40">
        <Ticks angles={TICK_ANGLES} color={color} opacity={0.25} />
        <Circle r={11.5} fill={color} />
        <Ticks angles={countedAngles} color={color} />
      </Svg>
      <Pointer
        angle={pointerAngle}
        transitionAngles={transition?.settings.map(setting =>
          getPointerAngle(setting, clickTotal),
        )}
        progress={transition?.progress}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  pointer: {
    position: 'absolute',
    left: '47%',
    top: '27%',
    width: '6%',
    height: '23%',
    borderRadius: 4,
    backgroundColor: colors.textInverse,
  },
}));
