import { beforeEach, expect, it } from 'vitest';

import { startTestServer } from '../support/testServer.js';

const { api, pool, url } = await startTestServer();

async function insertArticle({
  id = 'sag',
  kind = 'glossary',
  title = 'Sag',
  body = 'Measure it.',
  sortOrder = 0,
} = {}) {
  await pool.query(
    `INSERT INTO articles (id, kind, title, summary, body, sort_order)
     VALUES ($1, $2, $3, 'How far it sinks.', $4, $5)`,
    [id, kind, title, body, sortOrder],
  );
}

async function fetchArticleIds(query = {}) {
  const { body } = await api.get('/articles').query(query).expect(200);
  return body.map(article => article.id);
}

beforeEach(async () => {
  await pool.query('DELETE FROM articles');
});

it('returns complete articles without a session', async () => {
  await insertArticle();

  const { body } = await api.get('/articles');

  expect(body).toEqual([
    {
      id: 'sag',
      kind: 'glossary',
      title: 'Sag',
      summary: 'How far it sinks.',
      body: 'Measure it.',
      relatedParams: [],
      illustration: null,
      tools: [],
      durationMinutes: null,
      sortOrder: 0,
    },
  ]);
});

it('returns only the requested kind', async () => {
  await insertArticle({ id: 'sag', kind: 'glossary' });
  await insertArticle({ id: 'set-your-sag', kind: 'tip' });

  expect(await fetchArticleIds({ kind: 'tip' })).toEqual(['set-your-sag']);
});

it('rejects an unknown kind', async () => {
  const { status } = await api.get('/articles').query({ kind: 'recipe' });

  expect(status).toBe(400);
});

it('orders by kind, then sortOrder, then title ignoring case', async () => {
  await insertArticle({ id: 'a', kind: 'tip', title: 'Air', sortOrder: 2 });
  await insertArticle({ id: 'b', kind: 'tip', title: 'Wet', sortOrder: 1 });
  await insertArticle({ id: 'c', title: 'Sag', sortOrder: 3 });
  await insertArticle({ id: 'd', title: 'e-MTB', sortOrder: 3 });

  expect(await fetchArticleIds()).toEqual(['d', 'c', 'b', 'a']);
});

it('answers 304 to a current ETag', async () => {
  await insertArticle();
  const { headers } = await api.get('/articles');

  const { status } = await api
    .get('/articles')
    .set('If-None-Match', headers.etag);

  expect(status).toBe(304);
});

it('answers 304 to fetch, which adds "Cache-Control: no-cache"', async () => {
  const { headers } = await api.get('/articles');

  const { status } = await fetch(`${url}/articles`, {
    headers: { 'If-None-Match': headers.etag },
  });

  expect(status).toBe(304);
});

it('returns a database edit to a client with the earlier ETag', async () => {
  await insertArticle();
  const { headers } = await api.get('/articles');
  await pool.query("UPDATE articles SET body = 'Measure twice.'");

  const { body } = await api
    .get('/articles')
    .set('If-None-Match', headers.etag);

  expect(body).toMatchObject([{ body: 'Measure twice.' }]);
});

it('compresses the response for a client that accepts gzip', async () => {
  await insertArticle({ body: 'Measure it. '.repeat(200) });

  const { headers } = await api.get('/articles').set('Accept-Encoding', 'gzip');

  expect(headers['content-encoding']).toBe('gzip');
});

it.each([
  ['kind', "'recipe'"],
  ['title', "' '"],
  ['illustration', "'photo'"],
  ['related_params', "'{forkPsi,NULL}'"],
  ['duration_minutes', '0'],
])('refuses a database edit that sets %s to %s', async (column, literal) => {
  await insertArticle();

  await expect(
    pool.query(`UPDATE articles SET ${column} = ${literal}`),
  ).rejects.toMatchObject({ constraint: `articles_${column}_check` });
});
