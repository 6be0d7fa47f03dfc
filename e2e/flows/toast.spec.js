import { buildMaintainedGarage } from '../../test/maintenanceRecords';
import { buildGarage } from '../../test/records';
import { expect, test } from '../support/fixtures';

async function expectToastAbove(phone, locator) {
  // This also waits for a sheet to stop moving.
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const toastBox = await phone.page.getByRole('status').boundingBox();
  expect(toastBox.y).toBeGreaterThanOrEqual(0);
  expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(box.y);
}

/** Marks a task done and reopens its sheet while the Undo toast is showing. */
async function openSheetUnderToast(phone, openBike) {
  await openBike(buildMaintainedGarage({ tasks: [{}] }));
  const sheet = phone.getControl('dialog', 'Fork lower legs');
  await phone.pressText('Maintenance');
  await phone.pressButton('Mark done');
  await sheet.getByRole('button', { name: 'Mark done', exact: true }).click();
  await sheet.waitFor({ state: 'hidden' });
  await phone.pressButton('Mark done');
  return sheet;
}

test('a toast stays above an open sheet', async ({ phone, openBike }) => {
  const sheet = await openSheetUnderToast(phone, openBike);

  await expectToastAbove(phone, sheet);
});

test('a toast stays on screen and above the main button of a full-height sheet', async ({
  phone,
  openBike,
}) => {
  await phone.page.setViewportSize({ width: 320, height: 480 });

  const sheet = await openSheetUnderToast(phone, openBike);

  await expectToastAbove(phone, sheet.getByText('Mark done', { exact: true }));
});

test('a toast stays above a footer with two buttons', async ({
  phone,
  openBike,
}) => {
  await openBike(buildGarage({ profile: { hasAcceptedCommunityRules: true } }));
  await phone.pressText('Share');
  await phone.pressButton('Share in Explore');
  await phone.getText('Trail 1 is now in Explore').waitFor();

  await phone.fillField('Display name', 'Demo rider M');

  await expectToastAbove(phone, phone.getButton('Save name'));
});
