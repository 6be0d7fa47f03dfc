import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { StravaAttribution } from '../../components/maintenance/StravaAttribution';
import { useStravaImport } from '../../components/maintenance/useStravaImport';
import { Notice } from '../../components/Notice';
import { useConfirm } from '../../components/overlays/DialogProvider';
import { useToast } from '../../components/overlays/ToastProvider';
import { Screen } from '../../components/Screen';
import { useStravaActions } from '../../data/hooks/strava';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { ImportSummary } from './ImportSummary';
import { RideMatching } from './RideMatching';

export function ConnectedStrava({ header, notice, connection, onReconnect }) {
  const confirm = useConfirm();
  const showToast = useToast();
  const { disconnectStrava } = useStravaActions();
  const [importRides, isRequestingImport] = useAction(useStravaImport());

  const [confirmDisconnection] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('strava.disconnect.title'),
      message: t('strava.disconnect.message'),
      confirmLabel: t('strava.disconnect.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await disconnectStrava();
      showToast(t('strava.disconnect.done'));
    }
  });

  return (
    <Screen
      header={header}
      footer={
        <Button
          icon={RefreshCw}
          label={t('strava.import.check')}
          isBusy={isRequestingImport}
          isDisabled={connection.importStatus === 'importing'}
          onPress={importRides}
        />
      }
    >
      {notice}
      {connection.hasPartialScopes ? (
        <Notice
          icon={EyeOff}
          tone="warning"
          title={t('strava.problems.partialScopes.title')}
          message={t('strava.problems.partialScopes.message')}
          actions={[
            {
              label: t('strava.problems.partialScopes.action'),
              onPress: onReconnect,
            },
          ]}
        />
      ) : null}
      <ImportSummary connection={connection} />
      <RideMatching />
      <ListCard>
        <ListRow
          icon={Unlink}
          tone="danger"
          title={t('strava.disconnect.action')}
          trailing={null}
          onPress={confirmDisconnection}
        />
      </ListCard>
      <StravaAttribution />
    </Screen>
  );
}
