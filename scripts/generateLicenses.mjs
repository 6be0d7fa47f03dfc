import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';

import _ from 'lodash';

const PROJECT_ROOT = path.join(import.meta.dirname, '..');
const OUTPUT_FILE = 'src/assets/licenses.json';
// Production packages depend on these to build or debug. The app contains none of their code.
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^(flow-parser|hermes-compiler|react-devtools-core|tinyglobby|ws|yargs)$/,
];
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;
const COPYRIGHT_LINE_PATTERN = /^[ _*]*Copyright (?=.*(\([cC]\)|©|\d{4})).*$/gm;

function readText(...pathSegments) {
  return readFileSync(path.join(...pathSegments), 'utf8').replaceAll('\r', '');
}

function readManifest(directory) {
  return JSON.parse(readText(directory, 'package.json'));
}

function resolvePackageDirectory(name, parentDirectory) {
  // The trailing slash distinguishes a package such as "buffer" from Node's module of that name.
  const directory = createRequire(path.join(parentDirectory, 'package.json'))
    .resolve.paths(`${name}/`)
    .map(modulesDirectory => path.join(modulesDirectory, name))
    .find(existsSync);
  if (!directory) {
    throw new Error(`Package ${name} is not installed. Run: npm ci`);
  }
  return directory;
}

function listProductionDirectories() {
  // Babel adds imports of its runtime to the bundle.
  const directories = new Set([
    PROJECT_ROOT,
    resolvePackageDirectory('@babel/runtime', PROJECT_ROOT),
  ]);
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter(name => !BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name)))
      .forEach(name =>
        directories.add(resolvePackageDirectory(name, directory)),
      );
  }
  return _.without([...directories], PROJECT_ROOT);
}

function readPackage(directory) {
  const { name, license } = readManifest(directory);
  const text = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map(fileName => readText(directory, fileName))
    .join('\n\n');
  return { name, license, text };
}

/** Separates the copyright lines from the terms, whose paragraphs are unwrapped to fit a phone. */
function splitLicenseText(text) {
  const copyrightLines = text.match(COPYRIGHT_LINE_PATTERN) ?? [];
  // With several holders, each line stays beside the terms that it belongs to.
  const copyright = copyrightLines.length === 1 ? copyrightLines[0] : '';
  const paragraphs = text
    .replace(copyright, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
  return {
    copyright: copyright.trim(),
    terms: _.compact(paragraphs).join('\n\n'),
  };
}

/** Stores each distinct text once. A package that ships no license file has an empty one. */
function generateLicenses() {
  const font = {
    name: 'Inter',
    license: 'OFL-1.1',
    text: readText(PROJECT_ROOT, 'src/assets/fonts/OFL.txt'),
  };
  const entries = _.sortBy(
    _.uniqBy([font, ...listProductionDirectories().map(readPackage)], 'name'),
    ({ name }) => name.toLowerCase(),
  ).map(({ text, ...entry }) => ({ ...entry, ...splitLicenseText(text) }));
  const texts = _.uniq(entries.map(entry => entry.terms));
  const packages = entries.map(({ terms, ...entry }) => ({
    ...entry,
    textIndex: texts.indexOf(terms),
  }));
  return `${JSON.stringify({ packages, texts }, null, 2)}\n`;
}

const { values: options } = parseArgs({
  options: { check: { type: 'boolean' } },
});

if (!options.check) {
  writeFileSync(path.join(PROJECT_ROOT, OUTPUT_FILE), generateLicenses());
} else if (readText(PROJECT_ROOT, OUTPUT_FILE) !== generateLicenses()) {
  console.error(`${OUTPUT_FILE} is stale. Run: npm run generate:licenses`);
  process.exitCode = 1;
}
