import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { ChipGroup } from '../../components/form/ChipGroup';
import { InvitationCard } from '../../components/InvitationCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  useLastOpenedBike,
  useRecord,
  useRecords,
} from '../../data/hooks/records';
import { t } from '../../i18n';
import { TransferPreview } from './TransferPreview';
import { TransferSummary } from './TransferSummary';

/** The route's `listing` is a snapshot, so the rider saves the values that they saw. */
export function TrySetupScreen({ navigation, route }) {
  const { listing } = route.params;
  const bikes = useRecords('bike');
  const lastOpenedBike = useLastOpenedBike();
  const [selectedBikeId, setSelectedBikeId] = useState(null);
  const bike = useRecord('bike', selectedBikeId) ?? lastOpenedBike;

  const header = <ScreenHeader isModal title={t('explore.try.action')} />;

  if (!bike) {
    return (
      <Screen header={header}>
        <InvitationCard
          title={t('explore.try.noBike.title')}
          message={t('explore.try.noBike.message')}
          actionIcon={Plus}
          actionLabel={t('explore.addBike')}
          onAction={() => navigation.navigate('BikeForm')}
        />
      </Screen>
    );
  }

  return (
    <TransferPreview
      header={header}
      listing={listing}
      bike={bike}
      // Another bike has other parts, so the choices of what to keep start over.
      key={bike.id}
    >
      {bikes.length > 1 ? (
        <ChipGroup
          label={t('explore.try.bike')}
          options={bikes.map(({ id, name }) => ({ value: id, label: name }))}
          value={bike.id}
          onChange={setSelectedBikeId}
        />
      ) : null}
      <TransferSummary listing={listing} bike={bike} />
    </TransferPreview>
  );
}
