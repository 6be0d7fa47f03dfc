import { createInMemoryServer } from '../../test/inMemoryServer';
import { createErrorResponse } from '../../test/inMemoryServer/errorResponse';
import { createApiClient } from './apiClient';
import { ConnectionError, isTransientError } from './errors';

let server;
let onUnauthorized;
let apiClient;

beforeEach(() => {
  server = createInMemoryServer();
  onUnauthorized = jest.fn();
  apiClient = createApiClient({
    baseUrl: 'http://api.test',
    fetch: server.fetch,
    onUnauthorized,
  });
});

afterEach(() => jest.useRealTimers());

it('gives up on a request after 15 seconds', async () => {
  jest.useFakeTimers();
  server.delayMs = 15_001;
  const outcome = apiClient.get('/articles').catch(error => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toBeInstanceOf(ConnectionError);
});

it.each([200, 401])(
  'treats a Wi-Fi login page with status %i as no connection',
  async status => {
    server.interceptRequest = () =>
      new Response('<html>Log in</html>', { status });

    await expect(apiClient.get('/articles')).rejects.toBeInstanceOf(
      ConnectionError,
    );
    expect(onUnauthorized).not.toHaveBeenCalled();
  },
);

it("reports the server's own 401", async () => {
  await expect(apiClient.get('/sync')).rejects.toMatchObject({
    code: 'UNAUTHORIZED',
  });
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it.each([
  [408, true],
  [429, true],
  [503, true],
  [400, false],
])(
  'classifies status %i as transient: %p',
  async (status, isExpectedTransient) => {
    server.interceptRequest = () => createErrorResponse(status, 'FAILED');

    const error = await apiClient.get('/articles').catch(failure => failure);

    expect(isTransientError(error)).toBe(isExpectedTransient);
  },
);

it('does not report a body that cannot be serialized as no connection', async () => {
  const request = apiClient.post('/sync', { body: { changes: [1n] } });

  await expect(request).rejects.toMatchObject({ name: 'TypeError' });
});
