import { buildGarage, COIL_SHOCK, HARDTAIL } from '../../test/records';
import { test } from '../support/screenshotFixtures';

/** Return ends the edit, which keeps the text selection out of the picture. */
async function enterNumber(phone, label, text) {
  await phone.fillField(label, text);
  await phone.page.keyboard.press('Enter');
}

test('the four steps and the summary', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(buildGarage({ bike: { shockStrokeMm: null }, setup: null }));
  await phone.pressButton(/^Setup guide/);
  await captureScreen('guide-air');
  await phone.pressButton('Next: fork sag');
  await captureScreen('guide-sag-empty');
  await enterNumber(phone, 'Fork sag', '40');
  await captureScreen('guide-sag-deep');
  await enterNumber(phone, 'Fork sag', '28');
  await captureScreen('guide-sag');
  await phone.pressButton('Next: shock sag');
  await captureScreen('guide-stroke');
  await enterNumber(phone, 'Shock stroke', '55');
  await enterNumber(phone, 'Shock sag', '15');
  await captureScreen('guide-sag-shock');
  await phone.pressButton('Next: rebound');
  await captureScreen('guide-rebound');
  await phone.getText('How to set your rebound').scrollIntoViewIfNeeded();
  await captureScreen('guide-curb-test');
  await phone.pressButton('Next: tires');
  await captureScreen('guide-tires');
  await phone.pressButton('Use these pressures');
  await captureScreen('guide-summary');
});

test('an unlisted hardtail offline', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(
    buildGarage({
      profile: { hasAiConsent: true },
      bike: { ...HARDTAIL.bike, forkChartId: null },
      setup: null,
    }),
  );
  await phone.setOffline(true);
  await phone.pressButton(/^Setup guide/);
  await phone.pressButton(/^Ask AI/);
  await phone.pressButton('Next: fork sag');
  await captureScreen('guide-air-offline');
  await phone.fillField('Fork air', '120');
  await phone.pressButton('Next: fork sag');
  await enterNumber(phone, 'Fork sag', '35');
  await phone.getButton('Add the fork’s maximum').scrollIntoViewIfNeeded();
  await captureScreen('guide-sag-limit');
  await phone.pressButton('Add the fork’s maximum');
  await captureScreen('guide-maximum');
  await phone.fillField('Maximum pressure', '163');
  await phone.pressButton('Save');
  await phone.pressButton('Move on anyway');
  await enterNumber(phone, 'Clicks on the fork’s dial', '18');
  await captureScreen('guide-rebound-counted');
});

test('an AI start in bar, off the chart', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(
    buildGarage({
      profile: {
        hasAiConsent: true,
        riderWeightKg: 120,
        style: 'enduro',
        pressureUnit: 'bar',
        lengthUnit: 'in',
      },
    }),
  );
  await phone.pressButton('Setup guide');
  await phone.pressButton(/^Ask AI/);
  await phone.getControl('radio', /^AI/).last().scrollIntoViewIfNeeded();
  await captureScreen('guide-air-ai');
  await phone.pressButton('Next: fork sag');
  await enterNumber(phone, 'Fork sag', '1.05');
  await captureScreen('guide-sag-maker-range');
});

test('coil springs', async ({ phone, openBike, captureScreen }) => {
  await openBike(
    buildGarage({
      bike: { ...COIL_SHOCK.bike, forkSpringType: 'coil', forkChartId: null },
      setup: COIL_SHOCK.setup,
    }),
  );
  await phone.pressButton('Setup guide');
  await captureScreen('guide-coil');
  await phone.pressButton('Next: fork sag');
  await phone.pressButton('Skip fork sag');
  await enterNumber(phone, 'Shock sag', '19');
  await captureScreen('guide-sag-coil');
});
