import { buildRide, IMPORTED_RIDE } from '../../test/maintenanceRecords';
import { buildBike } from '../../test/records';
import {
  findRideBike,
  groupRidesByBikeId,
  listBikeRides,
  listGears,
  listRidesWithoutGear,
} from './rides';

const BIKE_A = buildBike({ stravaGearId: 'b1' });
const BIKE_B = buildBike({ stravaGearId: 'b2' });
const BIKES = [BIKE_A, BIKE_B, buildBike()];

function buildImportedRide(fields) {
  return buildRide({ ...IMPORTED_RIDE, ...fields });
}

it('moves a ride to the other bike when its gear changes', () => {
  const rides = [buildImportedRide({ stravaGearId: 'b2' })];

  expect(listBikeRides(BIKE_A.id, rides, BIKES)).toEqual([]);
  expect(listBikeRides(BIKE_B.id, rides, BIKES)).toEqual(rides);
});

it('prefers the rider’s choice of bike to the gear', () => {
  expect(findRideBike(buildImportedRide({ bikeId: BIKE_B.id }), BIKES)).toBe(
    BIKE_B,
  );
});

it('falls back to the gear when the chosen bike was deleted', () => {
  expect(findRideBike(buildImportedRide({ bikeId: BIKE_B.id }), [BIKE_A])).toBe(
    BIKE_A,
  );
});

it('gives a gear that two bikes have to the first one', () => {
  const bikes = [BIKE_A, buildBike({ stravaGearId: 'b1' })];

  expect(findRideBike(buildImportedRide(), bikes)).toBe(BIKE_A);
});

it('groups rides by their gear or their chosen bike', () => {
  const gearRide = buildImportedRide();
  const assignedRide = buildImportedRide({ bikeId: BIKE_B.id });

  expect(groupRidesByBikeId([gearRide, assignedRide], BIKES)).toEqual({
    [BIKE_A.id]: [gearRide],
    [BIKE_B.id]: [assignedRide],
  });
});

it('leaves an ignored ride out of its bike’s rides', () => {
  expect(
    listBikeRides(BIKE_A.id, [buildImportedRide({ isIgnored: true })], BIKES),
  ).toEqual([]);
});

it('does not match a ride without gear to a bike without gear', () => {
  const rides = [buildImportedRide({ stravaGearId: null })];

  expect(listRidesWithoutGear(rides, BIKES)).toEqual(rides);
});

it('lists an unknown gear once for all its rides', () => {
  expect(
    listGears([buildImportedRide(), buildImportedRide()], [BIKE_B], []),
  ).toMatchObject([
    { id: 'b1', name: 'Hightower', bike: null, unmatchedRideCount: 2 },
  ]);
});

it('has no unmatched rides on a gear that is not in the garage', () => {
  expect(listGears([buildImportedRide()], [BIKE_B], ['b1'])).toMatchObject([
    { unmatchedRideCount: 0 },
  ]);
});
