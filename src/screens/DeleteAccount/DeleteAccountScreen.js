import Bike from 'lucide-react-native/icons/bike';
import Compass from 'lucide-react-native/icons/compass';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { useConfirm } from '../../components/overlays/DialogProvider';
import { useToast } from '../../components/overlays/ToastProvider';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { deleteAccount } from '../../data/actions/account';
import { useAccountDependencies } from '../../data/hooks/account';
import { useIsOffline } from '../../data/hooks/records';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { spacing } from '../../theme';

const CONSEQUENCE_ICONS = {
  garage: Bike,
  sharing: Compass,
  strava: Unlink,
  devices: Smartphone,
};

function DeleteButton() {
  const confirm = useConfirm();
  const showToast = useToast();
  const dependencies = useAccountDependencies();

  const [runDeletion, isDeleting] = useAction(async () => {
    await deleteAccount(dependencies);
    showToast(t('account.deletion.done'));
  });
  const [confirmDeletion] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.confirm'),
      cancelLabel: t('account.deletion.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runDeletion();
    }
  });

  return (
    <Button
      variant="destructive"
      icon={Trash2}
      label={t('account.deletion.action')}
      isBusy={isDeleting}
      onPress={confirmDeletion}
    />
  );
}

export function DeleteAccountScreen() {
  const isOffline = useIsOffline();

  return (
    <Screen
      header={<ScreenHeader title={t('account.deletion.title')} />}
      footer={<DeleteButton />}
    >
      {isOffline ? (
        <ConnectionNotice message={t('account.deletion.offline')} />
      ) : null}
      <View style={styles.introduction}>
        <Text role="heading" variant="heading">
          {t('account.deletion.heading')}
        </Text>
        <Text color="textMuted">{t('account.deletion.introduction')}</Text>
      </View>
      <ListCard>
        {Object.entries(CONSEQUENCE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            tone="danger"
            title={t(`account.deletion.${name}.title`)}
            subtitle={t(`account.deletion.${name}.message`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.small,
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.small,
  },
});
