import { StyleSheet } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';

import { t } from '../../i18n';
import { PART_COLORS, typography, useTheme } from '../../theme';
import { HeroCard } from '../Card';

function Annotations() {
  const { colors } = useTheme();
  const captionProps = {
    x: 196,
    fill: colors.textMuted,
    fontFamily: typography.caption.fontFamily,
    fontSize: 13,
  };

  return (
    <>
      <Path
        d="M144,54H188M144,117H188"
        stroke={colors.textMuted}
        strokeDasharray="3 4"
      />
      <Path
        d="M165,60V111M159,66l6,-6l6,6M159,105l6,6l6,-6"
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <SvgText y={58} {...captionProps}>
        {t('setup.sagDiagram.oRing')}
      </SvgText>
      <SvgText
        x={181}
        y={91}
        fill={colors.text}
        fontFamily={typography.heading.fontFamily}
        fontSize={16}
      >
        {t('setup.sagDiagram.measure')}
      </SvgText>
      <SvgText y={121} {...captionProps}>
        {t('setup.sagDiagram.seal')}
      </SvgText>
    </>
  );
}

/** Shows where sag is measured on an air spring. */
export function SagDiagram() {
  return (
    <HeroCard
      accessible
      role="img"
      aria-label={t('setup.sagDiagram.description')}
      style={styles.card}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 358 170"
        preserveAspectRatio="xMidYMid slice"
      >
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
        <Annotations />
      </Svg>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: 358 / 170, padding: 0 },
});
