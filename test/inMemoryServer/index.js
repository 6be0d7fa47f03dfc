import { randomUUID } from 'node:crypto';

import { loadFactoryChart } from '../catalog';
import { parseRequest, routeRequest } from './routeRequest';
import { createUser } from './user';

const DEFAULT_CHART_IDS = ['fox-36-float-grip2-2021', 'fox-float-x-2022'];

function waitUnlessAborted(delayMs, signal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** A stand-in for the API behind a `fetch` function. Tests set its properties to delay, fail or refuse. */
export function createInMemoryServer() {
  const server = {
    isOffline: false,
    delayMs: 0,
    /** Runs before each request. It can wait, throw, or return the Response to send instead. */
    interceptRequest: () => undefined,
    /** The reason for rejecting a pushed record, by record id. */
    refusals: new Map(),
    factoryCharts: DEFAULT_CHART_IDS.map(loadFactoryChart),
    articles: [],
    /** Every request that arrived, as returned by parseRequest. */
    requests: [],
    users: new Map(),
    deletedUserIds: new Set(),
    /** Logins by token. */
    sessions: new Map(),

    getUser(login = 'rider') {
      if (!server.users.has(login)) {
        server.users.set(login, createUser(login));
      }
      return server.users.get(login);
    },

    deleteUser({ id, login }) {
      server.users.delete(login);
      server.deletedUserIds.add(id);
      for (const [token, sessionLogin] of server.sessions) {
        if (sessionLogin === login) {
          server.sessions.delete(token);
        }
      }
    },

    createSession(login) {
      const token = randomUUID();
      server.sessions.set(token, login);
      return { token, userId: server.getUser(login).id };
    },

    async fetch(fetchRequest) {
      if (server.isOffline) {
        throw new TypeError('Network request failed');
      }
      const request = await parseRequest(fetchRequest);
      server.requests.push(request);
      if (server.delayMs > 0) {
        await waitUnlessAborted(server.delayMs, fetchRequest.signal);
      }
      return (
        (await server.interceptRequest(request)) ??
        routeRequest(server, request)
      );
    },
  };
  return server;
}
