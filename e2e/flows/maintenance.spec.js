import { buildMaintainedGarage } from '../../test/maintenanceRecords';
import { expect, test } from '../support/fixtures';
import { createAthlete } from '../support/strava';

const HOUR_S = 3600;

async function listShownTitles(phone) {
  const notifications = await phone.getPreviewState('shownNotifications');
  return notifications?.map(notification => notification.title) ?? [];
}

/** Starts an import from Maintenance, waits for its end and returns to Maintenance. */
async function importRides(phone) {
  await phone.pressText('Rides from Strava');
  const response = phone.page.waitForResponse('**/strava/imports');
  await phone.pressButton('Check for new rides');
  await response;
  const button = phone.getButton('Check for new rides');
  await expect(button).toHaveAttribute('aria-busy', 'false');
  await expect(button).toBeEnabled();
  await phone.pressButton('Back');
}

test(
  'Strava rides make a task soon and then due, with one notification across a restart and repeated syncs',
  { tag: '@acceptance' },
  async ({ phone, openBike, request }) => {
    const athlete = createAthlete(request);
    const addRide = hours =>
      athlete.sendControl('/activities?webhook=false', {
        moving_time: hours * HOUR_S,
        gear_id: 'b1',
      });
    await athlete.sendControl('/gear', { id: 'b1', name: 'My Hightower' });
    await openBike(buildMaintainedGarage());
    await phone.pressText('Maintenance');
    await phone.pressButton('Add task');
    await phone.fillField('Every', '50');
    await phone.fillField('Usage so far', '41');
    await phone.pressButton('Save task');
    await expect(phone.getButton(/^41 of 50 h/)).toBeVisible();
    await phone.pressText('Rides from Strava');
    await athlete.answerConsent(phone, { decision: 'Authorize' });
    await expect(phone.getText(/^Updated/)).toBeVisible();
    await phone.pressButton('Back');

    await addRide(1);
    await importRides(phone);
    await phone.pressButton('Match rides');
    await phone.pressText('My Hightower');
    await phone.pressControl('radio', /^Trail 1/);
    await phone.pressButton('Back');
    await expect(phone.getButton(/^42 of 50 h Soon/)).toBeVisible();
    expect(await listShownTitles(phone)).toEqual([]);

    await addRide(9);
    await importRides(phone);
    await expect(phone.getButton(/^51 of 50 h Due now/)).toBeVisible();
    expect(await listShownTitles(phone)).toEqual(['Fork lower legs due']);

    await phone.restartApp();
    await expect(phone.getControl('tab', 'Garage, 1 task due')).toBeVisible();
    await phone.pressText('Trail 1');
    await phone.pressText('Maintenance');
    await importRides(phone);
    await importRides(phone);
    await expect(phone.getButton(/^51 of 50 h Due now/)).toBeVisible();
    expect(await listShownTitles(phone)).toEqual(['Fork lower legs due']);
  },
);

test(
  'marking a due task done resets its progress and shows in History',
  { tag: '@acceptance' },
  async ({ phone, openBike }) => {
    const rider = await openBike(
      buildMaintainedGarage({ tasks: [{ initialUsage: 49 }], rides: [{}] }),
    );
    await phone.pressText('Maintenance');

    await phone.pressButton('Mark done');
    await phone
      .getControl('dialog', 'Fork lower legs')
      .getByRole('button', { name: 'Mark done', exact: true })
      .click();

    await expect(phone.getButton(/^0 of 50 h/)).toBeVisible();
    await expect
      .poll(() => rider.listRecords('historyEntry'))
      .toMatchObject([{ kind: 'maintenance', usage: 51 }]);
    await phone.pressButton('Back');
    await phone.pressText('History');
    await expect(phone.getText('Done after 51 h')).toBeVisible();
  },
);

test('a notification opens its task, which leads to the manual', async ({
  phone,
  openGarage,
}) => {
  await phone.page.goto('/');
  await phone.setPreviewState('wasNotificationPermissionRequested', true);
  await openGarage(buildMaintainedGarage({ tasks: [{ initialUsage: 50 }] }));

  await phone.pressButton(/^Fork lower legs due/);
  await phone
    .getControl('dialog', 'Fork lower legs')
    .getByRole('button', { name: 'Manual' })
    .click();

  await expect(phone.getText('Safety first')).toBeVisible();
});
