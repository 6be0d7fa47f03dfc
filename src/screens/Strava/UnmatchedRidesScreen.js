import xor from 'lodash/xor';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { BikeSheet } from '../../components/BikeSheet';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { EmptyState } from '../../components/EmptyState';
import { useRideAssignment } from '../../components/maintenance/useRideAssignment';
import { ScreenFrame } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { useRidesWithoutGear } from '../../data/hooks/rides';
import { t } from '../../i18n';
import { RideList } from './RideList';

export function UnmatchedRidesScreen() {
  const rides = useRidesWithoutGear();
  const assignRides = useRideAssignment();
  const rideIds = rides.map(ride => ride.id);
  const [selectedIds, setSelectedIds] = useState(rideIds);
  const [isPickingBike, setIsPickingBike] = useState(false);

  const selectedRides = rides.filter(ride => selectedIds.includes(ride.id));
  const count = selectedRides.length;
  const areAllSelected = count === rides.length;

  function getRowProps(ride) {
    const isSelected = selectedIds.includes(ride.id);
    return {
      role: 'checkbox',
      'aria-checked': isSelected,
      leading: <Checkbox isChecked={isSelected} />,
      trailing: null,
      onPress: () => setSelectedIds(xor(selectedIds, [ride.id])),
    };
  }

  const selectionButton = (
    <TextButton
      label={t(`strava.unmatched.${areAllSelected ? 'clear' : 'selectAll'}`)}
      onPress={() => setSelectedIds(areAllSelected ? [] : rideIds)}
    />
  );
  const chooseButton = (
    <Button
      label={t('strava.unmatched.choose', { count })}
      isDisabled={count === 0}
      onPress={() => setIsPickingBike(true)}
    />
  );

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('strava.unmatched.title')}
          action={rides.length > 0 ? selectionButton : null}
        />
      }
      footer={rides.length > 0 ? chooseButton : null}
    >
      <RideList
        rides={rides}
        hint={t('strava.unmatched.hint')}
        getRowProps={getRowProps}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            title={t('strava.unmatched.emptyTitle')}
            message={t('strava.unmatched.emptyMessage')}
          />
        }
      />
      {isPickingBike ? (
        <BikeSheet
          hasNoBikeOption
          subtitle={t('strava.rideCount', { count })}
          onChange={bikeId => assignRides(selectedRides, bikeId)}
          onClose={() => setIsPickingBike(false)}
        />
      ) : null}
    </ScreenFrame>
  );
}
