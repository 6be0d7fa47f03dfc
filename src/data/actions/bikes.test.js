import { buildGarage } from '../../../test/records';
import { createSeededDataStore } from '../../../test/seededDataStore';
import { buildGarageWithSetups } from '../../../test/setupRecords';
import { deleteBike, updateBike } from './bikes';

const NEW_FORK = { positions: ['fork'], setupName: 'New fork' };

/** Edits the garage's bike and returns its records afterward. */
async function editBike(garage, fields, replacement) {
  const dataStore = await createSeededDataStore(garage);
  const [{ id: bikeId }] = garage.bike;
  await updateBike(dataStore, bikeId, fields, replacement);
  const { activeSetupId } = dataStore.getRecord('bike', bikeId);
  return {
    activeSetup: dataStore.getRecord('setup', activeSetupId),
    setups: dataStore.listRecords('setup', bikeId),
    historyEntries: dataStore.listRecords('historyEntry', bikeId),
  };
}

describe('a change of travel', () => {
  it('clears the sag of that position in every setup', async () => {
    const { setups } = await editBike(buildGarageWithSetups(), {
      forkTravelMm: 150,
    });

    expect(setups).toMatchObject(
      Array(3).fill({ forkSagMm: null, shockSagMm: 15 }),
    );
  });

  it('records the cleared sag in history', async () => {
    const { historyEntries } = await editBike(buildGarage(), {
      shockStrokeMm: 60,
    });

    expect(historyEntries).toMatchObject([
      { changes: [{ field: 'shockSagMm', oldValue: 15, newValue: null }] },
    ]);
  });

  it('keeps the sag when the stroke was only unknown before', async () => {
    const { activeSetup } = await editBike(
      buildGarage({ bike: { shockStrokeMm: null } }),
      { shockStrokeMm: 55 },
    );

    expect(activeSetup.shockSagMm).toBe(15);
  });
});

describe('a replaced fork', () => {
  it('starts an active setup with only the fork empty', async () => {
    const { activeSetup } = await editBike(buildGarage(), {}, NEW_FORK);

    expect(activeSetup).toMatchObject({
      name: 'New fork',
      forkPsi: null,
      forkSagMm: null,
      forkLsc: null,
      forkCompressionOrigin: 'open',
      frontTirePsi: 22,
      shockPsi: 185,
      shockSagMm: 15,
    });
  });

  it('keeps the old setup', async () => {
    const { setups } = await editBike(buildGarage(), {}, NEW_FORK);

    expect(setups[1]).toMatchObject({ name: 'Home trails', forkPsi: 86 });
  });

  it('starts from the dry values while a wet copy is active', async () => {
    const { activeSetup } = await editBike(
      buildGarageWithSetups({ isWet: true }),
      {},
      NEW_FORK,
    );

    expect(activeSetup).toMatchObject({ condition: 'dry', rearTirePsi: 24 });
  });

  it('carries over no shock sag when the stroke changes with it', async () => {
    const { activeSetup } = await editBike(
      buildGarage(),
      { shockStrokeMm: 60 },
      NEW_FORK,
    );

    expect(activeSetup.shockSagMm).toBeNull();
  });

  it('starts no setup on a bike that has none', async () => {
    const { setups } = await editBike(
      buildGarage({ setup: null }),
      {},
      NEW_FORK,
    );

    expect(setups).toEqual([]);
  });
});

it('deletes a bike with a single tombstone', async () => {
  const garage = buildGarage();
  const dataStore = await createSeededDataStore(garage);

  await deleteBike(dataStore, garage.bike[0].id);

  expect(
    dataStore
      .getState()
      .unsyncedEntries.filter(entry => entry.record.deletedAt),
  ).toMatchObject([{ type: 'bike' }]);
});
