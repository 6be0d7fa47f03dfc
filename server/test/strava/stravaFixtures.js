import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { afterAll, expect, vi } from 'vitest';

import { startStravaStandIn } from '../../dev/strava/startStravaStandIn.js';
import { POLL_OPTIONS } from '../support/pollOptions.js';
import { startTestServer } from '../support/testServer.js';

const DAY_MS = 24 * 3_600_000;
const ALL_SCOPES = [
  'read',
  'activity:read',
  'activity:read_all',
  'profile:read_all',
];

export function formatDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

/** Wraps the stand-in's control routes. Events are sent only when `sendsEvents` is set. */
function createAthlete(standIn, { sendsEvents = false } = {}) {
  const name = randomUUID();
  const control = supertest
    .agent(`${standIn.url}/control/athletes/${name}`)
    .query({ webhook: sendsEvents });

  async function sendControl(method, path, fields) {
    const response = await control[method](path).send(fields);
    expect(response.ok).toBe(true);
    return response.body;
  }

  return {
    name,
    getState: () => sendControl('get', '/'),
    addActivity: fields => sendControl('post', '/activities', fields),
    editActivity: (activity, fields) =>
      sendControl('patch', `/activities/${activity.id_str}`, fields),
    deleteActivity: activity =>
      sendControl('delete', `/activities/${activity.id_str}`),
    saveGear: gear => sendControl('post', '/gear', gear),
    revokeAccess: () => sendControl('post', '/revocation'),
    expireAccessToken: () => sendControl('post', '/token-expiry'),
    startFailure: failure => sendControl('post', '/failure', failure),
    endFailure: () => sendControl('delete', '/failure'),
    startRateLimit: durationS =>
      sendControl('post', '/rate-limit', { durationS }),
  };
}

/** Submits the consent page and returns the path and query that Strava redirects to. */
async function submitConsent(
  instance,
  rider,
  { athlete, decision = 'authorize', scopes = ALL_SCOPES },
) {
  const { body } = await rider.api.post('/strava/authorization').expect(200);
  const url = new URL(body.url);
  // PUBLIC_URL cannot name a test instance, whose port is chosen when it listens.
  url.searchParams.set('redirect_uri', `${instance.url}/strava/callback`);
  const { headers } = await supertest(url.origin)
    .post(url.pathname + url.search)
    .type('form')
    .send({ athlete: athlete.name, decision, scope: scopes })
    .expect(302);
  return headers.location.replace(instance.url, '');
}

async function signInRider(instance, login) {
  const rider = await instance.signIn(login);
  return {
    ...rider,
    submitConsent: (athlete, options) =>
      submitConsent(instance, rider, { athlete, ...options }),
    /** Runs the browser's part of an attempt, and returns its confirmation or null. */
    async requestConfirmation(athlete, options) {
      const callbackPath = await this.submitConsent(athlete, options);
      const { headers } = await instance.api.get(callbackPath).expect(302);
      return new URL(headers.location).searchParams.get('confirmation');
    },
    async sendConfirmation(confirmation) {
      const { body } = await rider.api
        .post('/strava/connection')
        .send({ confirmation })
        .expect(200);
      return body;
    },
    /** Runs a connection attempt as the app does, and waits for its import. */
    async connectAthlete(athlete, options) {
      const confirmation = await this.requestConfirmation(athlete, options);
      if (confirmation) {
        await this.sendConfirmation(confirmation);
      }
      await this.waitForImport();
    },
    async getConnection() {
      const { body } = await rider.api.get('/strava/connection').expect(200);
      return body;
    },
    async waitForImport() {
      await vi.waitUntil(
        async () => (await this.getConnection()).importStatus !== 'importing',
        POLL_OPTIONS,
      );
    },
    async refreshRides() {
      await rider.api.post('/strava/imports').expect(202);
      await this.waitForImport();
    },
    /** Returns the rides that are not deleted, oldest first. */
    async listRides() {
      const { changes } = await rider.pullChanges();
      return changes
        .filter(({ type, record }) => type === 'ride' && !record.deletedAt)
        .map(({ record }) => record)
        .sort((first, second) =>
          first.startDate.localeCompare(second.startDate),
        );
    },
  };
}

/** Starts a server and the Strava stand-in for one test file. Call it at the top level. */
export async function startStravaTestServer(standInOptions) {
  const standIn = await startStravaStandIn(standInOptions);
  afterAll(standIn.stop);
  const server = await startTestServer({ environment: standIn.environment });

  return {
    ...server,
    createAthlete: options => createAthlete(standIn, options),
    signIn: login => signInRider(server, login),
    async startSecondInstance() {
      const instance = await server.startSecondInstance();
      return { ...instance, signIn: login => signInRider(instance, login) };
    },
  };
}
