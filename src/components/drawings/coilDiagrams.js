import times from 'lodash/times';
import { Circle, G, Rect } from 'react-native-svg';

import { t } from '../../i18n';
import { PART_COLORS } from '../../theme';
import { Arrow, Diagram, DiagramLabel, LeaderLine } from './Diagram';
import { Tube } from './Tube';

const { lowerLeg, metal, oRing, seal, stanchion } = PART_COLORS;
const TURN_COUNT = 7;
const SPRING_START_X = 44;
const SPRING_END_INSET = 28;

/** A coil shock lying on its side, `length` from eye to eye, with its left eye at the origin. */
function CoilShock({ length, transform }) {
  const endX = length - SPRING_END_INSET;
  const pitch = (endX - SPRING_START_X) / (TURN_COUNT - 0.5);
  const buildTurns = (turnCount, offsetX, startY) =>
    times(
      turnCount,
      index =>
        `M${SPRING_START_X + offsetX + index * pitch},${startY}l${pitch / 2},${-2 * startY}`,
    ).join('');

  return (
    <G transform={transform}>
      <G opacity={0.45}>
        <Tube
          path={buildTurns(TURN_COUNT - 1, pitch / 2, -17)}
          color={oRing}
          width={6}
        />
      </G>
      <Rect x={10} y={-4} width={length - 20} height={8} fill={metal} />
      <Rect x={12} y={-11} width={92} height={22} rx={5} fill={seal} />
      <Tube path={buildTurns(TURN_COUNT, 0, 17)} color={oRing} width={6} />
      <Rect x={32} y={-22} width={9} height={44} rx={3} fill={stanchion} />
      <Rect x={endX + 3} y={-22} width={9} height={44} rx={3} fill={lowerLeg} />
      <Circle r={9} fill="none" stroke={metal} strokeWidth={7} />
      <Circle cx={length} r={9} fill="none" stroke={metal} strokeWidth={7} />
    </G>
  );
}

/** Shows a coil shock's sag as the difference between two eye-to-eye lengths. */
export function CoilSagDiagram() {
  return (
    <Diagram description={t('guide.diagrams.coilSag.description')}>
      <CoilShock length={218} transform="translate(34 40)" />
      <CoilShock length={168} transform="translate(34 102)" />
      <LeaderLine path="M252,57V152M202,119V152" />
      <Arrow path="M207,143H247M213,137l-6,6l6,6M241,137l6,6l-6,6" />
      <DiagramLabel
        x={273}
        y={44}
        text={t('guide.diagrams.coilSag.unloaded')}
      />
      <DiagramLabel x={273} y={106} text={t('guide.diagrams.coilSag.loaded')} />
      <DiagramLabel
        isStrong
        x={273}
        y={149}
        text={t('setup.parameters.sagMm')}
      />
      <LeaderLine path="M70,128V139" />
      <DiagramLabel x={32} y={153} text={t('guide.diagrams.coilSag.collar')} />
    </Diagram>
  );
}

/** Shows how to read the rate that is printed on a spring. */
export function SpringRateDiagram() {
  return (
    <Diagram description={t('guide.diagrams.springRate.description')}>
      <CoilShock length={200} transform="translate(44 56) scale(1.35)" />
      <LeaderLine path="M184,88V108" />
      <DiagramLabel
        isStrong
        x={184}
        y={128}
        textAnchor="middle"
        text={t('guide.diagrams.springRate.example')}
      />
      <DiagramLabel
        x={184}
        y={147}
        textAnchor="middle"
        text={t('guide.diagrams.springRate.meaning')}
      />
    </Diagram>
  );
}
