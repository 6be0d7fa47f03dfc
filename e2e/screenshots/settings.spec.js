import { buildGarage } from '../../test/records';
import { test } from '../support/screenshotFixtures';

/** Puts the rider's weight out of range in each push, so that the server rejects the profile. */
function invalidatePushedProfile(page) {
  return page.route('**/api/sync', route => {
    const body = route.request().postDataJSON();
    body.changes[0].record.riderWeightKg = 999;
    return route.continue({ postData: body });
  });
}

test('settings and its pages', async ({ phone, openGarage, captureScreen }) => {
  await openGarage(buildGarage());
  await phone.pressButton('Settings');
  await captureScreen('settings');
  await phone.getText(/^Version/).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');
  for (const title of ['Privacy', 'Terms']) {
    await phone.pressButton(title);
    await captureScreen(`settings-${title.toLowerCase()}`);
    await phone.pressButton('Back');
  }
  await phone.pressButton('Sign out');
  await captureScreen('settings-sign-out');
  await phone.pressButton('Stay signed in');
  await phone.pressButton('Open-source licenses');
  await captureScreen('settings-licenses');
  await phone.pressText('@gorhom/bottom-sheet');
  await captureScreen('settings-license');
});

test('unsynced changes and account deletion', async ({
  phone,
  openGarage,
  captureScreen,
}) => {
  await openGarage(
    buildGarage({
      profile: {
        displayName: 'Demo rider with a very long display name',
        style: 'downhill',
        weightUnit: 'lb',
        pressureUnit: 'bar',
        suspensionPressureUnit: 'psi',
      },
    }),
  );
  await invalidatePushedProfile(phone.page);
  await phone.setPreviewState('areNotificationsDenied', true);
  await phone.pressButton('Settings');
  await phone.pressControl('switch', 'AI suggestions');
  await phone.getButton('Retry').waitFor();
  await phone.setOffline(true);
  await captureScreen('settings-rejected');
  await phone.pressButton('Discard');
  await captureScreen('settings-discard');
  await phone.pressButton('Cancel');
  await phone.pressButton('Sign out');
  await captureScreen('settings-sign-out-unsynced');
  await phone.pressButton('Stay signed in');
  await phone.pressButton('Delete account');
  await captureScreen('settings-delete-offline');
  await phone.setOffline(false);
  await phone.pressButton('Delete my account');
  await captureScreen('settings-delete-confirm');
});
