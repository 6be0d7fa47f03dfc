import Factory from 'lucide-react-native/icons/factory';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Ruler from 'lucide-react-native/icons/ruler';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useProfile, useUnits } from '../../data/hooks/records';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import { spacing } from '../../theme';

/** The ways to a bike's first setup, led by factory settings. */
export function FirstSetupOptions({ onOpenRoute }) {
  const weight = formatMeasurement(
    useProfile().riderWeightKg,
    useUnits().weight,
  );

  return (
    <>
      <Card style={styles.card}>
        <Text variant="label" color="textMuted">
          {t('bikeDetail.firstSetup.label')}
        </Text>
        <Text role="heading" variant="heading">
          {t('bikeDetail.firstSetup.title')}
        </Text>
        <Text color="textMuted">
          {t('bikeDetail.firstSetup.message', { weight })}
        </Text>
        <Button
          icon={Factory}
          label={t('bikeDetail.firstSetup.action')}
          onPress={() => onOpenRoute('FactorySettings')}
          style={styles.button}
        />
      </Card>
      <SectionLabel label={t('bikeDetail.firstSetup.otherWays')} />
      <ListCard>
        <ListRow
          icon={Ruler}
          title={t('bikeDetail.guide')}
          subtitle={t('bikeDetail.firstSetup.guideHint')}
          onPress={() => onOpenRoute('SetupGuide')}
        />
        <ListRow
          icon={Sparkles}
          title={t('bikeDetail.ai')}
          subtitle={t('bikeDetail.firstSetup.aiHint')}
          onPress={() => onOpenRoute('AiSuggestion')}
        />
        <ListRow
          icon={PencilLine}
          title={t('bikeDetail.firstSetup.manual')}
          subtitle={t('bikeDetail.firstSetup.manualHint')}
          onPress={() => onOpenRoute('SetupEditor')}
        />
      </ListCard>
      <SectionLabel label={t('bikeDetail.firstSetup.thisBike')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tight, padding: spacing.large },
  button: { marginTop: spacing.medium },
});
