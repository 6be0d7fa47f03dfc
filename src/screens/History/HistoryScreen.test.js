import { screen } from '@testing-library/react-native';

import {
  buildGarage,
  buildRecord,
  buildSetup,
  getTimestampDaysAgo,
} from '../../../test/records';
import {
  pressButton,
  pressControl,
  renderBikeDetail,
} from '../../../test/renderApp';
import { waitForRecords } from '../../../test/waitForRecords';

const GARAGE = buildGarage();
const [{ id: setupId, bikeId }] = GARAGE.setup;

function buildEntry(fields) {
  return buildRecord('historyEntry', {
    bikeId,
    kind: 'setup',
    refId: setupId,
    summary: 'Home trails',
    ...fields,
  });
}

function buildEdit(field, oldValue, newValue) {
  return buildEntry({ changes: [{ field, oldValue, newValue }] });
}

async function openHistory(entry, { historyEntry = [], ...otherRecords } = {}) {
  const app = await renderBikeDetail({
    ...GARAGE,
    historyEntry: [entry, ...historyEntry],
    ...otherRecords,
  });
  await pressButton(/^History/);
  return app;
}

describe('rows', () => {
  it('shows a change in the rider’s current units', async () => {
    await openHistory(buildEdit('rearTirePsi', 22, 24), {
      profile: [{ ...GARAGE.profile[0], pressureUnit: 'bar' }],
    });

    expect(screen.getByLabelText('from 1.5 to 1.7 bar')).toBeOnTheScreen();
  });

  it('shows the ratings and symptoms of feedback', async () => {
    const feedback = buildRecord('feedback', {
      bikeId,
      setupId,
      frontRating: 4,
      rearRating: 2,
      tags: ['harsh', 'packsDown'],
    });

    await openHistory(
      buildEntry({ kind: 'feedback', event: 'created', refId: feedback.id }),
      { feedback: [feedback] },
    );

    expect(screen.getByText('Front 4 · rear 2')).toBeOnTheScreen();
    expect(
      screen.getByText('Harsh, Packs down · Home trails'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['copied', 'Bike park', 'Copy of Bike park'],
    ['factory', undefined, 'From the maker’s chart'],
    ['ai', 'Fox 36', 'Suggested by AI'],
  ])(
    'describes a new setup of source "%s"',
    async (setupSource, sourceName, expectedText) => {
      await openHistory(
        buildEntry({ event: 'created', setupSource, sourceName }),
      );

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('lists the changes of an activation on a tap', async () => {
    await openHistory({ ...buildEdit('forkPsi', 80, 86), event: 'activated' });

    await pressButton(/Made active/);

    expect(screen.getByLabelText('from 80 to 86 psi')).toBeOnTheScreen();
  });

  it('filters by kind', async () => {
    const ride = buildRecord('ride', {
      bikeId,
      startDate: getTimestampDaysAgo(2),
      movingTimeS: 9000,
      distanceM: 26_000,
    });
    await openHistory(buildEdit('forkPsi', 80, 86), { ride: [ride] });

    await pressControl('radio', 'Rides');

    expect(screen.getByText('2 h 30 min · 26 km')).toBeOnTheScreen();
    expect(screen.queryByText('1 change')).toBeNull();
  });
});

describe('undo', () => {
  it('adds an entry and keeps the undone one', async () => {
    const { account } = await openHistory(buildEdit('forkRebound', 8, 6));

    await pressButton('Undo');
    await pressButton('Undo change');

    await waitForRecords(account, 'historyEntry', [
      { event: 'edited' },
      {
        event: 'undone',
        changes: [{ field: 'forkRebound', oldValue: 6, newValue: 8 }],
      },
    ]);
  });

  it('makes the previous setup active again after a new one', async () => {
    const previousSetup = buildSetup({ bikeId, name: 'Bike park' });
    const { account } = await openHistory(buildEntry({ event: 'created' }), {
      setup: [...GARAGE.setup, previousSetup],
      historyEntry: [
        buildEntry({
          event: 'activated',
          refId: previousSetup.id,
          createdAt: getTimestampDaysAgo(9),
        }),
      ],
    });

    await pressButton('Undo');
    await pressButton('Undo change');

    await waitForRecords(account, 'bike', [
      { activeSetupId: previousSetup.id },
    ]);
  });

  it('restores a name without a checklist', async () => {
    const { account } = await openHistory(
      buildEdit('name', 'Park', 'Home trails'),
    );

    await pressButton('Undo');

    await waitForRecords(account, 'setup', [{ name: 'Park' }]);
  });

  it('names the maximum before it restores a higher pressure', async () => {
    await openHistory(buildEdit('forkPsi', 130, 86));

    await pressButton('Undo');
    await pressButton('Undo change');

    expect(screen.getByText(/fork’s maximum of 120 psi/)).toBeOnTheScreen();
  });

  it('is not offered once the value has changed again', async () => {
    await openHistory(buildEdit('forkPsi', 80, 82));

    expect(screen.getByText('1 change')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
