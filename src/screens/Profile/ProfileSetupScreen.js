import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState, NeedsConnection } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { describeSyncError } from '../../components/SyncBanner';
import { Text } from '../../components/Text';
import { createProfile } from '../../data/actions/profile';
import {
  useServices,
  useSession,
  useSessionStore,
} from '../../data/AppProvider';
import { useDataState } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { getRecordDefaults } from '../../domain/recordSchemas';
import { guessUnits } from '../../domain/regionalUnits';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { ProfileForm } from './ProfileForm';

function FirstSyncFailure({ syncFailure }) {
  const dataStore = useDataStore();
  const isSyncing = useDataState(state => state.isSyncing);

  if (syncFailure === 'connection') {
    return (
      <NeedsConnection
        message={t('profile.firstSyncFailed')}
        isRetrying={isSyncing}
        onRetry={dataStore.sync}
      />
    );
  }
  return (
    <EmptyState {...describeSyncError(syncFailure)}>
      {syncFailure === 'newerFormat' ? null : (
        <Button
          variant="secondary"
          label={t('common.retry')}
          isBusy={isSyncing}
          onPress={dataStore.sync}
        />
      )}
    </EmptyState>
  );
}

function FirstSync() {
  const sessionStore = useSessionStore();
  const syncFailure = useDataState(state => state.syncFailure);

  return (
    <Screen header={<TabHeader title={t('common.tabs.garage')} />}>
      {syncFailure ? (
        <>
          <FirstSyncFailure syncFailure={syncFailure} />
          <Button
            variant="plain"
            label={t('profile.backToSignIn')}
            onPress={sessionStore.endSession}
          />
        </>
      ) : (
        <Skeleton heights={[380, 100, 100]} />
      )}
    </Screen>
  );
}

export function ProfileSetupScreen() {
  const dataStore = useDataStore();
  const session = useSession();
  const { region } = useServices();
  const hasSynced = useDataState(state => state.lastSyncedAt !== null);

  // Until a pull has completed, the rider may have a profile that this form would overwrite.
  if (!hasSynced) {
    return <FirstSync />;
  }

  const initialProfile = {
    ...getRecordDefaults('profile'),
    ...guessUnits(region.getCountryCode()),
    displayName: session.displayName ?? '',
    riderWeightKg: null,
  };

  return (
    <ProfileForm
      header={<TabHeader title={t('profile.setupTitle')} />}
      profile={initialProfile}
      submitLabel={t('profile.continue')}
      onSave={fields => createProfile(dataStore, session.userId, fields)}
    >
      <Text color="textMuted" style={styles.introduction}>
        {t('profile.introduction')}
      </Text>
    </ProfileForm>
  );
}

const styles = StyleSheet.create({
  introduction: {
    marginHorizontal: spacing.tight,
    marginBottom: spacing.tight,
  },
});
