import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme';

const SIZE = 104;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** A decorative ring around `children`, which must state the same progress in words. */
export function ProgressRing({ fraction, color, children }) {
  const { colors } = useTheme();

  return (
    <View style={styles.ring}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.surfaceMuted} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={`${clamp(fraction, 0, 1) * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
