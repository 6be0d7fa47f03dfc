import { buildGarage } from '../../test/records';
import { expect, test } from '../support/fixtures';

const DELETION_NOTICE = /^Your garage is now erased from this phone too/;

async function requestDeletion(phone) {
  await phone.pressButton('Settings');
  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete forever');
}

test('a second phone with an unsynced edit cannot bring a deleted account back', async ({
  phone,
  secondPhone,
  openGarage,
}) => {
  const rider = await openGarage(buildGarage());
  await secondPhone.signIn(rider.login);
  await secondPhone.pressText('Trail 1');
  await secondPhone.setOffline(true);
  await secondPhone.pressButton(/^Copy setup/);
  await secondPhone.getText('Edit setup').waitFor();

  await requestDeletion(phone);
  await expect(phone.getButton('Sign in with Apple')).toBeVisible();

  await secondPhone.setOffline(false);
  await expect(secondPhone.getText(DELETION_NOTICE)).toBeVisible();
  await secondPhone.signIn(rider.login);
  await secondPhone.fillField('Your weight', '80');
  const pushResponse = secondPhone.page.waitForResponse('**/api/sync');
  await secondPhone.pressButton('Continue');
  const { results } = await (await pushResponse).json();
  expect(results).toMatchObject([{ type: 'profile', status: 'applied' }]);

  await phone.signIn(rider.login);
  await expect(phone.getButton('Add your first bike')).toBeVisible();
  await expect(secondPhone.getButton('Add your first bike')).toBeVisible();
});

test('a phone that goes offline during the deletion learns of it on reconnect', async ({
  phone,
  openGarage,
}) => {
  await openGarage(buildGarage());
  await phone.page.route('**/api/account', async route => {
    await route.fetch();
    await phone.setOffline(true);
    await route.abort();
  });
  await requestDeletion(phone);
  await expect(phone.page.getByRole('status')).toHaveText('Needs connection');

  await phone.setOffline(false);

  await expect(phone.getText(DELETION_NOTICE)).toBeVisible();
});
