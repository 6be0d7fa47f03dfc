import { beforeEach, describe, expect, it, vi } from 'vitest';

import { seedCatalog } from '../../dev/seed/seedCatalog.js';
import { startTestServer } from '../support/testServer.js';
import {
  buildPosition,
  requestSuggestion,
  startAiTestProvider,
} from './aiFixtures.js';

const provider = await startAiTestProvider();
const server = await startTestServer({
  environment: { ...provider.environment, AI_TIMEOUT_MS: '3000' },
});
await seedCatalog(server.context);
let rider;

beforeEach(async () => {
  rider = await server.signIn();
});

function requestForkSuggestion(forkFields) {
  return requestSuggestion(rider, {
    fork: buildPosition(forkFields),
    shock: undefined,
  });
}

function stubForkAnswer(values) {
  vi.spyOn(server.context.providers.ai, 'requestAnswer').mockResolvedValueOnce({
    forkPsi: 82,
    forkRebound: 7,
    forkLsc: 4,
    ...values,
  });
}

function buildRefusal(reason) {
  return {
    status: 422,
    body: {
      error: {
        code: 'NO_RELIABLE_SUGGESTION',
        message: expect.stringContaining(reason),
      },
    },
  };
}

describe('a suggestion', () => {
  it("has the provider's six values", async () => {
    const { body } = await requestSuggestion(rider);

    expect(body).toEqual({
      forkPsi: 82,
      forkRebound: 7,
      forkLsc: 4,
      shockPsi: 175,
      shockRebound: 6,
      shockLsc: 3,
    });
  });

  it('has no shock values for a hardtail', async () => {
    const { body } = await requestSuggestion(rider, { shock: undefined });

    expect(body).toMatchObject({
      shockPsi: null,
      shockRebound: null,
      shockLsc: null,
    });
  });

  it('has no pressure for a coil', async () => {
    const { body } = await requestForkSuggestion({ springType: 'coil' });

    expect(body).toMatchObject({ forkPsi: null, forkRebound: 7 });
  });

  it('has no compression counted from the middle', async () => {
    const { body } = await requestForkSuggestion({
      compressionOrigin: 'middle',
    });

    expect(body).toMatchObject({ forkPsi: 82, forkLsc: null });
  });

  it('has no compression when the model knows of no such dial', async () => {
    stubForkAnswer({ forkLsc: null });

    const { body } = await requestForkSuggestion();

    expect(body).toMatchObject({ forkPsi: 82, forkLsc: null });
  });

  it('may equal the limits', async () => {
    const response = await requestForkSuggestion({
      limits: { maxPsi: 82, maxRebound: 7, maxLsc: 4 },
    });

    expect(response.status).toBe(200);
  });
});

describe('no reliable suggestion', () => {
  it.each([
    ['whose maximum is 120 psi', { limits: { maxPsi: 120 } }, '<=120'],
    [
      "whose chart's maximum is 163 psi",
      { chartId: 'rockshox-lyrik-d1-d2-debonair-plus-2023-150' },
      '<=163',
    ],
    ['with no chart and no known maximum', {}, '<=120'],
  ])(
    'answers 300 psi for a fork %s',
    async (description, forkFields, expectedReason) => {
      await provider.setMode('outOfRange');

      const response = await requestForkSuggestion(forkFields);

      expect(response).toMatchObject(buildRefusal(expectedReason));
    },
  );

  it.each([
    ['forkRebound', { maxRebound: 6 }],
    ['forkLsc', { maxLsc: 3 }],
  ])('answers a %s one click past its limit', async (field, limits) => {
    const response = await requestForkSuggestion({ limits });

    expect(response).toMatchObject(buildRefusal(field));
  });

  it.each([
    ['forkPsi', 29],
    ['forkPsi', 351],
    ['forkPsi', '82'],
    ['forkPsi', null],
    ['forkRebound', -1],
    ['forkRebound', 31],
    ['forkRebound', 7.5],
    ['forkRebound', undefined],
  ])('answers a %s of %j, whatever the limits', async (field, value) => {
    stubForkAnswer({ [field]: value });

    const response = await requestForkSuggestion({
      limits: { maxPsi: 400, maxRebound: 40 },
    });

    expect(response).toMatchObject(buildRefusal(field));
  });

  it.each([
    ['refusal', 'refused'],
    ['truncated', 'finish_reason length'],
    ['malformed', 'SyntaxError'],
    ['overloaded', 'status 503'],
    ['timeout', 'TimeoutError'],
  ])('answers a provider in mode %s', async (mode, expectedReason) => {
    await provider.setMode(mode);

    const response = await requestSuggestion(rider);

    expect(response).toMatchObject(buildRefusal(expectedReason));
  });
});
