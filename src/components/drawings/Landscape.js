import times from 'lodash/times';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { SKY_COLORS, useTheme } from '../../theme';

const FAR_RIDGE_PATH =
  'M0 174L38 142L64 160L118 104L160 148L186 132L236 178L288 120L322 148L352 130L390 162V250H0Z';
const NEAR_RIDGE_PATH =
  'M0 212L56 186L104 204L170 174L232 208L300 182L390 214V250H0Z';
// Strides that share no factor with the canvas scatter the drops evenly.
const RAIN_PATH = times(
  70,
  index =>
    `M${(index * 149) % 397},${(index * index * 31) % 233}l-4,${11 + (index % 7)}`,
).join('');

/** Sky and ridges that fill their parent and fade into the hero color at the bottom. */
export const Landscape = memo(function Landscape({ condition = 'dry' }) {
  const { colors } = useTheme();
  const skyId = useId();
  const fadeId = useId();
  const sky = SKY_COLORS[condition];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 250"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={sky.top} />
            <Stop offset="0.95" stopColor={sky.horizon} />
          </LinearGradient>
          <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.72" stopColor={colors.hero} stopOpacity={0} />
            <Stop offset="0.99" stopColor={colors.hero} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={240} fill={`url(#${skyId})`} />
        <Path d={FAR_RIDGE_PATH} fill={sky.farRidge} />
        <Path d={NEAR_RIDGE_PATH} fill={sky.nearRidge} />
        {sky.rain ? (
          <Path
            d={RAIN_PATH}
            stroke={sky.rain}
            strokeOpacity={0.3}
            strokeLinecap="round"
          />
        ) : null}
        <Rect width={390} height={252} fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  );
});
