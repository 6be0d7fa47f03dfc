import { createErrorResponse } from '../../../test/inMemoryServer/errorResponse';
import { buildBike } from '../../../test/records';
import { createSyncedPhone } from '../../../test/syncedStore';
import { createDataStore } from '../dataStore';

let phone;
let consoleError;

beforeEach(async () => {
  consoleError = jest.spyOn(console, 'error').mockImplementation();
  phone = await createSyncedPhone();
});

afterEach(() => consoleError.mockRestore());

it.each([
  [
    'a network error',
    () => Promise.reject(new TypeError('Network request failed')),
  ],
  ['a 408', () => createErrorResponse(408, 'TIMEOUT')],
  ['a 429', () => createErrorResponse(429, 'RATE_LIMITED')],
  ['a 500', () => createErrorResponse(500, 'INTERNAL_ERROR')],
  ['a proxy’s 400', () => new Response('Bad request', { status: 400 })],
  ['a Wi-Fi login page', () => new Response('<html>Log in</html>')],
])(
  'reports %s as offline and keeps the edit pending',
  async (description, respond) => {
    phone.interceptRoute('POST /sync', respond);

    await phone.editSetup({ forkPsi: 90 });

    expect(phone.getState()).toMatchObject({
      syncFailure: 'connection',
      unsyncedEntries: [{ status: 'pending' }],
    });
  },
);

it('pulls while pushes fail with a 500', async () => {
  phone.interceptRoute('POST /sync', () =>
    createErrorResponse(500, 'INTERNAL_ERROR'),
  );
  phone.account.putRecord('bike', buildBike());

  await phone.editSetup({ forkPsi: 90 });

  expect(phone.dataStore.listRecords('bike')).toHaveLength(2);
});

describe.each([
  ['a 404', () => createErrorResponse(404, 'NOT_FOUND')],
  ['an empty body', () => new Response('')],
  ['too few results', () => Response.json({ results: [] })],
  [
    'another record’s result',
    () => Response.json({ results: [{ id: 'other', status: 'applied' }] }),
  ],
])('a push that is answered with %s', (description, respond) => {
  beforeEach(async () => {
    phone.interceptRoute('POST /sync', respond);
    phone.account.putRecord('bike', buildBike());
    await phone.editSetup({ forkPsi: 90 });
  });

  it('is not reported as offline', () => {
    expect(phone.getState().syncFailure).toBe('unexpected');
  });

  it('does not stop the pull', () => {
    expect(phone.dataStore.listRecords('bike')).toHaveLength(2);
  });

  it('is repeated by the next sync', async () => {
    phone.interceptRoute('POST /sync', () => undefined);

    await phone.dataStore.sync();

    expect(phone.account.getRecord(phone.setup.id).forkPsi).toBe(90);
  });
});

it.each([
  ['no cursor', { changes: [], hasMore: false }],
  [
    'a change without a record',
    { changes: [{ type: 'bike' }], cursor: 4, hasMore: false },
  ],
  ['more pages at the same cursor', { changes: [], cursor: 3, hasMore: true }],
])('refuses a page with %s', async (description, page) => {
  phone.interceptRoute('GET /sync', () => Response.json(page));

  await phone.dataStore.sync();

  expect(phone.getState()).toMatchObject({
    syncFailure: 'unexpected',
    cursor: 3,
  });
});

it('logs a programming error and does not report it as offline', async () => {
  const error = new TypeError('undefined is not a function');
  const apiClient = { get: () => Promise.reject(error) };
  const dataStore = createDataStore({ storage: phone.storage, apiClient });

  await dataStore.sync();
  await dataStore.close();

  expect(dataStore.getState().syncFailure).toBe('unexpected');
  expect(consoleError).toHaveBeenCalledWith('Sync failed', error);
});
