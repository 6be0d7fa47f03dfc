import { Circle, G, Path } from 'react-native-svg';

import { t } from '../../i18n';
import { PART_COLORS, useTheme } from '../../theme';
import { Arrow, Diagram, DiagramLabel } from './Diagram';
import { Tube } from './Tube';

const { heroFrame, lowerLeg, metal, oRing, seal, sidewall } = PART_COLORS;

function ReboundKnob() {
  return (
    <G transform="translate(80 78)">
      <Circle
        r={31}
        fill={oRing}
        stroke={oRing}
        strokeWidth={7}
        strokeDasharray="6.2 4.62"
      />
      <Circle r={22} fill="none" stroke={heroFrame} strokeOpacity={0.25} />
      <Tube path="M0,-2V-20" color={heroFrame} width={5} />
      <Arrow path="M-12,-47A48,48 0 0 0 -42,24M-50,21l8,3l2,-8" />
      <Arrow path="M12,-47A48,48 0 0 1 42,24M50,21l-8,3l-2,-8" />
      <DiagramLabel
        x={-38}
        y={56}
        textAnchor="middle"
        text={t('guide.diagrams.rebound.faster')}
      />
      <DiagramLabel
        x={38}
        y={56}
        textAnchor="middle"
        text={t('guide.diagrams.rebound.slower')}
      />
    </G>
  );
}

function CurbTest() {
  const { colors } = useTheme();

  return (
    <>
      <Path
        d="M168,170V134Q168,128 174,128H222Q228,128 228,134V150H358V170Z"
        fill={seal}
      />
      <G transform="translate(202 100)" fill="none">
        <Circle
          r={26}
          stroke={lowerLeg}
          strokeWidth={4}
          strokeDasharray="4 2.8"
        />
        <Circle r={22} stroke={lowerLeg} strokeWidth={6} />
        <Circle r={20} stroke={sidewall} strokeWidth={2.5} />
      </G>
      <Tube
        path="M202,100H228C246,100 244,138 258,138C272,138 270,108 284,108C296,108 296,119 310,119H340"
        color={colors.sagBand}
        width={3}
      />
      <Circle cx={202} cy={100} r={4.5} fill={metal} />
      <DiagramLabel
        isStrong
        x={176}
        y={36}
        text={t('guide.diagrams.rebound.curbTest')}
      />
      <DiagramLabel x={176} y={55} text={t('guide.diagrams.rebound.goal')} />
    </>
  );
}

/** A rebound dial with its directions, beside the path of a bike that passes the curb test. */
export function ReboundDiagram() {
  return (
    <Diagram description={t('guide.diagrams.rebound.description')}>
      <ReboundKnob />
      <CurbTest />
    </Diagram>
  );
}
