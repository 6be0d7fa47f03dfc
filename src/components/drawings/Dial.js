import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useTheme } from '../../theme';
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

function buildTicksPath(angles) {
  return angles
    .map(
      angle =>
        `M${formatPolarPoint(15, angle)}L${formatPolarPoint(18.5, angle)}`,
    )
    .join('');
}

const ALL_TICKS_PATH = buildTicksPath(TICK_ANGLES);

function getPointerAngle(clicks, clickTotal, origin) {
  const turnDegrees =
    (clicks / (clickTotal ?? Math.max(TYPICAL_CLICK_TOTAL, clicks))) *
    SWEEP_DEGREES;
  const angle =
    ORIGIN_ANGLES[origin] + (origin === 'closed' ? -turnDegrees : turnDegrees);
  return clamp(angle, ORIGIN_ANGLES.open, ORIGIN_ANGLES.closed);
}

/** A red rebound or blue compression dial, turned `clicks` from its origin. Closed is fully clockwise. */
export const Dial = memo(function Dial({
  damping,
  clicks,
  clickTotal,
  origin = 'closed',
  size = 40,
}) {
  const { colors } = useTheme();
  const hasClicks = Number.isFinite(clicks);
  const pointerAngle = hasClicks
    ? getPointerAngle(clicks, clickTotal, origin)
    : ORIGIN_ANGLES[origin];
  const rotation = useAnimatedNumber(pointerAngle);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));
  const dialColor = damping === 'rebound' ? colors.rebound : colors.accentText;
  const color = hasClicks ? dialColor : colors.control;
  const countedAngles = TICK_ANGLES.filter(
    angle => (angle - pointerAngle) * (angle - ORIGIN_ANGLES[origin]) <= 0,
  );

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-20 -20 40 40">
        <Path
          d={ALL_TICKS_PATH}
          stroke={color}
          strokeOpacity={0.25}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
        <Path
          d={buildTicksPath(countedAngles)}
          stroke={color}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
        <Circle r={11.5} fill={color} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <View
          style={[styles.pointer, { backgroundColor: colors.textInverse }]}
        />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  pointer: {
    position: 'absolute',
    left: '47%',
    top: '27%',
    width: '6%',
    height: '23%',
    borderRadius: 4,
  },
});
