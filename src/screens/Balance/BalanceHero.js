import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { isOffTarget } from '../../components/balance/balanceLabel';
import { HeroCard } from '../../components/Card';
import { BikeDrawing } from '../../components/drawings/BikeDrawing';
import { Landscape } from '../../components/drawings/Landscape';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { PART_COLORS, spacing } from '../../theme';

const TILT_ANGLES = {
  balanced: '0deg',
  'front-heavy': '4deg',
  'rear-heavy': '-4deg',
};

function describeVerdict(balance) {
  const { status, cause } = balance;
  if (isOffTarget(balance)) {
    return {
      title: t('balance.offTargetTitle'),
      explanation: t('balance.explanations.offTarget'),
    };
  }
  return {
    title: t(`balance.statuses.${status}`),
    explanation: cause
      ? t(`balance.explanations.${cause}.${status}`)
      : t('balance.explanations.balanced'),
  };
}

function AxleLine() {
  return (
    <View aria-hidden style={styles.axleLine}>
      <Svg width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={PART_COLORS.stanchionHighlight}
          strokeDasharray="3 4"
        />
      </Svg>
    </View>
  );
}

/** The verdict, under a bike that tips toward its heavy end. */
export function BalanceHero({ bike, balance }) {
  const { title, explanation } = describeVerdict(balance);
  const transform = [{ rotate: TILT_ANGLES[balance.status] }];

  return (
    <HeroCard style={styles.card}>
      <View style={styles.scene}>
        <Landscape />
        <View style={styles.bike}>
          <BikeDrawing bike={bike} style={{ transform }} />
          <AxleLine />
        </View>
      </View>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">{explanation}</Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tight, paddingTop: 0 },
  scene: {
    alignItems: 'center',
    marginHorizontal: -spacing.large,
    paddingTop: spacing.large,
    paddingBottom: spacing.medium,
  },
  bike: { width: '80%', maxWidth: 320 },
  axleLine: { position: 'absolute', top: '65%', left: '-5%', right: '-5%' },
});
