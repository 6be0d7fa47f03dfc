import { beforeAll, describe, expect, it } from 'vitest';

import { startDevelopmentServer } from '../../dev/startDevelopmentServer.js';
import { listArticleIds } from '../../src/repositories/articles.js';
import { findCatalog } from '../../src/repositories/catalog.js';
import { createTestDatabase } from '../support/testDatabase.js';

const SEEDED_TABLES = [
  'articles',
  'factory_charts',
  'factory_settings',
  'factory_spacers',
  'listings',
  'records',
  'users',
];

const { connection, pool } = await createTestDatabase();

async function startAndStopServer() {
  const server = await startDevelopmentServer(connection, { PORT: '0' });
  await server.stop();
}

async function listSeededRows() {
  const queries = SEEDED_TABLES.map(
    name => `SELECT ${name}::text FROM ${name}`,
  );
  const { rows } = await pool.query(
    `${queries.join(' UNION ALL ')} ORDER BY 1`,
  );
  return rows;
}

async function listRecords(type, subjectPattern = '%') {
  const { rows } = await pool.query(
    `SELECT data FROM records JOIN users ON users.id = user_id
     WHERE type = $1 AND subject LIKE $2`,
    [type, subjectPattern],
  );
  return rows.map(row => row.data);
}

beforeAll(startAndStopServer);

describe('the first start', () => {
  it('imports the shipped catalog', async () => {
    const { charts, settings, spacers } = await findCatalog(pool);

    expect([charts.length, settings.length, spacers.length]).toEqual([
      207, 2004, 352,
    ]);
  });

  it('imports the shipped articles', async () => {
    expect(await listArticleIds(pool)).toContain('set-your-sag');
  });

  it.each([
    'profile',
    'bike',
    'setup',
    'ride',
    'maintenanceTask',
    'historyEntry',
  ])('gives the demo rider a %s', async type => {
    expect(await listRecords(type, 'dev:demo')).not.toEqual([]);
  });

  it('shares a dozen bikes', async () => {
    const { rowCount } = await pool.query(
      'SELECT FROM listings WHERE is_visible',
    );

    expect(rowCount).toBe(12);
  });

  it('links bikes only to charts that exist', async () => {
    const { charts } = await findCatalog(pool);
    const bikes = await listRecords('bike');

    const linkedIds = bikes
      .flatMap(bike => [bike.forkChartId, bike.shockChartId])
      .filter(Boolean);

    expect(charts.map(chart => chart.id)).toEqual(
      expect.arrayContaining(linkedIds),
    );
  });

  it('links tasks only to manuals that exist', async () => {
    const tasks = await listRecords('maintenanceTask');

    expect(await listArticleIds(pool)).toEqual(
      expect.arrayContaining(tasks.map(task => task.manualArticleId)),
    );
  });
});

describe('a second start', () => {
  it('changes no row', async () => {
    const expectedRows = await listSeededRows();

    await startAndStopServer();

    expect(await listSeededRows()).toEqual(expectedRows);
  });

  it("keeps an editor's changes", async () => {
    await pool.query("UPDATE articles SET title = 'Edited'");
    await pool.query("UPDATE factory_charts SET brand = 'Edited'");
    const expectedRows = await listSeededRows();

    await startAndStopServer();

    expect(await listSeededRows()).toEqual(expectedRows);
  });
});
