import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserX from 'lucide-react-native/icons/user-x';

import { SwitchRow } from '../../components/form/SwitchRow';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { StravaRow } from '../../components/maintenance/StravaRow';
import { updateProfile } from '../../data/actions/profile';
import { useServices } from '../../data/AppProvider';
import { useNotificationPermission } from '../../data/hooks/notificationPermission';
import { useProfile } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

function NotificationsRow() {
  const { links } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  // The system's settings list an app's notifications only after it has asked once.
  const [changePermission] = useAction(() =>
    permission === 'undetermined'
      ? requestPermission()
      : links.openSystemSettings(),
  );

  return (
    <ListRow
      icon={permission === 'denied' ? BellOff : Bell}
      title={t('account.notifications.title')}
      subtitle={permission && t(`account.notifications.${permission}`)}
      onPress={changePermission}
    />
  );
}

function AiConsentRow() {
  const dataStore = useDataStore();
  const profile = useProfile();
  const [saveConsent] = useAction(hasAiConsent =>
    updateProfile(dataStore, { hasAiConsent }),
  );

  return (
    <SwitchRow
      icon={Sparkles}
      title={t('account.aiConsent.title')}
      subtitle={t('account.aiConsent.subtitle')}
      value={profile.hasAiConsent}
      onChange={saveConsent}
    />
  );
}

export function FeatureCard() {
  const navigation = useNavigation();

  return (
    <ListCard>
      <StravaRow />
      <NotificationsRow />
      <AiConsentRow />
      <ListRow
        icon={UserX}
        title={t('account.blockedRiders.title')}
        subtitle={t('account.blockedRiders.subtitle')}
        onPress={() => navigation.navigate('BlockedRiders')}
      />
    </ListCard>
  );
}
