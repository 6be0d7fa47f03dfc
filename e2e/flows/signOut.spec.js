import { buildGarage } from '../../test/records';
import { expect, test } from '../support/fixtures';

test('a sign-out while offline is revoked after a restart', async ({
  phone,
  openGarage,
  request,
}) => {
  await openGarage(buildGarage());
  const token = await phone.getPreviewState('token');
  const headers = { Authorization: `Bearer ${token}` };
  const getSyncStatus = async () =>
    (await request.get('/api/sync', { headers })).status();
  await phone.setOffline(true);
  await phone.pressButton('Settings');
  await phone.pressButton('Sign out');
  await phone.pressButton('Sign out of this phone');
  await expect.poll(() => phone.getPreviewState('token')).toBeNull();
  await phone.restartApp();
  await phone.getButton('Sign in with Apple').waitFor();
  expect(await getSyncStatus()).toBe(200);

  await phone.setOffline(false);

  await expect.poll(getSyncStatus).toBe(401);
});
