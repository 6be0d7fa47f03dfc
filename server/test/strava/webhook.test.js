import { beforeEach, describe, expect, it } from 'vitest';

import {
  SUBSCRIPTION_ID,
  WEBHOOK_SECRET,
} from '../../dev/strava/credentials.js';
import { formatDaysAgo, startStravaTestServer } from './stravaFixtures.js';

const server = await startStravaTestServer();

describe('the subscription challenge', () => {
  function sendChallenge(secret, verifyToken) {
    return server.api.get(`/strava/webhook/${secret}`).query({
      'hub.mode': 'subscribe',
      'hub.challenge': '15f7d1a9',
      'hub.verify_token': verifyToken,
    });
  }

  it('is echoed', async () => {
    const { body } = await sendChallenge(WEBHOOK_SECRET, WEBHOOK_SECRET);

    expect(body).toEqual({ 'hub.challenge': '15f7d1a9' });
  });

  it.each([
    ['path secret', 'wrong', WEBHOOK_SECRET],
    ['verify token', WEBHOOK_SECRET, 'wrong'],
  ])('is refused with a wrong %s', async (description, secret, verifyToken) => {
    const { status } = await sendChallenge(secret, verifyToken);

    expect(status).toBe(404);
  });
});

describe('an event', () => {
  let activity;
  let athlete;
  let rider;

  beforeEach(async () => {
    athlete = server.createAthlete({ sendsEvents: true });
    rider = await server.signIn();
    activity = await athlete.addActivity();
    await rider.connectAthlete(athlete);
  });

  /** Posts an event that the stand-in did not send: by default, a deletion of the activity. */
  async function postEvent(fields, secret = WEBHOOK_SECRET) {
    const { id: athleteId } = await athlete.getState();
    return server.api.post(`/strava/webhook/${secret}`).send({
      object_type: 'activity',
      aspect_type: 'delete',
      object_id: activity.id,
      object_id_str: activity.id_str,
      owner_id: Number(athleteId),
      owner_id_str: athleteId,
      subscription_id: SUBSCRIPTION_ID,
      ...fields,
    });
  }

  async function waitForRides() {
    await rider.waitForImport();
    return rider.listRides();
  }

  it('imports a ride uploaded 60 days late', async () => {
    await athlete.addActivity({ start_date: formatDaysAgo(60) });

    expect(await waitForRides()).toHaveLength(2);
  });

  it.each([
    ['a run', { sport_type: 'Run' }],
    [
      'a ride older than the stored history',
      { start_date: formatDaysAgo(400) },
    ],
  ])('does not import %s', async (description, fields) => {
    await athlete.addActivity(fields);

    expect(await waitForRides()).toHaveLength(1);
  });

  it('updates an edited ride', async () => {
    await athlete.editActivity(activity, { distance: 9000 });

    expect(await waitForRides()).toMatchObject([{ distanceM: 9000 }]);
  });

  it('deletes a deleted ride', async () => {
    await athlete.deleteActivity(activity);

    expect(await waitForRides()).toEqual([]);
  });

  it('deletes nothing while Strava cannot confirm it', async () => {
    await athlete.startFailure();

    await athlete.deleteActivity(activity);

    expect(await waitForRides()).toHaveLength(1);
  });

  it('ends the connection on a deauthorization', async () => {
    await athlete.revokeAccess();

    expect(await waitForRides()).toEqual([]);
    expect(await rider.getConnection()).toMatchObject({ state: 'revoked' });
  });

  it.each([
    ['deletion', {}],
    [
      'deauthorization',
      {
        object_type: 'athlete',
        aspect_type: 'update',
        updates: { authorized: 'false' },
      },
    ],
  ])(
    'keeps the rides on a %s that Strava contradicts',
    async (description, fields) => {
      const { status } = await postEvent(fields);

      expect(status).toBe(200);
      expect(await waitForRides()).toHaveLength(1);
    },
  );

  it.each([
    ['another subscription', { subscription_id: 1 }],
    ['an unknown athlete', { owner_id_str: '1' }],
  ])('of %s is acknowledged without a read', async (description, fields) => {
    const { readCount } = await athlete.getState();

    const { status } = await postEvent(fields);
    await rider.waitForImport();

    expect(status).toBe(200);
    expect(await athlete.getState()).toMatchObject({ readCount });
  });

  it('is refused with a wrong secret', async () => {
    const { status } = await postEvent({}, 'wrong');

    expect(status).toBe(404);
  });

  it('is refused with an id that is not a number', async () => {
    const { status } = await postEvent({ object_id_str: '../athlete' });

    expect(status).toBe(400);
  });
});
