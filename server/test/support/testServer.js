import { randomUUID } from 'node:crypto';

import pino from 'pino';
import supertest from 'supertest';
import { afterAll, onTestFinished } from 'vitest';

import { createScratchDatabase } from '../../dev/databases.js';
import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment.js';
import { createDevelopmentProviders } from '../../dev/providers.js';
import { parseConfig } from '../../src/config.js';
import { createPool } from '../../src/database/pool.js';
import { startJobQueue } from '../../src/jobs/jobQueue.js';
import { startServer } from '../../src/startServer.js';

/** Returns a client of the instance at `url` for a session. */
export function createRider(url, { token, userId }) {
  const api = supertest.agent(url).auth(token, { type: 'bearer' });
  return {
    api,
    token,
    userId,
    /** Pushes `{type, record}` changes and returns their results. */
    async pushChanges(...changes) {
      const { body } = await api.post('/sync').send({ changes }).expect(200);
      return body.results;
    },
    async pullChanges(since = 0) {
      const { body } = await api.get('/sync').query({ since }).expect(200);
      return body;
    },
    async pullRecord(id) {
      const { changes } = await this.pullChanges();
      return changes.find(change => change.record.id === id)?.record;
    },
  };
}

/** Starts one server instance on `connection`, with response validation. */
export async function startTestInstance(
  connection,
  { environment, providers, logger = pino({ level: 'silent' }) } = {},
) {
  const config = parseConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    PORT: '0',
    ...environment,
  });
  const pool = createPool(connection, logger);
  const context = {
    pool,
    config,
    logger,
    providers: { ...createDevelopmentProviders(config), ...providers },
  };
  const server = await startServer({ ...context, validateResponses: true });
  const url = `http://127.0.0.1:${server.port}`;
  const api = supertest(url);

  async function signInWithCredential(credential) {
    const { body } = await api
      .post('/auth/session')
      .send(credential)
      .expect(200);
    return createRider(url, body);
  }

  function signIn(login = randomUUID()) {
    return signInWithCredential({
      provider: 'apple',
      identityToken: `dev:${login}`,
    });
  }

  async function stop() {
    await server.stop();
    await pool.end();
  }

  return { api, context, pool, url, signIn, signInWithCredential, stop };
}

/** Starts a server on a scratch database for one test file. Call it at the top level. */
export async function startTestServer(options) {
  const database = await createScratchDatabase();
  const instance = await startTestInstance(database.connection, options);
  afterAll(async () => {
    await instance.stop();
    await database.drop();
  });

  /** Starts another instance on the same database, until the test ends. */
  async function startSecondInstance(instanceOptions = options) {
    const secondInstance = await startTestInstance(
      database.connection,
      instanceOptions,
    );
    onTestFinished(secondInstance.stop);
    return secondInstance;
  }

  /** Starts another job queue on the same database, until the test ends. */
  async function openJobQueue() {
    const jobQueue = await startJobQueue(instance.context);
    onTestFinished(() => jobQueue.stop());
    return jobQueue;
  }

  return { ...instance, database, startSecondInstance, openJobQueue };
}
