import { Rect } from 'react-native-svg';

import { t } from '../../i18n';
import { PART_COLORS } from '../../theme';
import { Arrow, Diagram, DiagramLabel, LeaderLine } from './Diagram';

/** Shows where sag is measured on an air spring. */
export function SagDiagram() {
  return (
    <Diagram description={t('setup.sagDiagram.description')}>
      <Rect x={77} width={50} height={120} fill={PART_COLORS.stanchion} />
      <Rect
        x={85}
        width={8}
        height={120}
        fill={PART_COLORS.stanchionHighlight}
      />
      <Rect
        x={71}
        y={50}
        width={62}
        height={8}
        rx={4}
        fill={PART_COLORS.oRing}
      />
      <Rect
        x={69}
        y={117}
        width={66}
        height={16}
        rx={5}
        fill={PART_COLORS.seal}
      />
      <Rect
        x={63}
        y={127}
        width={78}
        height={60}
        rx={10}
        fill={PART_COLORS.lowerLeg}
      />
      <LeaderLine path="M144,54H188M144,117H188" />
      <Arrow path="M165,60V111M159,66l6,-6l6,6M159,105l6,6l6,-6" />
      <DiagramLabel x={196} y={58} text={t('setup.sagDiagram.oRing')} />
      <DiagramLabel
        isStrong
        x={181}
        y={91}
        text={t('setup.sagDiagram.measure')}
      />
      <DiagramLabel x={196} y={121} text={t('setup.sagDiagram.seal')} />
    </Diagram>
  );
}
