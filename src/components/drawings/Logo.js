import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { LOGO_COLORS } from '../../theme';

export function Logo({ size }) {
  return (
    <View
      aria-hidden
      style={{
        borderRadius: size * 0.23,
        backgroundColor: LOGO_COLORS.tile,
        overflow: 'hidden',
      }}
    >
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G transform="rotate(-24 48 48)">
          <Rect
            x={37}
            y={-14}
            width={22}
            height={84}
            fill={LOGO_COLORS.stanchion}
          />
          <Rect
            x={41}
            y={-14}
            width={4}
            height={84}
            fill={LOGO_COLORS.highlight}
          />
          <Rect
            x={32}
            y={37}
            width={32}
            height={7}
            rx={3.5}
            fill={LOGO_COLORS.oRing}
          />
          <Rect
            x={31}
            y={60}
            width={34}
            height={56}
            rx={7}
            fill={LOGO_COLORS.lowerLeg}
          />
        </G>
      </Svg>
    </View>
  );
}
