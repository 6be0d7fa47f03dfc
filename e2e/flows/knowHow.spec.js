import { expect, test } from '../support/fixtures';

test('a guest searches and reads the guides after a restart offline', async ({
  phone,
}) => {
  await phone.page.goto('/');
  await phone.pressButton('Browse guides');
  await phone.pressText('Set your sag step by step');

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.pressButton('Browse guides');
  await phone.fillField('Search guides and terms', 'fork harsh');
  await phone.getText(/^\d+ results$/).waitFor();
  await phone.pressText('…my fork feels harsh');
  await phone.pressControl('link', 'lower leg service');

  await expect(phone.getText(/^Let all the air out/)).toBeVisible();
});
