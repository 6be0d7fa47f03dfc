import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { RejectedRecordNotice } from '../../components/RejectedRecordNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CopySetupRow } from '../../components/setup/CopySetupRow';
import { EditableSetup } from '../../components/setup/EditableSetup';
import { Text } from '../../components/Text';
import { useRecord, useRecords } from '../../data/hooks/records';
import { t } from '../../i18n';
import { withBike } from '../../navigation/withBike';
import { spacing } from '../../theme';
import { ActivateSetupButton } from './ActivateSetupButton';
import { DeleteSetupButton } from './DeleteSetupButton';
import { RenameSheet } from './RenameSheet';
import { SetupHeading } from './SetupHeading';

function SetupDetail({ bike, navigation, route }) {
  const setup = useRecord('setup', route.params.setupId);
  const setups = useRecords('setup', bike.id);
  const [isRenaming, setIsRenaming] = useState(false);

  if (!setup) {
    return <DeletedRecordScreen />;
  }

  const isActive = setup.id === bike.activeSetupId;

  return (
    <Screen
      header={<ScreenHeader title={bike.name} />}
      footer={
        isActive ? null : <ActivateSetupButton bike={bike} setup={setup} />
      }
    >
      <RejectedRecordNotice recordId={setup.id} />
      <Card style={styles.setupCard}>
        <SetupHeading setup={setup} isActive={isActive} />
        <EditableSetup bike={bike} setup={setup} />
      </Card>
      {setup.notes ? (
        <Card>
          <Text variant="label" color="textMuted">
            {t('setup.fields.notes')}
          </Text>
          <Text>{setup.notes}</Text>
        </Card>
      ) : null}
      <ListCard>
        {setups.length > 1 ? (
          <ListRow
            icon={GitCompareArrows}
            title={t('setups.compare.action')}
            subtitle={t('setups.compare.hint')}
            onPress={() => navigation.navigate('CompareSetups', route.params)}
          />
        ) : null}
        <CopySetupRow setup={setup} />
        <ListRow
          icon={TextCursorInput}
          title={t('setups.rename.action')}
          onPress={() => setIsRenaming(true)}
        />
      </ListCard>
      <DeleteSetupButton bike={bike} setup={setup} />
      {isRenaming ? (
        <RenameSheet setup={setup} onClose={() => setIsRenaming(false)} />
      ) : null}
    </Screen>
  );
}

export const SetupDetailScreen = withBike(SetupDetail);

const styles = StyleSheet.create({
  setupCard: { paddingBottom: spacing.tight },
});
