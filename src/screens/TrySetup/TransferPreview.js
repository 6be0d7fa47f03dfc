import union from 'lodash/union';
import without from 'lodash/without';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { createActiveSetup } from '../../data/actions/setups';
import { useActiveDrySetup, useActiveSetup } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { diffSetups, isAdjustment } from '../../domain/setupChanges';
import { listPositions } from '../../domain/setupFields';
import { transferSetup } from '../../domain/setupTransfer';
import { useAction } from '../../hooks/useAction';
import { usePressureConfirmation } from '../../hooks/usePressureConfirmation';
import { t } from '../../i18n';
import { getListingTitle, getOwnerName } from '../../i18n/formatListing';
import { PositionCard, TiresCard } from './ChangeCards';
import { SagCheckOffer } from './SagCheckOffer';

/** Shows what `listing` would change on `bike`, below `children`, and the sag check after the save. */
export function TransferPreview({ header, listing, bike, children }) {
  const dataStore = useDataStore();
  const activeSetup = useActiveSetup(bike);
  const drySetup = useActiveDrySetup(bike);
  const confirmPressures = usePressureConfirmation(bike);
  const [keptPositions, setKeptPositions] = useState([]);
  const [savedChanges, setSavedChanges] = useState(null);

  const { condition } = listing.setup;
  const values = transferSetup({
    shared: listing,
    own: { bike, setup: condition === 'wet' ? activeSetup : drySetup },
    keptPositions,
  });
  const changes = diffSetups(activeSetup, values).filter(isAdjustment);

  function handleKeepChange(position, isKept) {
    setKeptPositions(
      isKept
        ? union(keptPositions, [position])
        : without(keptPositions, position),
    );
  }

  const [saveSetup] = useAction(async () => {
    if (!(await confirmPressures(values))) {
      return;
    }
    await createActiveSetup(dataStore, {
      bikeId: bike.id,
      name: t('explore.try.setupName', { owner: getOwnerName(listing) }),
      source: 'explore',
      sourceName: getListingTitle(listing),
      condition,
      values,
    });
    setSavedChanges(changes);
  });

  if (savedChanges) {
    return (
      <SagCheckOffer
        header={header}
        listing={listing}
        bike={bike}
        changes={savedChanges}
      />
    );
  }

  return (
    <Screen
      header={header}
      footer={<Button label={t('explore.try.save')} onPress={saveSetup} />}
    >
      {children}
      {listPositions(bike).map(position => (
        <PositionCard
          key={position}
          position={position}
          ownBike={bike}
          sharedBike={listing.bike}
          changes={changes}
          isKept={keptPositions.includes(position)}
          onKeepChange={isKept => handleKeepChange(position, isKept)}
        />
      ))}
      <TiresCard changes={changes} />
    </Screen>
  );
}
