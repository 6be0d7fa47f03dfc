import times from 'lodash/times';
import { memo, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { SKY_COLORS } from '../../theme';

const { top, horizon, rain } = SKY_COLORS.wet;
const DROPS_PATH = times(30, index => {
  const length = 16 + (index % 4) * 4;
  return `M${(index * 173) % 401},${(index * index * 47) % 229}l${-length / 3.5},${length}`;
}).join('');

/** Foreground rain with a tint of the wet sky, so that a rider's photo looks wet too. */
export const Rain = memo(function Rain() {
  const tintId = useId();

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 250"
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <LinearGradient id={tintId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={top} stopOpacity={0.75} />
          <Stop offset="0.5" stopColor={horizon} stopOpacity={0.14} />
          <Stop offset="1" stopColor={top} stopOpacity={0.2} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={250} fill={`url(#${tintId})`} />
      <Path
        d={DROPS_PATH}
        stroke={rain}
        strokeOpacity={0.45}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
    </Svg>
  );
});
