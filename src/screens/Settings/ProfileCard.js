import uniq from 'lodash/uniq';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/Card';
import { Divider } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useProfile, useUnits } from '../../data/hooks/records';
import { t } from '../../i18n';
import { formatMeasurement, joinDetails } from '../../i18n/format';
import { spacing } from '../../theme';

export function ProfileCard({ onEdit }) {
  const profile = useProfile();
  const units = useUnits();

  const unitSymbols = uniq(
    [units.suspensionPressure, units.tirePressure, units.length].map(
      unit => unit.symbol,
    ),
  );
  const valuesByName = {
    weight: formatMeasurement(profile.riderWeightKg, units.weight),
    style: t(`setup.styles.${profile.style}`),
    units: joinDetails(...unitSymbols),
  };

  return (
    <HeroCard style={styles.card}>
      <ListRow
        icon={UserRound}
        title={profile.displayName || t('account.unnamedRider')}
        subtitle={t('profile.title')}
        onPress={onEdit}
      />
      <Divider />
      <View style={styles.values}>
        {Object.entries(valuesByName).map(([name, value]) => (
          <View key={name} accessible style={styles.value}>
            <Text variant="label" color="textMuted">
              {t(`account.profile.${name}`)}
            </Text>
            <Text variant="numericSmall">{value}</Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tight, paddingTop: spacing.small },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.medium,
    marginTop: spacing.medium,
  },
  value: { flexGrow: 1, gap: spacing.hair },
});
