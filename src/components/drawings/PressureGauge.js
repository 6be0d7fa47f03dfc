import range from 'lodash/range';
import { Circle, G } from 'react-native-svg';

import { PART_COLORS } from '../../theme';
import { formatPolarPoint } from './geometry';
import { Tube } from './Tube';

const { component, heroFrame, lowerLeg, oRing } = PART_COLORS;

const TICKS_PATH = range(-120, 121, 30)
  .map(
    angle => `M${formatPolarPoint(17, angle)}L${formatPolarPoint(20.5, angle)}`,
  )
  .join('');

/** A round gauge of radius 29, centered on `x` and `y` in a Diagram. */
export function PressureGauge({ x, y }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={26.5} fill={heroFrame} stroke={lowerLeg} strokeWidth={5} />
      <Tube path={TICKS_PATH} color={lowerLeg} width={1.5} />
      <Tube path={`M0,0L${formatPolarPoint(17, 42)}`} color={oRing} width={3} />
      <Circle r={3.5} fill={component} />
    </G>
  );
}
