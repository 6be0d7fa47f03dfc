import { describe, expect, it } from 'vitest';

import { seedCatalog } from '../../dev/seed/seedCatalog.js';
import { startTestServer } from '../support/testServer.js';

const { api, context, pool, url } = await startTestServer();
await seedCatalog(context);

const FOX_36 = 'fox-36-float-grip2-2021';
const LYRIK = 'rockshox-lyrik-d1-d2-debonair-plus-2023-150';
const MATTOC = 'manitou-mattoc-pro-2023-140';

async function listSettings(query) {
  const { body } = await api.get('/factory').query(query).expect(200);
  return body;
}

async function listChartIds(model) {
  const settings = await listSettings({ model });
  return [...new Set(settings.map(setting => setting.chartId))];
}

async function findChart(chartId) {
  const { body } = await api.get('/factory/charts').expect(200);
  return body.find(chart => chart.id === chartId);
}

it('returns the whole catalog without parameters', async () => {
  expect(await listSettings({})).toHaveLength(2004);
});

it('returns weights in kg, and null for what is not published', async () => {
  expect(await listSettings({ model: FOX_36, weight: 80 })).toMatchObject([
    {
      chartId: FOX_36,
      model: 'Fox 36 FLOAT GRIP2',
      weightFromKg: 77.11,
      weightToKg: 81.65,
      psi: 86,
      psiTo: null,
      rebound: 6,
      lsc: 10,
    },
  ]);
});

it("orders a chart's rows by weight, the open start first", async () => {
  const settings = await listSettings({ model: LYRIK });

  expect(settings.map(setting => setting.weightFromKg)).toEqual([
    null,
    54.43,
    63.5,
    72.57,
    81.65,
    90.72,
    99.79,
  ]);
});

it('returns a chart with its name, limits and spacers', async () => {
  expect(await findChart(FOX_36)).toMatchObject({
    name: 'Fox 36 FLOAT GRIP2',
    maxPsi: 120,
    maxRebound: null,
    compressionOrigin: 'closed',
    spacers: expect.arrayContaining([
      { travelMm: 160, stockCount: 1, maxCount: 6 },
    ]),
  });
});

describe('model', () => {
  it('matches only its chart when it is a chart id', async () => {
    expect(await listChartIds(FOX_36)).toEqual([FOX_36]);
  });

  it.each([
    ['Fox 36 160', FOX_36],
    ['Fox Float GRIP2', FOX_36],
    ['grip2  FOX36 160mm', FOX_36],
    ['Fox 36 160', 'fox-36-rhythm-grip-2019'],
    ['Fox 34 SL', 'fox-34-sl-float-grip-2026'],
    ['ohlins rxf 36', 'ohlins-rxf36-m-2-air-ttx18'],
    ['Lyrik DebonAir+ 150', LYRIK],
  ])('"%s" matches %s', async (model, chartId) => {
    expect(await listChartIds(model)).toContain(chartId);
  });

  it.each([
    ['Fox 36 180', FOX_36],
    ['Fox 34', 'fox-36-rhythm-grip-2019'],
    ['Fox 34', 'fox-34-sl-float-grip-2026'],
    ['Fox 36 GRIP2', 'fox-36-float-grip-x2-2025'],
    ['Fox 160', 'fox-float-x-2022'],
  ])('"%s" does not match %s', async (model, chartId) => {
    expect(await listChartIds(model)).not.toContain(chartId);
  });

  it.each([
    ['Fox Float X', 'fox-float-x-2022'],
    ['Deluxe', 'rockshox-deluxe'],
    ['Super Deluxe', 'rockshox-super-deluxe'],
  ])('"%s" matches no other model of its brand', async (model, chartId) => {
    expect(await listChartIds(model)).toEqual([chartId]);
  });

  it.each(['Fox Lyrik', 'Fox 34 Step-Cast', 'Fox 3', '%'])(
    '"%s" gives an empty list',
    async model => {
      expect(await listSettings({ model })).toEqual([]);
    },
  );
});

describe('weight', () => {
  it.each([
    ['on a shared edge takes the heavier band', FOX_36, 81.65, [89]],
    ['at the end of the last band takes that band', FOX_36, 113.4, [117]],
    ['below the chart has no row', FOX_36, 45, []],
    ['above the chart has no row', FOX_36, 120, []],
    ['between single weights takes the lighter row', MATTOC, 80, [56]],
    ['in an open start takes the first row', LYRIK, 30, [50]],
    ['in an open end takes the last row', LYRIK, 160, [100]],
  ])('%s', async (description, model, weight, expectedPressures) => {
    const settings = await listSettings({ model, weight });

    expect(settings.map(setting => setting.psi)).toEqual(expectedPressures);
  });

  it('is refused when it is not a number', async () => {
    await api.get('/factory').query({ weight: 'heavy' }).expect(400);
  });
});

describe.each(['/factory', '/factory/charts'])('GET %s', route => {
  it('is compressed', async () => {
    await api.get(route).expect('Content-Encoding', 'gzip');
  });

  it('answers a fetch that has the current ETag with 304', async () => {
    const { headers } = await api.get(route);

    const response = await fetch(`${url}${route}`, {
      headers: { 'If-None-Match': headers.etag },
    });

    expect(response.status).toBe(304);
  });

  it('answers an ETag from before a console edit with 200', async () => {
    const { headers } = await api.get(route);

    await pool.query(
      'UPDATE factory_charts SET source_count = source_count + 1 WHERE id = $1',
      [MATTOC],
    );

    await api.get(route).set('If-None-Match', headers.etag).expect(200);
  });
});

it('a console edit of a band arrives with no restart', async () => {
  await listSettings({ model: MATTOC });

  await pool.query(
    'UPDATE factory_settings SET rebound = 3 WHERE chart_id = $1',
    [MATTOC],
  );

  expect(await listSettings({ model: MATTOC, weight: 80 })).toMatchObject([
    { rebound: 3 },
  ]);
});

it('a console edit of spacers arrives with no restart', async () => {
  await findChart(LYRIK);

  await pool.query('INSERT INTO factory_spacers VALUES ($1, 155, 2, 3)', [
    LYRIK,
  ]);

  const { spacers } = await findChart(LYRIK);
  expect(spacers).toContainEqual({ travelMm: 155, stockCount: 2, maxCount: 3 });
});
