import { useNavigation } from '@react-navigation/native';

import { useRecord, useUnits } from '../../data/hooks/records';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import {
  describeRideSource,
  formatRideFigures,
  formatTaskName,
  formatUsage,
} from '../../i18n/formatMaintenance';
import { KIND_ICONS } from './icons';
import { TimelineCard } from './TimelineCard';

const RUN_END_EVENTS = ['settled', 'stopped'];

export function FeedbackCard({ entry }) {
  // During a pull, an entry can arrive before its feedback.
  const feedback = useRecord('feedback', entry.refId);
  const symptoms = feedback?.tags.map(tag => t(`feedback.tags.${tag}`));

  return (
    <TimelineCard
      icon={KIND_ICONS.feedback}
      tone="warning"
      title={
        feedback ? t('history.ratings', feedback) : t('history.kinds.feedback')
      }
      subtitle={joinDetails(
        symptoms?.join(', '),
        RUN_END_EVENTS.includes(entry.event) &&
          t(`history.events.${entry.event}`),
        entry.summary,
      )}
    />
  );
}

export function RideCard({ bike, ride }) {
  const navigation = useNavigation();
  const units = useUnits();

  return (
    <TimelineCard
      icon={KIND_ICONS.ride}
      tone="wet"
      title={formatRideFigures(ride, units)}
      subtitle={describeRideSource(ride)}
      trailing={null}
      onPress={() =>
        navigation.navigate('Ride', { bikeId: bike.id, rideId: ride.id })
      }
    />
  );
}

export function MaintenanceCard({ entry: { summary, usage, usageKind } }) {
  const units = useUnits();

  return (
    <TimelineCard
      icon={KIND_ICONS.maintenance}
      tone="success"
      title={formatTaskName(summary)}
      subtitle={
        usage > 0
          ? t('history.doneAfter', {
              usage: formatUsage(usage, usageKind, units),
            })
          : t('history.done')
      }
    />
  );
}
