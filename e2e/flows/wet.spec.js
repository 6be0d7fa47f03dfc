import { buildGarage } from '../../test/records';
import { expect, test } from '../support/fixtures';

test(
  'the Wet toggle shows 20.5 psi and leaves the saved setup unchanged',
  { tag: '@acceptance' },
  async ({ phone, openBike }) => {
    const garage = buildGarage({
      setup: { frontTirePsi: 20, rearTirePsi: 22 },
    });
    const rider = await openBike(garage);

    await phone.pressControl('radio', 'Wet');
    await expect(phone.getButton('Rear tire, 20.5 psi, was 22')).toBeVisible();

    await phone.restartApp();
    await phone.pressText('Trail 1');
    await expect(phone.getButton('Rear tire, 22 psi')).toBeVisible();
    expect(await rider.listRecords('setup')).toEqual(garage.setup);
    expect(await rider.listRecords('historyEntry')).toEqual([]);
  },
);

test('a tap on a previewed value does not reach the dry value behind it', async ({
  phone,
  openBike,
}) => {
  await openBike(buildGarage());
  await phone.pressControl('radio', 'Wet');

  await phone.getButton(/^Rear tire, 22.5 psi/).click({ force: true });

  // An open sheet would block these.
  await phone.pressControl('radio', 'Dry');
  await expect(phone.getButton('Rear tire, 24 psi')).toBeVisible();
});

test('a rider goes from dry to wet and back with the network off', async ({
  phone,
  openGarage,
}) => {
  const garage = buildGarage();
  const [drySetup] = garage.setup;
  const rider = await openGarage(garage);
  await phone.setOffline(true);

  await phone.pressText('Trail 1');
  await phone.pressControl('radio', 'Wet');
  await phone.pressButton('Show the 6 changes');
  await phone.pressControl('checkbox', /Front tire/);
  await phone.pressButton('Save as wet copy');
  await expect(phone.getButton('Front tire, 20.5 psi')).toBeVisible();

  await phone.restartApp();
  await phone.pressText('Trail 1');
  await expect(phone.getText('Offline – changes will sync')).toBeVisible();
  await expect(phone.getControl('radio', 'Wet')).toBeChecked();
  await phone.pressControl('radio', 'Dry');
  await phone.pressButton('Show the 6 changes');
  await phone.pressButton('Switch to Home trails');
  await expect(phone.getButton('Front tire, 22 psi')).toBeVisible();
  await expect(phone.getText('Back to dry')).toBeHidden();

  await phone.setOffline(false);
  await expect.poll(() => rider.listRecords('historyEntry')).toHaveLength(2);
  expect(await rider.listRecords('setup')).toEqual([
    drySetup,
    expect.objectContaining({ baseSetupId: drySetup.id, frontTirePsi: 20.5 }),
  ]);
  expect(await rider.listRecords('bike')).toMatchObject([
    { activeSetupId: drySetup.id },
  ]);
});
