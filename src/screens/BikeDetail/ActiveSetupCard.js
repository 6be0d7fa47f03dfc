import { StyleSheet, View } from 'react-native';

import { BalanceBadge } from '../../components/balance/BalanceBadge';
import { Card } from '../../components/Card';
import { SetupTransitionContext } from '../../components/setup/FieldIcon';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { useWetProgress } from './ConditionProvider';
import { ConditionToggle } from './ConditionToggle';
import { ConditionValues } from './ConditionValues';

const CONDITIONS = ['dry', 'wet'];

function CardHeading({ bike, setup }) {
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <Text variant="label" color="textMuted">
          {t('bikeDetail.activeSetup')}
        </Text>
        <Text role="heading" variant="subheading">
          {setup.name}
        </Text>
      </View>
      <BalanceBadge bike={bike} setup={setup} />
    </View>
  );
}

/** The active setup in both conditions, of which the Dry/Wet toggle shows one. */
export function ActiveSetupCard({ bike, activeSetup, plans }) {
  const transition = {
    progress: useWetProgress(),
    setups: CONDITIONS.map(condition =>
      condition === activeSetup.condition
        ? activeSetup
        : (plans[condition]?.setup ?? activeSetup),
    ),
  };

  return (
    <Card style={styles.card}>
      <CardHeading bike={bike} setup={activeSetup} />
      <View style={styles.toggle}>
        <ConditionToggle />
      </View>
      <SetupTransitionContext value={transition}>
        <View style={styles.layers}>
          {CONDITIONS.map(condition => (
            <ConditionValues
              key={condition}
              bike={bike}
              activeSetup={activeSetup}
              condition={condition}
              plan={plans[condition]}
            />
          ))}
        </View>
      </SetupTransitionContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.tight },
  heading: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.tight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  title: { flexGrow: 1, maxWidth: '100%', paddingVertical: spacing.tight },
  toggle: { marginHorizontal: -spacing.tight, marginBottom: spacing.hair },
  // It clips a hidden layer's notes, but not the tinted cells, which reach into the card's padding.
  layers: {
    flexDirection: 'row',
    marginHorizontal: -spacing.gutter,
    overflow: 'hidden',
  },
});
