import { useStore } from 'zustand';

import { useSessionStore } from '../data/AppProvider';
import { useDataState, useProfile } from '../data/hooks/records';
import { PhotoProvider } from '../data/photos/PhotoProvider';
import { RiderProvider } from '../data/RiderProvider';
import { TaskProgressProvider } from '../data/TaskProgressProvider';
import { DueNotifications } from '../effects/DueNotifications';
import { StravaUpdates } from '../effects/StravaUpdates';
import { SuggestionBaselines } from '../effects/SuggestionBaselines';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { FIRST_RUN_ROUTES, GUEST_ROUTES, RIDER_ROUTES } from './routes';
import { StackNavigator } from './StackNavigator';

function RiderNavigator() {
  const isLoaded = useDataState(state => state.isLoaded);
  const profile = useProfile();

  if (!isLoaded) {
    return <LaunchScreen />;
  }
  if (!profile) {
    return <StackNavigator routes={FIRST_RUN_ROUTES} />;
  }
  return (
    <PhotoProvider>
      <TaskProgressProvider>
        <StackNavigator routes={RIDER_ROUTES}>
          <DueNotifications />
          <SuggestionBaselines />
          <StravaUpdates />
        </StackNavigator>
      </TaskProgressProvider>
    </PhotoProvider>
  );
}

export function RootNavigator() {
  const { isRestored, session } = useStore(useSessionStore());

  if (!isRestored) {
    return <LaunchScreen />;
  }
  if (!session) {
    return <StackNavigator routes={GUEST_ROUTES} />;
  }
  return (
    <RiderProvider key={session.token} session={session}>
      <RiderNavigator />
    </RiderProvider>
  );
}
