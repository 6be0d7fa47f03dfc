import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import get from 'lodash/get';
import YAML from 'yaml';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const ROOT_FILE = 'openapi.yaml';

const fileNames = [
  ROOT_FILE,
  ...readdirSync(path.join(SERVER_DIRECTORY, 'openapi')).map(
    name => `openapi/${name}`,
  ),
];
const documents = Object.fromEntries(
  fileNames.map(name => [
    name,
    YAML.parse(readFileSync(path.join(SERVER_DIRECTORY, name), 'utf8')),
  ]),
);
const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));
fileNames.forEach(name => ajv.addSchema(documents[name], `file:///${name}`));

function locateOperation(route) {
  const [method, routePath] = route.split(' ');
  const { $ref } = documents[ROOT_FILE].paths[routePath];
  const [fileName, pathKey] = $ref
    ? $ref.split('#/paths/')
    : [ROOT_FILE, routePath];
  const keys = ['paths', pathKey, method.toLowerCase()];
  return { fileName, keys, operation: get(documents[fileName], keys) };
}

/** Whether the contract lets a guest call a route such as "GET /articles". */
export function isPublicRoute(route) {
  return locateOperation(route).operation.security?.length === 0;
}

/** Returns the route's success status, and throws when `body` breaks its schema. */
export function checkResponse(route, body) {
  const { fileName, keys, operation } = locateOperation(route);
  const status = Object.keys(operation.responses).find(code =>
    code.startsWith('2'),
  );
  if (operation.responses[status].content) {
    const pointer = [
      ...keys,
      'responses',
      status,
      'content',
      'application/json',
      'schema',
    ].map(key => encodeURIComponent(key.replaceAll('/', '~1')));
    const validate = ajv.getSchema(`file:///${fileName}#/${pointer.join('/')}`);
    if (!validate(body)) {
      throw new Error(
        `The response of ${route} breaks the contract: ${ajv.errorsText(validate.errors)}`,
      );
    }
  }
  return Number(status);
}

/** Returns why a record breaks a schema of the contract, or null. */
export function findSchemaViolation(schemaName, record) {
  const validate = ajv.getSchema(
    `file:///${ROOT_FILE}#/components/schemas/${schemaName}`,
  );
  return validate(record) ? null : ajv.errorsText(validate.errors);
}
