import { Circle, Rect } from 'react-native-svg';

import { t } from '../../i18n';
import { PART_COLORS } from '../../theme';
import { Arrow, Diagram, DiagramLabel, LeaderLine } from './Diagram';

const { lowerLeg, metal, oRing, seal, stanchion, stanchionHighlight } =
  PART_COLORS;

/** Shows where sag is measured on an air shock. */
export function ShockSagDiagram() {
  return (
    <Diagram description={t('setup.sagDiagram.description')}>
      <Circle
        cx={36}
        cy={78}
        r={11}
        fill="none"
        stroke={metal}
        strokeWidth={9}
      />
      <Circle
        cx={322}
        cy={78}
        r={11}
        fill="none"
        stroke={metal}
        strokeWidth={9}
      />
      <Rect x={170} y={59} width={140} height={38} rx={6} fill={stanchion} />
      <Rect x={170} y={65} width={140} height={6} fill={stanchionHighlight} />
      <Rect x={236} y={54} width={8} height={48} rx={4} fill={oRing} />
      <Rect x={162} y={53} width={20} height={50} rx={5} fill={seal} />
      <Rect x={66} y={34} width={9} height={16} rx={2} fill={metal} />
      <Rect x={48} y={47} width={124} height={62} rx={12} fill={lowerLeg} />
      <LeaderLine path="M182,38V50M240,38V50M182,107V128M240,107V128" />
      <Arrow path="M187,120H235M193,114l-6,6l6,6M229,114l6,6l-6,6" />
      <DiagramLabel
        x={196}
        y={31}
        textAnchor="end"
        text={t('setup.sagDiagram.seal')}
      />
      <DiagramLabel x={226} y={31} text={t('setup.sagDiagram.oRing')} />
      <DiagramLabel
        isStrong
        x={211}
        y={151}
        textAnchor="middle"
        text={t('setup.sagDiagram.measure')}
      />
    </Diagram>
  );
}
