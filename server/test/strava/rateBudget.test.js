import { describe, expect, it } from 'vitest';

import { calculateResumeTime } from '../../src/providers/strava/rateLimit.js';
import { startStravaTestServer } from './stravaFixtures.js';

// A first import of no activities is one read, which spends the daily limit.
const server = await startStravaTestServer({ readLimits: [100, 1] });

describe('calculateResumeTime at 10:07 UTC', () => {
  const NOW_MS = Date.parse('2026-05-01T10:07:00Z');
  const LIMIT_HEADERS = {
    'X-RateLimit-Limit': '200,2000',
    'X-ReadRateLimit-Limit': '100,1000',
  };

  it.each([
    [200, {}, null],
    [200, { 'X-ReadRateLimit-Usage': '89,899' }, null],
    [200, { 'X-ReadRateLimit-Usage': '90,100' }, '2026-05-01T10:15:00Z'],
    [200, { 'X-RateLimit-Usage': '180,200' }, '2026-05-01T10:15:00Z'],
    [200, { 'X-ReadRateLimit-Usage': '1,900' }, '2026-05-02T00:00:00Z'],
    [429, {}, '2026-05-01T10:15:00Z'],
    [429, { 'Retry-After': '30' }, '2026-05-01T10:07:30Z'],
    [429, { 'X-ReadRateLimit-Usage': '5,1001' }, '2026-05-02T00:00:00Z'],
  ])('after status %i with %j is %s', (status, usageHeaders, expectedTime) => {
    const headers = new Headers({ ...LIMIT_HEADERS, ...usageHeaders });

    expect(calculateResumeTime({ status, headers }, NOW_MS)).toEqual(
      expectedTime && new Date(expectedTime),
    );
  });
});

it('sends no read for any rider once the budget is spent', async () => {
  const firstRider = await server.signIn();
  await firstRider.connectAthlete(server.createAthlete());
  const secondInstance = await server.startSecondInstance();
  const secondRider = await secondInstance.signIn();
  const secondAthlete = server.createAthlete();

  await secondRider.connectAthlete(secondAthlete);

  expect(await secondAthlete.getState()).toMatchObject({ readCount: 0 });
  expect(await secondRider.getConnection()).toMatchObject({
    state: 'connected',
    importStatus: 'rateLimited',
    importResumesAt: expect.stringMatching(/T00:00:00\.000Z$/),
  });
});
