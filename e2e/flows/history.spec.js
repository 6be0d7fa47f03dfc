import times from 'lodash/times';

import {
  buildGarage,
  buildRecord,
  getTimestampDaysAgo,
} from '../../test/records';
import { expect, test } from '../support/fixtures';

test.use({ timezoneId: 'America/Vancouver' });

function buildGarageWithEntries(timestamps) {
  const garage = buildGarage();
  const historyEntry = timestamps.map((createdAt, index) =>
    buildRecord('historyEntry', {
      bikeId: garage.bike[0].id,
      kind: 'maintenance',
      event: 'done',
      summary: `Task ${index + 1}`,
      createdAt,
    }),
  );
  return { ...garage, historyEntry };
}

test('undoing a pressure change brings back the pressure and its sag', async ({
  phone,
  openBike,
}) => {
  await openBike(buildGarage());
  await phone.pressButton('Edit');
  await phone.fillField('Air pressure', '90');
  await phone.pressButton('Save 1 change');
  await expect(phone.getButton('Fork sag, Not set')).toBeVisible();

  await phone.pressButton(/^History/);
  await phone.pressButton('Undo');
  await expect(phone.getText('Let out 4 psi')).toBeVisible();
  await phone.pressButton('Undo change');
  await expect(phone.getText('2 changes undone')).toBeVisible();
  await phone.pressButton('Back');

  await expect(phone.getButton('Fork air, 86 psi')).toBeVisible();
  await expect(phone.getButton('Fork sag, 17.5 %')).toBeVisible();
});

test('days follow the phone’s time zone', async ({ phone, openBike }) => {
  // 00:30 on May 2 and 23:30 on May 1 in Vancouver.
  await openBike(
    buildGarageWithEntries(['2026-05-02T07:30:00Z', '2026-05-02T06:30:00Z']),
  );

  await phone.pressButton(/^History/);

  await expect(phone.getControl('heading', 'Saturday, May 2')).toBeVisible();
  await expect(phone.getControl('heading', 'Friday, May 1')).toBeVisible();
});

test('scrolling loads every page', async ({ phone, openBike }) => {
  await openBike(buildGarageWithEntries(times(100, getTimestampDaysAgo)));
  await phone.pressButton(/^History/);
  await phone.getText('Task 3').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.getText('Task 100')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
