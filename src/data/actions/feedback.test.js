import { buildBike, buildSetup } from '../../../test/records';
import { createSeededDataStore } from '../../../test/seededDataStore';
import { findActiveRun, planActiveRun } from '../../domain/bracketRun';
import { buildUpdate } from '../records/changes';
import { saveBracketStep, saveFeedback, stopRun } from './feedback';
import { updateSetup } from './setups';

const bike = buildBike();
const initialSetup = buildSetup({ bikeId: bike.id });
const otherSetup = buildSetup({ bikeId: bike.id, name: 'Bike park' });
const HARSH_REAR = { frontRating: 4, rearRating: 2, tags: ['harsh'] };

let dataStore;

const getSetup = () => dataStore.getRecord('setup', initialSetup.id);
const listRecords = type => dataStore.listRecords(type, bike.id);
const getRun = () => findActiveRun(listRecords('feedback'), bike, getSetup());

function rateTrial(rearRating, step) {
  return saveBracketStep(
    dataStore,
    getSetup(),
    { frontRating: 4, rearRating },
    {
      runId: getRun().latestFeedback.bracketRunId,
      fieldName: 'shockLsc',
      ...step,
    },
  );
}

// Each test starts in a run that has moved shockLsc from 7 to 9.
beforeEach(async () => {
  dataStore = await createSeededDataStore({
    setup: [initialSetup, otherSetup],
  });
  await saveBracketStep(dataStore, getSetup(), HARSH_REAR, {
    fieldName: 'shockLsc',
    nextValue: 9,
  });
});

it('records the value ridden and the step to the trial', () => {
  expect(listRecords('feedback')).toMatchObject([
    {
      ...HARSH_REAR,
      bracketParam: 'shockLsc',
      bracketValue: 7,
      bracketStep: 2,
    },
  ]);
});

it('writes the feedback and the trial to history', () => {
  expect(listRecords('historyEntry')).toMatchObject([
    {
      kind: 'setup',
      event: 'trialApplied',
      changes: [{ field: 'shockLsc', oldValue: 7, newValue: 9 }],
    },
    {
      kind: 'feedback',
      refId: listRecords('feedback')[0].id,
      summary: 'Home trails',
    },
  ]);
});

it('derives the results in the order ridden', async () => {
  await rateTrial(4, { nextValue: 5 });

  expect(getRun().results).toEqual([
    { value: 7, rating: 2 },
    { value: 9, rating: 4 },
  ]);
});

it('keeps the order when the run began on a phone whose clock is ahead', async () => {
  const createdAt = '2099-01-01T00:00:00.000Z';
  await dataStore.saveChanges([
    buildUpdate('feedback', getRun().latestFeedback.id, { createdAt }),
  ]);

  await rateTrial(4, { nextValue: 5 });

  expect(getRun().results.map(result => result.value)).toEqual([7, 9]);
});

it('keeps the run while another setup gets feedback', async () => {
  await saveFeedback(dataStore, otherSetup, HARSH_REAR);

  expect(getRun().results).toEqual([{ value: 7, rating: 2 }]);
});

it('keeps the run when another parameter is edited', async () => {
  await updateSetup(dataStore, initialSetup.id, { forkPsi: 90 });

  expect(getRun().remedy.fieldName).toBe('shockLsc');
});

it('still asks for the applied trial’s rating after a limit is lowered', () => {
  const plan = planActiveRun(getRun(), {
    setup: getSetup(),
    limits: { shockMaxLsc: 8 },
  });

  expect(plan).toMatchObject({ nextValue: 9, isSettled: false });
});

it('never picks a trial beyond a lowered limit as the best', () => {
  const plan = planActiveRun(getRun(), {
    setup: getSetup(),
    limits: { shockMaxLsc: 8 },
    rating: 5,
  });

  expect(plan.best).toEqual({ value: 7, rating: 2 });
});

it('ends the run when it settles', async () => {
  await rateTrial(5, { nextValue: 9, end: 'settled' });

  expect(getRun()).toBeNull();
});

it('ends the run for good when its parameter is edited by hand', async () => {
  await updateSetup(dataStore, initialSetup.id, { shockLsc: 3 });
  await updateSetup(dataStore, initialSetup.id, { shockLsc: 9 });

  expect(getRun()).toBeNull();
});

it('ends the run when its clicks get another origin', async () => {
  await updateSetup(dataStore, initialSetup.id, {
    shockCompressionOrigin: 'open',
    shockLsc: 9,
  });

  expect(getRun()).toBeNull();
});

it('ends the run when the setup record alone changes, as after a sync', async () => {
  await dataStore.saveChanges([
    buildUpdate('setup', initialSetup.id, { shockLsc: 3 }),
  ]);

  expect(getRun()).toBeNull();
});

it('records the restored value when the run is stopped', async () => {
  await stopRun(dataStore, getSetup(), getRun(), 7);

  expect(listRecords('historyEntry')[0]).toMatchObject({
    event: 'stopped',
    changes: [{ field: 'shockLsc', oldValue: 9, newValue: 7 }],
  });
});
