import { Path, Rect } from 'react-native-svg';

import { t } from '../../i18n';
import { PART_COLORS } from '../../theme';
import { Diagram, DiagramLabel, LeaderLine } from './Diagram';
import { PressureGauge } from './PressureGauge';
import { Tube } from './Tube';

const { lowerLeg, metal, oRing, seal, spoke, stanchion, stanchionHighlight } =
  PART_COLORS;

function ForkCrown() {
  return (
    <>
      <Path d="M30,124h34V170H30ZM112,124h34V170H112Z" fill={stanchion} />
      <Path
        d="M36,124h5V170H36ZM118,124h5V170H118Z"
        fill={stanchionHighlight}
      />
      <Rect x={43} y={72} width={8} height={24} fill={metal} />
      <Rect x={32} y={92} width={30} height={14} rx={4} fill={seal} />
      <Rect x={114} y={92} width={30} height={14} rx={4} fill={seal} />
      <Path
        d="M32,101H144Q152,101 152,109V126Q152,132 146,132H108Q88,116 68,132H30Q24,132 24,126V109Q24,101 32,101Z"
        fill={lowerLeg}
      />
    </>
  );
}

function ShockPump() {
  return (
    <>
      <Tube
        path="M47,62C47,8 132,10 160,52C172,72 176,88 200,88"
        color={spoke}
        width={5}
      />
      <Rect x={39} y={58} width={16} height={19} rx={4} fill={oRing} />
      <Rect x={290} y={84} width={34} height={8} fill={lowerLeg} />
      <Rect x={320} y={62} width={14} height={52} rx={7} fill={oRing} />
      <Rect x={220} y={66} width={12} height={14} fill={lowerLeg} />
      <Rect x={194} y={77} width={102} height={22} rx={7} fill={metal} />
      <PressureGauge x={226} y={43} />
    </>
  );
}

/** A shock pump on a fork's air valve. */
export function PumpDiagram() {
  return (
    <Diagram description={t('guide.diagrams.pump.description')}>
      <ForkCrown />
      <ShockPump />
      <LeaderLine path="M61,68H80" />
      <DiagramLabel x={85} y={72} text={t('guide.diagrams.pump.valve')} />
      <DiagramLabel
        isStrong
        x={194}
        y={128}
        text={t('guide.diagrams.pump.pump')}
      />
      <DiagramLabel x={194} y={147} text={t('guide.diagrams.pump.warning')} />
    </Diagram>
  );
}
