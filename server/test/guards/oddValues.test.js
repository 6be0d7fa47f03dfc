import { beforeEach, expect, it } from 'vitest';

import {
  buildBikeChange,
  buildEdit,
  buildSetupChange,
} from '../support/changes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let rider;
let bike;

beforeEach(async () => {
  rider = await server.signIn();
  bike = buildBikeChange();
});

function postSyncText(bodyText) {
  return rider.api.post('/sync').type('json').send(bodyText);
}

// The values are JSON text, since JSON.stringify cannot produce all of them.
it.each([
  ['a NUL character', 'notes', '"a\\u0000b"'],
  ['a NUL character in a key', 'baseValues', '{"a\\u0000":1}'],
  ['a lone surrogate', 'notes', '"\\ud83d"'],
  ['the number 1e308', 'forkPsi', '1e308'],
  ['the number 1e308 in a nested value', 'baseValues', '{"forkPsi":1e308}'],
  ['a number that overflows to Infinity', 'forkPsi', '1e999'],
  ['a number as a string', 'forkPsi', '"86"'],
  ['the year 99999', 'updatedAt', '"+099999-01-01T00:00:00.000Z"'],
  ['the date 30 February', 'updatedAt', '"2026-02-30T00:00:00.000Z"'],
  ['a leap second', 'updatedAt', '"2016-12-31T23:59:60.000Z"'],
  ['a boolean deletedAt', 'deletedAt', 'true'],
  ['an id that is not a UUID', 'id', '"setup-1"'],
  ['a numeric id', 'id', '7'],
  ['an object as bikeId', 'bikeId', '{}'],
  [
    'arrays nested 10,000 deep',
    'notes',
    '['.repeat(10_000) + ']'.repeat(10_000),
  ],
])('rejects only the record with %s', async (description, field, valueText) => {
  const changes = [
    bike,
    buildSetupChange(bike.record.id, { [field]: 'VALUE' }),
  ];

  const response = await postSyncText(
    JSON.stringify({ changes }).replace('"VALUE"', valueText),
  ).expect(200);

  expect(response.body.results).toMatchObject([
    { status: 'applied' },
    { status: 'rejected', error: { code: 'INVALID_RECORD' } },
  ]);
});

it.each(['photo', 'constructor', 'a\0b'])(
  'rejects a record of type %j',
  async type => {
    const [result] = await rider.pushChanges({ ...bike, type });

    expect(result.error.code).toBe('UNSUPPORTED_TYPE');
  },
);

it.each(["'); DROP TABLE records; --", 'Öhlins 🚵 山', '\\u0000 "29"'])(
  'returns the name %j unchanged',
  async name => {
    await rider.pushChanges(buildEdit(bike, { name }));

    expect(await rider.pullRecord(bike.record.id)).toMatchObject({ name });
  },
);

it('does not store an unknown field', async () => {
  await rider.pushChanges(buildEdit(bike, { color: 'green' }));

  expect(await rider.pullRecord(bike.record.id)).not.toHaveProperty('color');
});

it.each(['{"changes":[', '[]', '{"changes":[null]}', ''])(
  'answers the body %j with 400',
  async bodyText => {
    const response = await postSyncText(bodyText);

    expect([response.status, response.body.error.code]).toEqual([
      400,
      'INVALID_REQUEST',
    ]);
  },
);

it.each(['-1', '1.5', '1e308', 'yesterday', '\0'])(
  'answers the cursor %j with 400',
  async since => {
    const response = await rider.api.get('/sync').query({ since });

    expect(response.status).toBe(400);
  },
);

it('accepts a cursor beyond the range of a PostgreSQL integer', async () => {
  const page = await rider.pullChanges(Number.MAX_SAFE_INTEGER);

  expect(page.cursor).toBe(0);
});

it.each(['/sync?since=', '/articles?kind=', '/factory?model=&weight='])(
  'ignores the empty parameters of %s',
  async url => {
    await rider.api.get(url).expect(200);
  },
);
