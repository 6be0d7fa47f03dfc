import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { PART_COLORS, useTheme } from '../../theme';

const FORK_LEG_CENTERS = [27, 63];
const MARKER_CENTERS = {
  fork: {
    decal: { cx: 63, cy: 104 },
    year: { cx: 63, cy: 86 },
    damper: { cx: 27, cy: 29 },
  },
  shock: {
    decal: { cx: 38, cy: 72 },
    damper: { cx: 68, cy: 26 },
  },
};

function Fork() {
  const { colors } = useTheme();

  return (
    <G>
      <Path d="M41 2h8l2 30H39z" fill={PART_COLORS.metal} />
      <Rect x={21} y={26} width={12} height={7} rx={2} fill={colors.accent} />
      <Rect
        x={58}
        y={27}
        width={10}
        height={6}
        rx={2}
        fill={PART_COLORS.metal}
      />
      <Rect
        x={22}
        y={140}
        width={46}
        height={4}
        rx={2}
        fill={PART_COLORS.metal}
      />
      {FORK_LEG_CENTERS.map(x => (
        <G key={x}>
          <Rect
            x={x - 5}
            y={40}
            width={10}
            height={40}
            fill={PART_COLORS.stanchion}
          />
          <Rect
            x={x - 3}
            y={40}
            width={2}
            height={40}
            fill={PART_COLORS.stanchionHighlight}
          />
          <Rect
            x={x - 7}
            y={76}
            width={14}
            height={72}
            rx={4}
            fill={PART_COLORS.lowerLeg}
          />
        </G>
      ))}
      <Path
        d="M20 45V32l25-4l25 4v13H56l-4-5H38l-4 5z"
        fill={PART_COLORS.lowerLeg}
      />
      <Path
        d="M30 84c0-28 30-28 30 0"
        fill="none"
        stroke={PART_COLORS.lowerLeg}
        strokeWidth={7}
      />
    </G>
  );
}

function Shock() {
  const { colors } = useTheme();

  return (
    <G>
      {[16, 134].map(y => (
        <Circle
          key={y}
          cx={38}
          cy={y}
          r={7}
          fill="none"
          stroke={PART_COLORS.metal}
          strokeWidth={5}
        />
      ))}
      <Rect
        x={28}
        y={90}
        width={20}
        height={37}
        rx={4}
        fill={PART_COLORS.stanchion}
      />
      <Rect
        x={32}
        y={90}
        width={3}
        height={35}
        fill={PART_COLORS.stanchionHighlight}
      />
      <Rect
        x={26}
        y={105}
        width={24}
        height={3}
        rx={1.5}
        fill={PART_COLORS.oRing}
      />
      <Rect x={62} y={22} width={12} height={8} rx={2} fill={colors.accent} />
      <Path d="M26 23h24l4 5h22v14H24z" fill={PART_COLORS.seal} />
      <Rect
        x={60}
        y={38}
        width={17}
        height={32}
        rx={5}
        fill={PART_COLORS.lowerLeg}
      />
      <Rect
        x={21}
        y={38}
        width={34}
        height={58}
        rx={7}
        fill={PART_COLORS.lowerLeg}
      />
    </G>
  );
}

/** A fork or shock, with a ring around the place that answers a question. */
export function PartDiagram({ position, questionName }) {
  const { colors } = useTheme();
  const centers = MARKER_CENTERS[position];

  return (
    <View aria-hidden>
      <Svg width={90} height={150}>
        {position === 'fork' ? <Fork /> : <Shock />}
        <Circle
          {...(centers[questionName] ?? centers.decal)}
          r={15}
          fill={colors.accentText}
          fillOpacity={0.25}
          stroke={colors.accentText}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
