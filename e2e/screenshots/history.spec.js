import { diffSetups } from '../../src/domain/setupChanges';
import {
  buildGarage,
  buildRecord,
  buildSetup,
  getTimestampDaysAgo,
} from '../../test/records';
import { LONG_SETUP_NAME } from '../support/longNames';
import { test } from '../support/screenshotFixtures';

function buildGarageWithHistory() {
  const garage = buildGarage();
  const [setup] = garage.setup;
  const { bikeId } = setup;
  const feedback = buildRecord('feedback', {
    bikeId,
    setupId: setup.id,
    frontRating: 4,
    rearRating: 2,
    tags: ['harsh'],
  });
  const wetSetup = buildSetup({
    bikeId,
    name: 'Home trails (wet)',
    condition: 'wet',
    frontTirePsi: 20.5,
    rearTirePsi: 22.5,
  });
  const diffFrom = oldValues => diffSetups({ ...setup, ...oldValues }, setup);
  const buildEntry = (dayCount, fields) =>
    buildRecord('historyEntry', {
      bikeId,
      kind: 'setup',
      refId: setup.id,
      summary: setup.name,
      createdAt: getTimestampDaysAgo(dayCount),
      ...fields,
    });
  const buildRide = (dayCount, movingTimeS, distanceM) =>
    buildRecord('ride', {
      bikeId,
      startDate: getTimestampDaysAgo(dayCount),
      movingTimeS,
      distanceM,
    });

  return {
    ...garage,
    setup: [setup, wetSetup],
    feedback: [feedback],
    ride: [buildRide(0, 6720, 21_400), buildRide(12, 9000, 26_000)],
    historyEntry: [
      buildEntry(0, { kind: 'feedback', event: 'created', refId: feedback.id }),
      buildEntry(2, { changes: diffFrom({ shockPsi: 175, shockRebound: 7 }) }),
      buildEntry(6, {
        kind: 'maintenance',
        event: 'done',
        refId: null,
        summary: 'Chain check',
        usage: 480,
        usageKind: 'km',
      }),
      buildEntry(13, {
        event: 'activated',
        changes: diffSetups(wetSetup, setup),
      }),
      buildEntry(14, {
        event: 'wetCopySaved',
        refId: wetSetup.id,
        summary: wetSetup.name,
        changes: diffSetups(setup, wetSetup),
      }),
      buildEntry(15, { event: 'settled', changes: diffFrom({ shockLsc: 9 }) }),
      buildEntry(16, {
        event: 'deleted',
        refId: null,
        summary: LONG_SETUP_NAME,
      }),
      buildEntry(17, {
        refId: null,
        summary: LONG_SETUP_NAME,
        changes: [
          ...diffFrom({ forkCompressionOrigin: 'middle', forkSagMm: null }),
          { field: 'notes', oldValue: 'Dry', newValue: 'Dusty, with holes' },
        ],
      }),
      buildEntry(21, {
        event: 'created',
        summary: 'Factory setup',
        setupSource: 'factory',
        sourceName: 'Fox 36 and Float X',
        changes: diffSetups(null, setup),
      }),
    ],
  };
}

test('history', async ({ phone, openBike, captureScreen }) => {
  await openBike(buildGarageWithHistory());
  await phone.pressButton(/^History/);
  await captureScreen('history');
  await phone.pressControl('radio', 'Setup');
  await phone.pressText('Wet copy saved');
  await captureScreen('history-setups');
  await phone.getText('For Fox 36 and Float X').scrollIntoViewIfNeeded();
  await captureScreen('history-long-name');
  await phone.getButton('Undo').first().click();
  await captureScreen('history-undo');
  await phone.pressText('Close');
  await phone.getButton('Undo').nth(1).click();
  await captureScreen('history-undo-switch');
});

test('empty history', async ({ phone, openBike, captureScreen }) => {
  await openBike(buildGarage());
  await phone.pressButton(/^History/);
  await phone.setOffline(true);
  await captureScreen('history-empty-offline');
});
