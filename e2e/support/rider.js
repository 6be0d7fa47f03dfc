import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import chunk from 'lodash/chunk';

import { listChanges } from '../../test/records';

const PUSH_BATCH_SIZE = 500;

/** Creates an account on the real server, with records by type (see `buildGarage`). */
export async function createRider(request, recordsByType = {}) {
  const login = randomUUID();
  const sessionResponse = await request.post('/api/auth/session', {
    data: { provider: 'apple', identityToken: `dev:${login}` },
  });
  const { token, userId } = await sessionResponse.json();

  function sendRequest(method, path, options) {
    return request.fetch(`/api${path}`, {
      method,
      headers: { Authorization: `Bearer ${token}` },
      failOnStatusCode: true,
      ...options,
    });
  }

  async function pushRecords(records) {
    for (const changes of chunk(
      listChanges(records, userId),
      PUSH_BATCH_SIZE,
    )) {
      const { results } = await (
        await sendRequest('POST', '/sync', { data: { changes } })
      ).json();
      expect(results.filter(result => result.status !== 'applied')).toEqual([]);
    }
  }

  /** Lists the live records of a type in the first page of the account. */
  async function listRecords(type) {
    const { changes } = await (await sendRequest('GET', '/sync')).json();
    return changes
      .filter(change => change.type === type && !change.record.deletedAt)
      .map(change => change.record);
  }

  await pushRecords(recordsByType);
  return { login, userId, sendRequest, pushRecords, listRecords };
}
