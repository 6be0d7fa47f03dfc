import supertest from 'supertest';
import { afterAll, beforeEach } from 'vitest';

import { startAiStandIn } from '../../dev/ai/startAiStandIn.js';

export function buildPosition({ limits, ...fields } = {}) {
  return {
    model: 'Fox 36',
    chartId: null,
    springType: 'air',
    travelMm: 160,
    compressionOrigin: 'open',
    limits: { maxPsi: null, maxRebound: null, maxLsc: null, ...limits },
    ...fields,
  };
}

export function requestSuggestion(rider, fields) {
  return rider.api.post('/ai/suggest').send({
    riderWeightKg: 75,
    gearWeightKg: 5,
    style: 'trail',
    bikeType: 'mtb',
    fork: buildPosition(),
    shock: buildPosition({ model: 'Fox Float X', travelMm: 55 }),
    ...fields,
  });
}

/** Starts the AI stand-in for one test file. Each test begins in mode `valid`. */
export async function startAiTestProvider() {
  const { url, environment, stop } = await startAiStandIn();
  const control = supertest(`${url}/control`);

  async function setMode(mode) {
    await control.put('/mode').send({ mode }).expect(200);
  }

  async function getLastRequest() {
    const { body } = await control.get('/last-request').expect(200);
    return body;
  }

  beforeEach(() => setMode('valid'));
  afterAll(stop);
  return { environment, setMode, getLastRequest };
}
