import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, it } from 'vitest';
import YAML from 'yaml';

import { CONTRACT_PATH } from '../../src/contract.js';
import { startTestServer } from '../support/testServer.js';

const HTTP_METHODS = ['get', 'head', 'post', 'put', 'patch', 'delete'];

const server = await startTestServer();

function readContractPaths(filePath) {
  return YAML.parse(readFileSync(filePath, 'utf8')).paths;
}

function resolvePathItem(pathItem) {
  if (!pathItem.$ref) {
    return pathItem;
  }
  const [fileName, key] = pathItem.$ref.split('#/paths/');
  return readContractPaths(path.join(path.dirname(CONTRACT_PATH), fileName))[
    key
  ];
}

function listOperations() {
  return Object.entries(readContractPaths(CONTRACT_PATH)).flatMap(
    ([route, pathItem]) =>
      Object.keys(resolvePathItem(pathItem))
        .filter(key => HTTP_METHODS.includes(key))
        .map(method => ({ method, route })),
  );
}

it.each([
  ['no token', {}],
  ['an unknown token', { authorization: 'Bearer unknown' }],
])(
  'answers %s with 401 on all but the public routes',
  async (description, headers) => {
    const publicOperations = [];
    for (const { method, route } of listOperations()) {
      const url = route.replace(/{\w+}/g, randomUUID());
      const { status } = await server.api[method](url).set(headers);
      if (status !== 401) {
        publicOperations.push(`${method} ${route}`);
      }
    }

    expect(publicOperations).toEqual([
      'get /health',
      'head /health',
      'post /auth/session',
      'get /accounts/{id}/status',
      'get /factory',
      'get /factory/charts',
      'get /articles',
      'get /strava/callback',
      'get /strava/webhook/{secret}',
      'post /strava/webhook/{secret}',
      'get /explore/{bikeId}/photos/{photoId}',
    ]);
  },
);
