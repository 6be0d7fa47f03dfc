import { buildGarage } from '../../../test/records';
import { createSeededDataStore } from '../../../test/seededDataStore';
import { buildGarageWithSetups } from '../../../test/setupRecords';
import { getSetupValues } from '../../domain/setupFields';
import { updateSetup } from './setups';
import {
  activateSetup,
  copySetup,
  deleteSetup,
  saveWetCopy,
} from './setupVersions';

async function openStore(garage = buildGarageWithSetups()) {
  const dataStore = await createSeededDataStore(garage);
  const bikeId = garage.bike[0].id;
  const getSetup = id => dataStore.getRecord('setup', id);
  const [drySetup, wetCopy, parkSetup] = garage.setup.map(({ id }) =>
    getSetup(id),
  );
  const getBike = () => dataStore.getRecord('bike', bikeId);
  return {
    dataStore,
    drySetup,
    wetCopy,
    parkSetup,
    getBike,
    getSetup,
    getActiveSetup: () => getSetup(getBike().activeSetupId),
    listSetups: () => dataStore.listRecords('setup', bikeId),
    listHistory: () => dataStore.listRecords('historyEntry', bikeId),
  };
}

describe('saveWetCopy', () => {
  it('activates a wet copy that refers to the dry setup', async () => {
    const { dataStore, drySetup, getActiveSetup } =
      await openStore(buildGarage());

    await saveWetCopy(dataStore, drySetup.id);

    expect(getActiveSetup()).toMatchObject({
      name: 'Home trails (wet)',
      source: 'copied',
      condition: 'wet',
      baseSetupId: drySetup.id,
      baseValues: { frontTirePsi: 22 },
      frontTirePsi: 20.5,
      forkSagMm: 28,
    });
  });

  it('leaves the dry setup untouched', async () => {
    const { dataStore, drySetup, getSetup } = await openStore(buildGarage());

    await saveWetCopy(dataStore, drySetup.id);

    expect(getSetup(drySetup.id)).toBe(drySetup);
  });

  it('records the changes in history', async () => {
    const { dataStore, drySetup, listHistory } = await openStore(buildGarage());

    await saveWetCopy(dataStore, drySetup.id);

    expect(listHistory()).toMatchObject([
      {
        event: 'wetCopySaved',
        summary: 'Home trails (wet)',
        changes: expect.arrayContaining([
          { field: 'rearTirePsi', oldValue: 24, newValue: 22.5 },
        ]),
      },
    ]);
  });

  it('keeps a dial within its limit', async () => {
    const { dataStore, drySetup, getActiveSetup } = await openStore();

    await saveWetCopy(dataStore, drySetup.id, { forkMaxRebound: 6 });

    expect(getActiveSetup().forkRebound).toBe(6);
  });

  it('keeps one wet copy however often it is saved', async () => {
    const { dataStore, drySetup, listSetups } = await openStore(buildGarage());

    await saveWetCopy(dataStore, drySetup.id);
    await activateSetup(dataStore, drySetup.id);
    await saveWetCopy(dataStore, drySetup.id);

    expect(listSetups()).toHaveLength(2);
  });

  it('updates the values of an existing copy and keeps its name', async () => {
    const { dataStore, drySetup, wetCopy, getActiveSetup } = await openStore(
      buildGarageWithSetups({ wetCopy: { name: 'Mud' } }),
    );
    await updateSetup(dataStore, drySetup.id, { rearTirePsi: 26 });

    await saveWetCopy(dataStore, drySetup.id);

    expect(getActiveSetup()).toMatchObject({
      id: wetCopy.id,
      name: 'Mud',
      rearTirePsi: 24.5,
      baseValues: { rearTirePsi: 26 },
    });
  });
});

describe('activateSetup', () => {
  it('records what changes on the bike', async () => {
    const { dataStore, parkSetup, listHistory } = await openStore();

    await activateSetup(dataStore, parkSetup.id);

    expect(listHistory()).toMatchObject([
      {
        event: 'activated',
        refId: parkSetup.id,
        changes: expect.arrayContaining([
          { field: 'forkPsi', oldValue: 86, newValue: 92 },
        ]),
      },
    ]);
  });

  it('writes nothing for the setup that is already active', async () => {
    const { dataStore, drySetup, listHistory } = await openStore();

    await activateSetup(dataStore, drySetup.id);

    expect(listHistory()).toEqual([]);
  });
});

describe('copySetup', () => {
  it('saves the same values under "<name> (copy)"', async () => {
    const { dataStore, drySetup, getSetup } = await openStore();

    const copyId = await copySetup(dataStore, drySetup.id);

    expect(getSetup(copyId)).toMatchObject({
      ...getSetupValues(drySetup),
      name: 'Home trails (copy)',
      source: 'copied',
    });
  });

  it('does not activate the copy', async () => {
    const { dataStore, drySetup, getActiveSetup } = await openStore();

    await copySetup(dataStore, drySetup.id);

    expect(getActiveSetup()).toBe(drySetup);
  });

  it('keeps the copy of a wet copy wet, without a base', async () => {
    const { dataStore, wetCopy, getSetup } = await openStore();

    const copyId = await copySetup(dataStore, wetCopy.id);

    expect(getSetup(copyId)).toMatchObject({
      condition: 'wet',
      baseSetupId: null,
      baseValues: null,
    });
  });
});

describe('deleteSetup', () => {
  it('keeps the active setup when another is deleted', async () => {
    const { dataStore, drySetup, parkSetup, getActiveSetup } =
      await openStore();

    await deleteSetup(dataStore, parkSetup.id);

    expect(getActiveSetup()).toBe(drySetup);
  });

  it('records the deleted setup’s name in history', async () => {
    const { dataStore, parkSetup, listHistory } = await openStore();

    await deleteSetup(dataStore, parkSetup.id);

    expect(listHistory()).toMatchObject([
      { event: 'deleted', summary: 'Bike park' },
    ]);
  });

  it('activates a replacement for the active setup', async () => {
    const { dataStore, drySetup, parkSetup, getActiveSetup } =
      await openStore();

    await deleteSetup(dataStore, drySetup.id);

    expect(getActiveSetup()).toBe(parkSetup);
  });

  it('keeps the wet copy of a deleted base', async () => {
    const { dataStore, drySetup, wetCopy, getSetup } = await openStore();

    await deleteSetup(dataStore, drySetup.id);

    expect(getSetup(wetCopy.id)).toBe(wetCopy);
  });

  it('leaves the bike without an active setup after the last one', async () => {
    const { dataStore, drySetup, getBike } = await openStore(buildGarage());

    await deleteSetup(dataStore, drySetup.id);

    expect(getBike().activeSetupId).toBeNull();
  });
});
