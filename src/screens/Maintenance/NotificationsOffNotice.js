import BellOff from 'lucide-react-native/icons/bell-off';

import { Notice } from '../../components/Notice';
import { useServices } from '../../data/AppProvider';
import { useNotificationPermission } from '../../data/hooks/notificationPermission';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

export function NotificationsOffNotice() {
  const { links } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const [enableNotifications] = useAction(() =>
    permission === 'denied' ? links.openSystemSettings() : requestPermission(),
  );

  if (!permission || permission === 'granted') {
    return null;
  }

  return (
    <Notice
      icon={BellOff}
      title={t('maintenance.reminders.title')}
      message={t('maintenance.reminders.message')}
      actions={[
        {
          label: t(`maintenance.reminders.${permission}`),
          onPress: enableNotifications,
        },
      ]}
    />
  );
}
