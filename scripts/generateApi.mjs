import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import _ from 'lodash';
import openapiTypescript, { astToString } from 'openapi-typescript';
import YAML from 'yaml';

const CONTRACT_URL = new URL('../server/openapi.yaml', import.meta.url);
const OUTPUT_DIRECTORY_URL = new URL('../src/api/generated/', import.meta.url);
const RECORD_TYPES = [
  'profile',
  'bike',
  'setup',
  'feedback',
  'maintenanceTask',
  'ride',
  'historyEntry',
  'photo',
];

async function generateTypes() {
  const types = astToString(await openapiTypescript(CONTRACT_URL));
  return `// Generated from server/openapi.yaml by \`npm run generate:api\`.\n\n${types}`;
}

async function generateRecordSchemas() {
  const { schemas } = YAML.parse(
    await readFile(CONTRACT_URL, 'utf8'),
  ).components;
  const recordSchemas = Object.fromEntries(
    RECORD_TYPES.map(type => [type, schemas[_.upperFirst(type)]]),
  );
  const inlineReference = (key, value) =>
    value?.$ref
      ? { ...schemas[value.$ref.split('/').at(-1)], ..._.omit(value, '$ref') }
      : value;
  return `${JSON.stringify(recordSchemas, inlineReference, 2)}\n`;
}

const { values: options } = parseArgs({
  options: { check: { type: 'boolean' } },
});
const contentByFileName = {
  'schema.d.ts': await generateTypes(),
  'recordSchemas.json': await generateRecordSchemas(),
};

for (const [fileName, content] of Object.entries(contentByFileName)) {
  const fileUrl = new URL(fileName, OUTPUT_DIRECTORY_URL);
  if (!options.check) {
    await writeFile(fileUrl, content);
  } else if ((await readFile(fileUrl, 'utf8')) !== content) {
    console.error(
      `src/api/generated/${fileName} is stale. Run: npm run generate:api`,
    );
    process.exitCode = 1;
  }
}
