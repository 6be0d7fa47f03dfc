import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState, NeedsConnection } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useIsHistoryLoaded } from '../../data/hooks/records';
import { useStravaActions, useStravaConnection } from '../../data/hooks/strava';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { ConnectedStrava } from './ConnectedStrava';
import { RideMatching } from './RideMatching';
import { StravaIntro } from './StravaIntro';

/** Explains a failed connection attempt, or else a revoked grant. */
function ProblemNotice({ connection, failedOutcome }) {
  if (!failedOutcome && connection.state !== 'revoked') {
    return null;
  }
  const problem = failedOutcome ?? 'revoked';

  return (
    <Notice
      icon={TriangleAlert}
      tone="warning"
      title={t(`strava.problems.${problem}.title`)}
      message={t(`strava.problems.${problem}.message`)}
    />
  );
}

export function StravaScreen() {
  const query = useStravaConnection();
  const isHistoryLoaded = useIsHistoryLoaded();
  const { connectStrava } = useStravaActions();
  const [failedOutcome, setFailedOutcome] = useState(null);

  const connection = query.data;
  const header = <ScreenHeader title={t('strava.title')} />;

  const [attemptConnection, isConnecting] = useAction(async () => {
    setFailedOutcome(null);
    const outcome = await connectStrava();
    setFailedOutcome(outcome === 'connected' ? null : outcome);
  });

  if (query.isError) {
    return (
      <Screen header={header}>
        <NeedsConnection
          message={t('strava.offline')}
          isRetrying={query.isFetching}
          onRetry={query.refetch}
        />
        <RideMatching />
      </Screen>
    );
  }
  if (!connection || !isHistoryLoaded) {
    return (
      <Screen header={header}>
        <Skeleton heights={[280, 190]} />
      </Screen>
    );
  }
  if (connection.state === 'unavailable') {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Unlink}
          title={t('strava.unavailable.title')}
          message={t('strava.unavailable.message')}
        />
      </Screen>
    );
  }

  const notice = (
    <ProblemNotice connection={connection} failedOutcome={failedOutcome} />
  );

  return connection.state === 'connected' ? (
    <ConnectedStrava
      header={header}
      notice={notice}
      connection={connection}
      onReconnect={attemptConnection}
    />
  ) : (
    <Screen
      header={header}
      footer={
        <Button
          variant="strava"
          label={t('strava.connect')}
          isBusy={isConnecting}
          onPress={attemptConnection}
        />
      }
    >
      {notice}
      <StravaIntro />
    </Screen>
  );
}
