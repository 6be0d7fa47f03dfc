import { buildRide, IMPORTED_RIDE } from '../../../test/maintenanceRecords';
import { buildBike, buildProfile } from '../../../test/records';
import { createSeededDataStore } from '../../../test/seededDataStore';
import { findRideBike } from '../../domain/rides';
import { matchGear } from './rides';

const TRAIL_BIKE = buildBike({ name: 'Trail', stravaGearId: 'b1' });
const ENDURO_BIKE = buildBike({ name: 'Enduro' });

let dataStore;

/** Returns the name of the bike that a new ride on this gear counts for. */
function findBikeName(stravaGearId) {
  const ride = buildRide({ ...IMPORTED_RIDE, stravaGearId });
  return findRideBike(ride, dataStore.listRecords('bike'))?.name;
}

beforeEach(async () => {
  dataStore = await createSeededDataStore({
    profile: [buildProfile({ ignoredGearIds: ['b9'] })],
    bike: [TRAIL_BIKE, ENDURO_BIKE],
  });
});

it('moves a gear to the newly chosen bike', async () => {
  await matchGear(dataStore, 'b1', ENDURO_BIKE.id);

  expect(findBikeName('b1')).toBe('Enduro');
  expect(dataStore.getRecord('bike', TRAIL_BIKE.id).stravaGearId).toBeNull();
});

it('keeps the match when the same bike is chosen again', async () => {
  await matchGear(dataStore, 'b1', TRAIL_BIKE.id);

  expect(findBikeName('b1')).toBe('Trail');
});

it('counts later rides of both gears when a bike gets a second one', async () => {
  await matchGear(dataStore, 'b2', TRAIL_BIKE.id);

  expect([findBikeName('b1'), findBikeName('b2')]).toEqual(['Trail', 'Trail']);
});

it('keeps a bike’s second gear when its first moves to another bike', async () => {
  await matchGear(dataStore, 'b2', TRAIL_BIKE.id);

  await matchGear(dataStore, 'b1', ENDURO_BIKE.id);

  expect(findBikeName('b2')).toBe('Trail');
});

it('stops counting a gear that is not in the garage', async () => {
  await matchGear(dataStore, 'b1', null);

  expect(findBikeName('b1')).toBeUndefined();
});

it('stops ignoring a gear once it has a bike', async () => {
  await matchGear(dataStore, 'b9', ENDURO_BIKE.id);

  expect(dataStore.listRecords('profile')[0].ignoredGearIds).toEqual([]);
});
