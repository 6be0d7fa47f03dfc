import { buildGarage, COIL_SHOCK, HARDTAIL } from '../../test/records';
import { buildGarageWithSetups } from '../../test/setupRecords';
import { LONG_BIKE_NAME, LONG_SETUP_NAME } from '../support/longNames';
import { addPhotos } from '../support/photos';
import { test } from '../support/screenshotFixtures';

test('from dry to wet and back', async ({ phone, openBike, captureScreen }) => {
  await openBike(buildGarage());
  await captureScreen('bike-detail');
  await phone.getText('Share').scrollIntoViewIfNeeded();
  await phone.pressText('History');
  await phone.pressButton('Back');
  await captureScreen('bike-detail-scrolled');
  await phone.getText('Active setup').scrollIntoViewIfNeeded();
  await phone.pressControl('radio', 'Wet');
  await captureScreen('bike-detail-wet');
  await phone.pressButton('Show the 6 changes');
  await phone.pressControl('checkbox', /Front tire/);
  await phone.pressControl('checkbox', /Rear tire/);
  await captureScreen('wet-checklist');
  await phone.pressButton('Close');
  await captureScreen('wet-checklist-unsaved');
  await phone.setOffline(true);
  await phone.pressButton('Save as wet copy');
  await captureScreen('wet-copy-offline');
  await phone.pressControl('radio', 'Dry');
  await captureScreen('dry-preview');
  await phone.pressButton('Show the 6 changes');
  await captureScreen('dry-checklist');
});

test('a hardtail at its limits, with long names', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(
    buildGarage({
      bike: { ...HARDTAIL.bike, name: LONG_BIKE_NAME },
      setup: {
        ...HARDTAIL.setup,
        name: LONG_SETUP_NAME,
        forkLsc: 16,
        frontTirePsi: 15,
        rearTirePsi: 16,
      },
    }),
  );
  await phone.pressControl('radio', 'Wet');
  await captureScreen('wet-hardtail-limits');
  await phone.pressButton('Show the 2 changes');
  await captureScreen('wet-checklist-limits');
});

test('a coil e-MTB in bar, with missing values', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(
    buildGarage({
      profile: { pressureUnit: 'bar' },
      bike: { ...COIL_SHOCK.bike, type: 'emtb' },
      setup: {
        ...COIL_SHOCK.setup,
        forkCompressionOrigin: 'middle',
        forkLsc: 0,
        forkHsc: -1,
        shockSagMm: null,
        shockLsc: null,
      },
    }),
  );
  await captureScreen('bike-detail-coil-bar');
  await phone.pressControl('radio', 'Wet');
  await captureScreen('wet-coil-bar');
  await phone.pressButton('Show the 5 changes');
  await captureScreen('wet-checklist-bar');
});

test('rain over a photo', async ({ phone, openBike, captureScreen }) => {
  await openBike(buildGarage());
  await phone.pressText('Photos');
  await addPhotos(phone, 1);
  await phone.getText('Cover').waitFor();
  await phone.restartApp();
  await phone.pressText('Trail 1');
  await captureScreen('bike-detail-photo-dry');
  await phone.pressControl('radio', 'Wet');
  await captureScreen('bike-detail-photo-wet');
});

test('a wet copy with tweaks', async ({ phone, openBike, captureScreen }) => {
  await openBike(
    buildGarageWithSetups({ wetCopy: { shockPsi: 180, forkHsc: 6 } }),
  );
  await phone.pressControl('radio', 'Wet');
  await captureScreen('wet-copy-tweaked');
});

test('an outdated wet copy', async ({ phone, openBike, captureScreen }) => {
  await openBike(
    buildGarageWithSetups({
      isWet: true,
      setup: { rearTirePsi: 26 },
      wetCopy: { baseValues: { rearTirePsi: 24 } },
    }),
  );
  await captureScreen('wet-copy-outdated');
  await phone.pressButton('Show the change');
  await captureScreen('wet-checklist-update');
});

test('a wet setup without a base', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(
    buildGarageWithSetups({ isWet: true, wetCopy: { baseSetupId: null } }),
  );
  await phone.pressControl('radio', 'Dry');
  await captureScreen('dry-preview-no-base');
});

test('a change that the server rejects', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(buildGarage());
  await phone.page.route('**/api/sync', route => {
    const { changes } = route.request().postDataJSON();
    changes.find(({ type }) => type === 'setup').record.frontTirePsi = 1;
    return route.continue({ postData: { changes } });
  });
  await phone.pressControl('radio', 'Wet');
  await phone.pressButton('Show the 6 changes');
  await phone.pressButton('Save as wet copy');
  await phone.getText('Saved on this phone only').waitFor();
  await captureScreen('bike-detail-rejected');
});

test('a bike without a setup', async ({ openBike, captureScreen }) => {
  await openBike(buildGarage({ setup: null }));
  await captureScreen('bike-detail-no-setup');
});

test('a bike without an active setup', async ({ openBike, captureScreen }) => {
  await openBike(buildGarage({ bike: { activeSetupId: null } }));
  await captureScreen('bike-detail-no-active-setup');
});
