import { readFileSync } from 'node:fs';
import path from 'node:path';

import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import YAML from 'yaml';

export const CONTRACT_PATH = path.join(import.meta.dirname, '../openapi.yaml');

const { components } = YAML.parse(readFileSync(CONTRACT_PATH, 'utf8'));
const ajv = new Ajv({
  strict: false,
  useDefaults: true,
  removeAdditional: true,
});
addFormats(ajv);
ajv.addSchema({ components }, 'contract');

/**
 * Returns the Ajv validator of a schema in openapi.yaml. The validator fills
 * in defaults and removes unknown properties, in place.
 */
export function getSchemaValidator(schemaName) {
  return ajv.getSchema(`contract#/components/schemas/${schemaName}`);
}
