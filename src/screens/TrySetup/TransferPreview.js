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
import {
  getNextStep,
  hasSettings,
  transferSetup,
} from '../../domain/setupTransfer';
import { useAction } from '../../hooks/useAction';
import { usePressureConfirmation } from '../../hooks/usePressureConfirmation';
import { t } from '../../i18n';
import { getListingTitle, getOwnerName } from '../../i18n/formatListing';
import { PositionCard, TiresCard } from './ChangeCards';
import { NextStep } from './NextStep';

/** Shows what `listing` would change on `bike`, below `children`, and the next step after the save. */
export function TransferPreview({ header, listing, bike, children }) {
  const dataStore = useDataStore();
  const activeSetup = useActiveSetup(bike);
  const drySetup = useActiveDrySetup(bike);
  const confirmPressures = usePressureConfirmation(bike);
  const [acceptedPositions, setAcceptedPositions] = useState([]);
  const [savedResult, setSavedResult] = useState(null);

  const { condition } = listing.setup;
  const transfer = {
    shared: listing,
    own: { bike, setup: condition === 'wet' ? activeSetup : drySetup },
    acceptedPositions,
  };
  const values = transferSetup(transfer);
  const changes = diffSetups(activeSetup, values).filter(isAdjustment);

  function handleAcceptedChange(position, isAccepted) {
    setAcceptedPositions(
      isAccepted
        ? union(acceptedPositions, [position])
        : without(acceptedPositions, position),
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
    setSavedResult({ changes, nextStep: getNextStep(transfer) });
  });

  if (savedResult) {
    return (
      <NextStep
        header={header}
        listing={listing}
        bike={bike}
        {...savedResult}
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
          hasOwnSettings={hasSettings(transfer.own, position)}
          isAccepted={acceptedPositions.includes(position)}
          onAcceptedChange={isAccepted =>
            handleAcceptedChange(position, isAccepted)
          }
        />
      ))}
      <TiresCard changes={changes} />
    </Screen>
  );
}
