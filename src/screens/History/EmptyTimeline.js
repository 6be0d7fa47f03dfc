import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { t } from '../../i18n';
import { KIND_ICONS } from './icons';

const ACTION_ROUTES = {
  all: 'Ride',
  setup: 'Setups',
  feedback: 'Feedback',
  ride: 'Ride',
  maintenance: 'Maintenance',
};

export function EmptyTimeline({ bike, kind }) {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={KIND_ICONS[kind]}
      title={t(`history.empty.${kind}.title`)}
      message={t(`history.empty.${kind}.message`)}
    >
      <Button
        variant="secondary"
        label={t(`history.empty.${kind}.action`)}
        onPress={() =>
          navigation.navigate(ACTION_ROUTES[kind], { bikeId: bike.id })
        }
      />
    </EmptyState>
  );
}
