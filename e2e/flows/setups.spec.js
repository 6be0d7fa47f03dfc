import { buildGarage } from '../../test/records';
import { buildGarageWithSetups } from '../../test/setupRecords';
import { expect, test } from '../support/fixtures';

test(
  'editing a copy leaves the original setup intact',
  { tag: '@acceptance' },
  async ({ phone, openBike }) => {
    const garage = buildGarage();
    const rider = await openBike(garage);

    await phone.pressText('Copy setup');
    await phone.fillField('Air pressure', '90');
    await phone.pressButton(/^Save \d change/);

    await expect(phone.getButton('Fork air, 86 psi')).toBeVisible();
    await phone.pressText('Setups');
    await phone.pressText('Home trails (copy)');
    await expect(phone.getButton('Fork air, 90 psi')).toBeVisible();
    await expect
      .poll(() => rider.listRecords('setup'))
      .toEqual([
        garage.setup[0],
        expect.objectContaining({
          name: 'Home trails (copy)',
          source: 'copied',
          forkPsi: 90,
        }),
      ]);
  },
);

test('deleting the active wet copy returns the bike to its dry setup', async ({
  phone,
  openBike,
}) => {
  const garage = buildGarageWithSetups({ isWet: true });
  const rider = await openBike(garage);

  await phone.pressText('Setups');
  await phone.pressText('Home trails (wet)');
  await phone.pressButton('Delete setup');
  await phone.pressButton('Delete and switch');
  await expect(phone.getText('Setup deleted')).toBeVisible();
  await phone.pressButton('Back');

  await expect(phone.getControl('radio', 'Dry')).toBeChecked();
  await expect.poll(() => rider.listRecords('setup')).toHaveLength(2);
  expect(await rider.listRecords('bike')).toMatchObject([
    { activeSetupId: garage.setup[0].id },
  ]);
});
