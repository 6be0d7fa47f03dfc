import times from 'lodash/times';
import { Circle, G } from 'react-native-svg';

import { PART_COLORS } from '../../theme';
import { formatPolarPoint } from './geometry';
import { Tube } from './Tube';

const SPOKES_PATH = times(24, index => {
  const rimAngle = index * 15;
  const hubAngle = rimAngle + (index % 2 === 0 ? 70 : -70);
  return `M${formatPolarPoint(26, hubAngle)}L${formatPolarPoint(292, rimAngle)}`;
}).join('');

export function Wheel({ x }) {
  return (
    <G transform={`translate(${x} 0)`} fill="none">
      <Tube path={SPOKES_PATH} color={PART_COLORS.spoke} width={2.5} />
      <Circle
        r={367}
        stroke={PART_COLORS.tire}
        strokeWidth={18}
        strokeDasharray="23 18.18"
      />
      <Circle r={325} stroke={PART_COLORS.tire} strokeWidth={75} />
      <Circle r={322} stroke={PART_COLORS.sidewall} strokeWidth={21} />
      <Circle
        r={88}
        stroke={PART_COLORS.metal}
        strokeWidth={14}
        strokeDasharray="36 10.08"
      />
      <Circle r={28} fill={PART_COLORS.component} />
    </G>
  );
}
