import { screen, userEvent } from '@testing-library/react-native';

import { SEALANT_TASK } from '../../../test/maintenanceRecords';
import {
  fillField,
  findButton,
  pressButton,
  pressControl,
} from '../../../test/renderApp';
import { renderMaintenance } from '../../../test/renderMaintenance';
import { waitForRecords } from '../../../test/waitForRecords';

// The hero's button opens the task's sheet, whose button has the same label.
async function confirmMarkDone() {
  const buttons = await screen.findAllByRole('button', { name: 'Mark done' });
  await userEvent.press(buttons.at(-1));
}

it('adds the starter plan in one tap', async () => {
  await renderMaintenance();

  await pressButton('Add starter plan');

  expect(await findButton(/Fork full service.*0 \/ 125 h/)).toBeVisible();
});

it('counts the rides after a backdated Mark done', async () => {
  await renderMaintenance({
    tasks: [{ lastDoneAt: '2026-04-01T12:00:00Z', initialUsage: 45 }],
    rides: ['01', '05', '09'].map(day => ({
      startDate: `2026-05-${day}T12:00:00Z`,
    })),
  });

  await pressButton('Mark done');
  await pressButton('Mark done as of, Today');
  await fillField('Mark done as of picker', '2026-05-04');
  await confirmMarkDone();

  expect(await findButton(/^4 of 50 h/)).toBeVisible();
});

it('restores the usage when Mark done is undone from its toast', async () => {
  await renderMaintenance({ tasks: [{ initialUsage: 49 }], rides: [{}] });
  await pressButton('Mark done');
  await confirmMarkDone();

  await pressButton('Undo');

  expect(await findButton(/^51 of 50 h/)).toBeVisible();
});

it('removes the history entry when Mark done is undone later from the task', async () => {
  const { account } = await renderMaintenance({
    tasks: [{ initialUsage: 51 }],
  });
  await pressButton('Mark done');
  await confirmMarkDone();

  await pressButton(/^0 of 50 h/);
  await pressButton('Undo the last Mark done');

  await screen.findByText('51 / 50 h');
  await waitForRecords(account, 'historyEntry', []);
});

it('stores the rider’s own task in kilometers when it is typed in miles', async () => {
  const { account } = await renderMaintenance({
    profile: { lengthUnit: 'in' },
  });

  await pressButton('Add task');
  await pressButton(/^Task,/);
  await pressControl('radio', /^Something else/);
  await fillField('Name', ' Hubs ');
  await pressControl('radio', 'Distance');
  await fillField('Every', '1000');
  await pressButton('Save task');

  await waitForRecords(account, 'maintenanceTask', [
    { type: 'Hubs', intervalKind: 'km', intervalValue: 1609.344 },
  ]);
});

it('requires the days of a task that counts nothing else', async () => {
  await renderMaintenance();

  await pressButton('Add task');
  await pressControl('radio', 'Days');
  await pressButton('Save task');

  expect(await screen.findByText('Fill this in')).toBeVisible();
});

it('edits a task’s interval', async () => {
  await renderMaintenance({ tasks: [SEALANT_TASK] });

  await pressButton(/^30 of 90 days/);
  await pressButton('Edit task');
  await fillField('Every', '30');
  await pressButton('Save task');

  expect(await findButton(/^30 of 30 days Due now/)).toBeVisible();
});

it('keeps the usage when a task changes to another type that counts hours', async () => {
  await renderMaintenance({ tasks: [{ initialUsage: 20 }] });

  await pressButton(/^20 of 50 h/);
  await pressButton('Edit task');
  await pressButton(/^Task,/);
  await pressControl('radio', /^Fork full service/);
  await pressButton('Save task');

  expect(await findButton(/^20 of 125 h/)).toBeVisible();
});

it('deletes a task after a confirmation', async () => {
  await renderMaintenance({ tasks: [{}] });

  await pressButton(/^0 of 50 h/);
  await pressButton('Edit task');
  await pressButton('Delete task');
  await pressButton('Delete');

  expect(await findButton('Add starter plan')).toBeVisible();
});
