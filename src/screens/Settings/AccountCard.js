import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { useConfirm } from '../../components/overlays/DialogProvider';
import { signOut } from '../../data/actions/account';
import { useAccountDependencies } from '../../data/hooks/account';
import { useIsHistoryLoaded } from '../../data/hooks/records';
import { useUnsyncedChanges } from '../../data/hooks/unsyncedChanges';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatChangeCounts } from '../../i18n/formatSync';

function buildSignOutDialog({ countsByType, totalCount }) {
  const cancelLabel = t('account.signOut.cancel');
  if (totalCount === 0) {
    return {
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.confirm'),
      cancelLabel,
    };
  }
  return {
    title: t('account.signOut.unsyncedTitle', { count: totalCount }),
    message: t('account.signOut.unsyncedMessage', {
      changes: formatChangeCounts(countsByType),
    }),
    confirmLabel: t('account.signOut.unsyncedConfirm'),
    cancelLabel,
    isDestructive: true,
  };
}

export function AccountCard() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const dependencies = useAccountDependencies();
  const unsyncedChanges = useUnsyncedChanges();
  // Unsynced rides are not counted until the history has loaded.
  const isHistoryLoaded = useIsHistoryLoaded();

  const [confirmSignOut] = useAction(async () => {
    if (await confirm(buildSignOutDialog(unsyncedChanges))) {
      await signOut(dependencies);
    }
  });

  return (
    <ListCard>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title={t('account.signOut.action')}
        trailing={null}
        isDisabled={!isHistoryLoaded}
        onPress={confirmSignOut}
      />
      <ListRow
        icon={Trash2}
        tone="danger"
        title={t('account.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListCard>
  );
}
