import { screen } from '@testing-library/react-native';
import compact from 'lodash/compact';

import { loadFactoryChart } from '../../../test/catalog';
import { createInMemoryServer } from '../../../test/inMemoryServer';
import { createErrorResponse } from '../../../test/inMemoryServer/errorResponse';
import { buildGarage, COIL_SHOCK, HARDTAIL } from '../../../test/records';
import {
  fillField,
  pressButton,
  pressControl,
  renderBikeDetail,
} from '../../../test/renderApp';
import { waitForRecords } from '../../../test/waitForRecords';

const FOX_36 = loadFactoryChart('fox-36-float-grip2-2021');
const LYRIK_ID = 'rockshox-lyrik-d1-d2-debonair-plus-2023-150';

async function openFactorySettings(overrides, serverOverrides) {
  const garage = buildGarage(overrides);
  const [{ forkChartId, shockChartId }] = garage.bike;
  const server = Object.assign(createInMemoryServer(), {
    factoryCharts: compact([forkChartId ?? FOX_36.id, shockChartId]).map(
      loadFactoryChart,
    ),
    ...serverOverrides,
  });
  const app = await renderBikeDetail(garage, { server });
  await pressButton(/^(Get f|F)actory settings$/);
  return app;
}

it.each([
  ['the weight and the maximum', {}, 'for 80 kg with gear · max 120 psi'],
  [
    'the units of the rider',
    { profile: { weightUnit: 'lb', pressureUnit: 'bar' } },
    'for 176.4 lb with gear · max 8.3 bar',
  ],
  [
    'the e-bike offset',
    { bike: { type: 'emtb', forkChartId: LYRIK_ID } },
    'Includes the extra 10 psi that RockShox asks for on an e-MTB.',
  ],
  [
    'an open end',
    { profile: { riderWeightKg: 40 }, bike: { forkChartId: LYRIK_ID } },
    'psi or less',
  ],
  [
    'unpublished clicks',
    { bike: { forkChartId: LYRIK_ID } },
    'Not published: rebound, compression',
  ],
  [
    'a pressure held at a limit',
    { bike: { forkMaxPsi: 80 } },
    'Held at the limit of 80 psi.',
  ],
  [
    'the covered weights off the chart',
    { profile: { riderWeightKg: 120 } },
    /^It covers 54.4–113.4 kg, and you’re 125 kg/,
  ],
  [
    'a model with no chart',
    { bike: { forkModel: 'MRP Ribbon', forkChartId: null } },
    'No factory data for this model',
  ],
])('states %s', async (_description, overrides, expectedText) => {
  await openFactorySettings(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('names a start rule in the units of the rider', async () => {
  await openFactorySettings();

  await pressControl('radio', 'Shock');

  expect(
    await screen.findByText(/starting rule of 2.2 psi per kg/),
  ).toBeOnTheScreen();
});

it('treats a chart without rows as no data', async () => {
  await openFactorySettings(
    {},
    { factoryCharts: [{ ...FOX_36, settings: [] }] },
  );

  expect(
    await screen.findByText('No factory data for this model'),
  ).toBeOnTheScreen();
});

it('has no shock on a hardtail', async () => {
  await openFactorySettings(HARDTAIL);
  await screen.findByText('Suggestion');

  expect(screen.queryByRole('radio', { name: 'Shock' })).not.toBeOnTheScreen();
});

it('applies the checked values of both positions, with calculated tires', async () => {
  const { account } = await openFactorySettings({ setup: null });

  await pressControl('checkbox', /^Fork rebound/);
  await pressControl('radio', 'Shock');
  await pressButton('Use as new setup');

  await waitForRecords(account, 'setup', [
    {
      source: 'factory',
      forkPsi: 86,
      forkRebound: null,
      shockPsi: 165,
      shockRebound: 7,
      frontTirePsi: 22,
      rearTirePsi: 24,
    },
  ]);
});

it('applies the fork alone when the shock is a coil', async () => {
  const { account } = await openFactorySettings({
    bike: COIL_SHOCK.bike,
    setup: null,
  });

  await pressButton('Use as new setup');

  await waitForRecords(account, 'setup', [{ forkPsi: 86, shockPsi: null }]);
});

it('links a confirmed candidate without starting a new setup', async () => {
  const { account } = await openFactorySettings({
    bike: { forkModel: 'fox36 factory', forkChartId: null },
  });
  const [{ activeSetupId }] = account.listRecords('bike');

  await pressButton(/^Fox 36 FLOAT GRIP2/);

  await waitForRecords(account, 'bike', [
    { forkChartId: FOX_36.id, activeSetupId },
  ]);
});

it('returns from the catalog with the suggestion', async () => {
  await openFactorySettings({ bike: { forkModel: '', forkChartId: null } });

  await pressButton('Pick from the catalog');
  await fillField('Search forks', '36');
  await pressButton(/^Fox 36/);
  await pressButton('2023');

  expect(
    await screen.findByText('for 80 kg with gear · max 120 psi'),
  ).toBeOnTheScreen();
});

it('asks for an unknown maximum and saves it on the bike', async () => {
  const { account } = await openFactorySettings({
    bike: { forkChartId: 'fox-36-rhythm-grip-2021' },
  });

  await pressButton('Add the fork’s maximum');
  await fillField('Maximum pressure', '120');
  await pressButton('Save');

  await waitForRecords(account, 'bike', [{ forkMaxPsi: 120 }]);
});

it('opens the manual', async () => {
  const { services } = await openFactorySettings();

  await pressControl('link', /^Open the Fox manual/);

  expect(services.links.openUrl).toHaveBeenCalledWith(FOX_36.sourceUrl);
});

it('loads the catalog on retry after a failed first fetch', async () => {
  const { server } = await openFactorySettings(
    {},
    {
      interceptRequest: ({ route }) =>
        route === 'GET /factory'
          ? createErrorResponse(503, 'UNAVAILABLE')
          : undefined,
    },
  );
  await screen.findByText('Needs connection');
  server.interceptRequest = () => undefined;

  await pressButton('Try again');

  expect(await screen.findByText('Suggestion')).toBeOnTheScreen();
});
