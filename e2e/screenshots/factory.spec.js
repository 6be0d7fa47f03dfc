import { buildGarage, COIL_SHOCK, HARDTAIL } from '../../test/records';
import { test as screenshotTest } from '../support/screenshotFixtures';

const test = screenshotTest.extend({
  openFactorySettings: async ({ phone, openBike }, use) => {
    await use(async overrides => {
      await openBike(buildGarage(overrides));
      await phone.pressButton(/^(Get f|F)actory settings$/);
    });
  },
});

test('single values and a start rule', async ({
  phone,
  openFactorySettings,
  captureScreen,
}) => {
  await openFactorySettings({
    setup: { forkPsi: 80, forkRebound: 8, forkLsc: 12 },
  });
  await captureScreen('factory-fork');
  await phone.pressText('Full table');
  await phone.getText('From Fox').evaluate(label => label.scrollIntoView());
  await captureScreen('factory-table');
  await phone.pressControl('radio', 'Shock');
  await captureScreen('factory-start-rule');
});

test('an open end on an e-MTB, and no known maximum', async ({
  phone,
  openFactorySettings,
  captureScreen,
}) => {
  await openFactorySettings({
    profile: { riderWeightKg: 100, weightUnit: 'lb', lengthUnit: 'in' },
    bike: {
      type: 'emtb',
      forkChartId: 'rockshox-boxxer-d1-d2-debonair-plus-or-linear-xl-2025-190',
      forkTravelMm: 200,
      shockChartId: 'rockshox-super-deluxe',
    },
    setup: null,
  });
  await captureScreen('factory-open-end');
  await phone.pressControl('radio', 'Shock');
  await phone.getText('Not your shock?').scrollIntoViewIfNeeded();
  await captureScreen('factory-no-maximum');
  await phone.pressButton('Add the shock’s maximum');
  await captureScreen('factory-maximum-sheet');
});

test('single weights and a second chamber, in bar', async ({
  phone,
  openFactorySettings,
  captureScreen,
}) => {
  await openFactorySettings({
    profile: { pressureUnit: 'bar' },
    bike: {
      forkChartId: 'manitou-mattoc-pro-2023-140',
      forkTravelMm: 140,
      shockChartId: 'fox-float-x2-2021',
    },
    setup: { shockCompressionOrigin: 'open' },
  });
  await captureScreen('factory-second-chamber');
  await phone.pressControl('radio', 'Shock');
  await captureScreen('factory-single-weights');
  await phone.getText('Maximum pressure').scrollIntoViewIfNeeded();
  await captureScreen('factory-origin-change');
});

test('off the chart, with a coil shock', async ({
  phone,
  openFactorySettings,
  captureScreen,
}) => {
  await openFactorySettings({ ...COIL_SHOCK, profile: { riderWeightKg: 120 } });
  await captureScreen('factory-off-chart');
  await phone.pressControl('radio', 'Shock');
  await captureScreen('factory-coil');
});

test('free text', async ({ phone, openFactorySettings, captureScreen }) => {
  await openFactorySettings({
    bike: {
      forkModel: 'Rock Shox Lyric Ultimate 2024',
      forkChartId: null,
      shockModel: '',
      shockChartId: null,
    },
  });
  await captureScreen('factory-candidates');
  await phone.pressControl('radio', 'Shock');
  await captureScreen('factory-unnamed');
});

test('a hardtail with no data', async ({
  openFactorySettings,
  captureScreen,
}) => {
  await openFactorySettings({
    bike: { ...HARDTAIL.bike, forkModel: 'MRP Ribbon', forkChartId: null },
    setup: null,
  });
  await captureScreen('factory-no-data');
});

test('no catalog yet', async ({
  phone,
  openFactorySettings,
  captureScreen,
}) => {
  const pendingRoutes = [];
  await phone.page.route('**/api/factory', route => pendingRoutes.push(route));
  await openFactorySettings();
  await captureScreen('factory-loading');
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await phone.getText('Needs connection').waitFor();
  await captureScreen('factory-needs-connection');
});

test('a changed suggestion', async ({ phone, openBike, captureScreen }) => {
  await openBike(
    buildGarage({
      bike: { forkChartId: 'rockshox-lyrik-d1-d2-debonair-plus-2023-150' },
    }),
  );
  await phone.pressButton('Edit bike');
  await phone.pressControl('radio', 'E-MTB');
  await phone.pressButton('Save bike');
  await phone.getButton('Review').scrollIntoViewIfNeeded();
  await captureScreen('factory-change-notice');
});
