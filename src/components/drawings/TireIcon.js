import times from 'lodash/times';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { formatPolarPoint } from './geometry';

const SPOKES_PATH = times(
  12,
  index => `M0,0L${formatPolarPoint(13, index * 30)}`,
).join('');

export const TireIcon = memo(function TireIcon({
  size = 40,
  colorName = 'text',
}) {
  const color = useTheme().colors[colorName];

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="-20 -20 40 40"
        fill="none"
        stroke={color}
      >
        <Circle r={17} strokeWidth={2.4} strokeDasharray="2.6 1.85" />
        <Circle r={14.6} strokeWidth={3.6} />
        <Path d={SPOKES_PATH} strokeWidth={0.7} />
        <Circle r={1.2} strokeWidth={2.4} />
      </Svg>
    </View>
  );
});
