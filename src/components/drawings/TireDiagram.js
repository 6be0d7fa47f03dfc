import range from 'lodash/range';
import { Circle, G, Rect } from 'react-native-svg';

import { t } from '../../i18n';
import { PART_COLORS } from '../../theme';
import { Diagram, DiagramLabel, LeaderLine } from './Diagram';
import { formatPolarPoint } from './geometry';
import { PressureGauge } from './PressureGauge';
import { Tube } from './Tube';

const { lowerLeg, metal, oRing, seal, sidewall } = PART_COLORS;

const SPOKES_PATH = range(90, 271, 20)
  .map(angle => `M0,0L${formatPolarPoint(122, angle)}`)
  .join('');

/** A gauge on a tire's valve. */
export function TireDiagram() {
  return (
    <Diagram description={t('guide.diagrams.tire.description')}>
      <G transform="translate(56 -2)" fill="none">
        <Tube path={SPOKES_PATH} color={seal} width={1.5} />
        <Circle
          r={153}
          stroke={lowerLeg}
          strokeWidth={10}
          strokeDasharray="14 10"
        />
        <Circle r={146} stroke={lowerLeg} strokeWidth={10} />
        <Circle r={135} stroke={sidewall} strokeWidth={14} />
        <Circle r={124} stroke={seal} strokeWidth={9} />
      </G>
      <Rect x={53} y={96} width={6} height={23} fill={metal} />
      <Rect x={48} y={78} width={16} height={23} rx={4} fill={oRing} />
      <PressureGauge x={56} y={54} />
      <LeaderLine path="M91,54H216" />
      <DiagramLabel
        isStrong
        x={224}
        y={59}
        text={t('guide.diagrams.tire.gauge')}
      />
      <DiagramLabel x={224} y={78} text={t('guide.diagrams.tire.gaugeHint')} />
      <LeaderLine path="M128,113L150,136H186" />
      <DiagramLabel x={194} y={140} text={t('guide.diagrams.tire.sidewall')} />
    </Diagram>
  );
}
