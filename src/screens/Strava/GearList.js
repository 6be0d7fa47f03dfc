import Bike from 'lucide-react-native/icons/bike';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';

import { BikeSheet } from '../../components/BikeSheet';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { matchGear } from '../../data/actions/rides';
import { useGears } from '../../data/hooks/rides';
import { useDataStore } from '../../data/RiderProvider';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { formatGearName } from '../../i18n/formatStrava';

function GearRow({ gear, onPress }) {
  const isUnmatched = gear.unmatchedRideCount > 0;
  const matchedTone = gear.bike ? 'success' : 'neutral';

  return (
    <ListRow
      icon={isUnmatched ? CircleQuestionMark : Bike}
      tone={isUnmatched ? 'accent' : matchedTone}
      title={formatGearName(gear)}
      subtitle={joinDetails(
        t('strava.rideCount', { count: gear.rides.length }),
        gear.bike && t('strava.gears.matched', { bike: gear.bike.name }),
        gear.isIgnored && t('strava.gears.notInGarage'),
        isUnmatched && t('strava.whichBike'),
      )}
      subtitleColor={isUnmatched ? 'accentText' : 'textMuted'}
      onPress={onPress}
    />
  );
}

/** The rider's bikes on Strava, each of which can be matched to a bike in the garage. */
export function GearList() {
  const dataStore = useDataStore();
  const gears = useGears();
  const [openedGearId, setOpenedGearId] = useState(null);

  const openedGear = gears.find(gear => gear.id === openedGearId);

  const [matchOpenedGear] = useAction(bikeId =>
    matchGear(dataStore, openedGearId, bikeId),
  );

  if (gears.length === 0) {
    return null;
  }

  return (
    <>
      <SectionLabel label={t('strava.gears.title')} />
      <ListCard>
        {gears.map(gear => (
          <GearRow
            key={gear.id}
            gear={gear}
            onPress={() => setOpenedGearId(gear.id)}
          />
        ))}
      </ListCard>
      {openedGear ? (
        <BikeSheet
          hasNoBikeOption
          subtitle={t('strava.gears.question', {
            name: formatGearName(openedGear),
          })}
          value={openedGear.isIgnored ? null : openedGear.bike?.id}
          onChange={matchOpenedGear}
          onClose={() => setOpenedGearId(null)}
        />
      ) : null}
    </>
  );
}
