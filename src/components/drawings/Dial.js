import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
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

function getPointerAngle(clicks, clickTotal, origin) {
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

// The face and the pointer are memoized, so a turn renders only the counted ticks.
const Face = memo(function Face({ color }) {
  return (
    <>
      <Ticks angles={TICK_ANGLES} color={color} opacity={0.25} />
      <Circle r={11.5} fill={color} />
    </>
  );
});

const Pointer = memo(function Pointer({ rotation }) {
  const styles = useStyles();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <View style={styles.pointer} />
    </Animated.View>
  );
});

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
  const dialColor = damping === 'rebound' ? colors.rebound : colors.accentText;
  const color = hasClicks ? dialColor : colors.control;
  const countedAngles = TICK_ANGLES.filter(
    angle => (angle - pointerAngle) * (angle - ORIGIN_ANGLES[origin]) <= 0,
  );

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-20 -20 40 40">
        <Face color={color} />
        <Ticks angles={countedAngles} color={color} />
      </Svg>
      <Pointer rotation={rotation} />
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
