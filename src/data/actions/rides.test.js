import { createMemoryStorage } from '../../../test/fakes/memoryStorage';
import { buildRide, IMPORTED_RIDE } from '../../../test/maintenanceRecords';
import { buildBike, buildProfile, listChanges } from '../../../test/records';
import { findRideBike, listGears } from '../../domain/rides';
import { createDataStore } from '../dataStore';
import { buildCreation } from '../records/changes';
import { matchGear } from './rides';

const LINKED_BIKE = buildBike({ name: 'Linked', stravaGearId: 'b1' });
const OTHER_GEAR_BIKE = buildBike({ name: 'Other gear', stravaGearId: 'b2' });
const UNLINKED_BIKE = buildBike({ name: 'Unlinked' });

/** Matches gear b1 to each bike in turn, and returns the name of each ride's bike. */
async function listBikeNamesAfterMatching(rides, chosenBikes) {
  const dataStore = createDataStore({ storage: createMemoryStorage() });
  await dataStore.close();
  const records = {
    profile: [buildProfile()],
    bike: [LINKED_BIKE, OTHER_GEAR_BIKE, UNLINKED_BIKE],
    ride: rides,
  };
  await dataStore.saveChanges(
    listChanges(records, 'user').map(({ type, record }) =>
      buildCreation(type, record, record.id),
    ),
  );
  const listBikes = () => dataStore.listRecords('bike');
  for (const bike of chosenBikes) {
    const [gear] = listGears(dataStore.listRecords('ride'), listBikes(), []);
    await matchGear(dataStore, gear, dataStore.getRecord('bike', bike?.id));
  }
  return rides.map(
    ({ id }) =>
      findRideBike(dataStore.getRecord('ride', id), listBikes())?.name ?? null,
  );
}

const RIDE = buildRide(IMPORTED_RIDE);

it('moves a gear’s rides to the newly chosen bike', async () => {
  expect(await listBikeNamesAfterMatching([RIDE], [UNLINKED_BIKE])).toEqual([
    'Unlinked',
  ]);
});

it('keeps the match when the same bike is chosen again', async () => {
  expect(await listBikeNamesAfterMatching([RIDE], [LINKED_BIKE])).toEqual([
    'Linked',
  ]);
});

it('counts both gears when a bike gets a second one', async () => {
  const otherGearRide = buildRide({
    ...IMPORTED_RIDE,
    stravaGearId: 'b2',
    startDate: '2026-01-01T10:00:00Z',
  });

  expect(
    await listBikeNamesAfterMatching([RIDE, otherGearRide], [OTHER_GEAR_BIKE]),
  ).toEqual(['Other gear', 'Other gear']);
});

it('can correct the bike of a second gear', async () => {
  expect(
    await listBikeNamesAfterMatching([RIDE], [OTHER_GEAR_BIKE, UNLINKED_BIKE]),
  ).toEqual(['Unlinked']);
});

it('leaves a ride that the rider moved where it is', async () => {
  const movedRide = buildRide({ ...IMPORTED_RIDE, bikeId: OTHER_GEAR_BIKE.id });

  expect(
    await listBikeNamesAfterMatching([RIDE, movedRide], [UNLINKED_BIKE]),
  ).toEqual(['Unlinked', 'Other gear']);
});

it('stops counting a gear that is not in the garage', async () => {
  expect(await listBikeNamesAfterMatching([RIDE], [null])).toEqual([null]);
});
