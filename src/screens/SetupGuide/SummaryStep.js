import Scale from 'lucide-react-native/icons/scale';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { getBalanceLabel } from '../../components/balance/balanceLabel';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { Divider, ListCard } from '../../components/List';
import { SectionLabel } from '../../components/SectionLabel';
import { ChangeChecklist } from '../../components/setup/ChangeChecklist';
import { SetupValues } from '../../components/setup/SetupValues';
import { Text } from '../../components/Text';
import { useBalance } from '../../data/hooks/balance';
import { diffSetups } from '../../domain/setupChanges';
import { getSetupField } from '../../domain/setupFields';
import { t } from '../../i18n';
import { describeClickOrigins } from '../../i18n/format';
import { spacing } from '../../theme';
import { GuideLayout } from './GuideLayout';

/** The rider opened the compression to measure sag, so each dial is counted again from its origin. */
function CompressionReminder({ draft }) {
  const changes = diffSetups(null, draft).filter(
    ({ field }) => getSetupField(field).damping === 'compression',
  );

  if (changes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={t('guide.summary.compression')} />
      <ListCard>
        <ChangeChecklist changes={changes} />
      </ListCard>
    </>
  );
}

export function SummaryStep({ form, pager }) {
  const { bike, draft } = form;
  const balance = useBalance(bike, draft);

  return (
    <GuideLayout
      pager={pager}
      label={t('guide.summary.label')}
      heading={t('guide.summary.heading')}
      introduction={t('guide.summary.introduction')}
      action={{
        label: t('guide.summary.save'),
        onPress: form.handleSubmit(['name'], pager.goForward),
      }}
    >
      <Card>
        <SetupValues bike={bike} setup={draft} />
        <Divider />
        <View style={styles.footer}>
          <Text variant="caption" color="textMuted">
            {describeClickOrigins(draft)}
          </Text>
          {balance.assessments ? (
            <Badge icon={Scale} {...getBalanceLabel(balance)} />
          ) : null}
        </View>
      </Card>
      <CompressionReminder draft={draft} />
      <ListCard>
        <TextField
          label={t('setup.fields.name')}
          value={draft.name}
          error={form.getVisibleError('name')}
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={name => form.setValue('name', name)}
        />
      </ListCard>
    </GuideLayout>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
});
