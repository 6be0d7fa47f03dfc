import times from 'lodash/times';
import { memo, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { SKY_COLORS } from '../../theme';

const { top, nearRidge, rain } = SKY_COLORS.wet;
const DROPS_PATH = times(36, index => {
  const length = 16 + (index % 4) * 4;
  return `M${(index * 173) % 401},${(index * index * 47) % 229}l${-length / 3.5},${length}`;
}).join('');

/** Foreground rain. A photo hides the wet landscape, so it gets a heavier tint of the wet sky. */
export const Rain = memo(function Rain({ isOverPhoto }) {
  const tintId = useId();
  const tintOpacity = isOverPhoto ? 0.5 : 0.1;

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
          <Stop offset="0.5" stopColor={nearRidge} stopOpacity={tintOpacity} />
          <Stop offset="1" stopColor={top} stopOpacity={tintOpacity} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={250} fill={`url(#${tintId})`} />
      <Path
        d={DROPS_PATH}
        stroke={rain}
        strokeOpacity={isOverPhoto ? 0.65 : 0.4}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
    </Svg>
  );
});
