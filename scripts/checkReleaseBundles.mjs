// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'output', 'bundles');
const PLATFORMS = ['ios', 'android'];

const FORBIDDEN_PATH_PREFIXES = [
  'dev/',
  'e2e/',
  'server/',
  'test/',
  'node_modules/react-dom/',
  'node_modules/react-native-web/',
];
const SIGN_IN_PACKAGE_BY_PLATFORM = {
  ios: '@invertase/react-native-apple-authentication',
  android: '@react-native-google-signin/google-signin',
};
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(file, args) {
  return execFileSync(file, args, { cwd: PROJECT_ROOT, encoding: 'utf8' });
}

function runReactNative(command, options = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...flags,
  ]);
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': path.join(OUTPUT_DIRECTORY, `${platform}-assets`),
  });
  return bundlePath;
}

/** Returns the path of each bundled module, relative to the project root. */
function readModulePaths(bundlePath) {
  const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sections
    .flatMap(section => section.map.sources)
    .map(source =>
      path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
    );
}

function checkModulePaths(platform, modulePaths) {
  // If the paths had another root, no prefix would match and the check would pass.
  if (!modulePaths.includes('index.js')) {
    throw new Error(`The ${platform} source map does not list index.js.`);
  }
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_PATH_PREFIXES.some(prefix => modulePath.startsWith(prefix)),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains forbidden modules:\n${forbiddenPaths.join('\n')}`,
    );
  }
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}

function checkBundle(platform) {
  const bundlePath = buildBundle(platform);
  const modulePaths = readModulePaths(bundlePath);
  checkModulePaths(platform, modulePaths);
  const bytecodeMegabytes = statSync(compileBytecode(bundlePath)).size / 1e6;
  console.log(
    `${platform}: ${modulePaths.length} modules, ${bytecodeMegabytes.toFixed(1)} MB of Hermes bytecode`,
  );
}

function checkAutolinking() {
  const { dependencies } = JSON.parse(runReactNative('config'));
  for (const [expectedPlatform, packageName] of Object.entries(
    SIGN_IN_PACKAGE_BY_PLATFORM,
  )) {
    const { platforms } = dependencies[packageName];
    const linkedPlatforms = PLATFORMS.filter(platform => platforms[platform]);
    if (
      linkedPlatforms.length !== 1 ||
      linkedPlatforms[0] !== expectedPlatform
    ) {
      throw new Error(
        `${packageName} must be linked on ${expectedPlatform} only.`,
      );
    }
  }
  console.log(
    `autolinking: ${Object.keys(dependencies).length} native libraries`,
  );
}

function checkCodegen() {
  runReactNative('codegen', {
    platform: 'all',
    outputPath: path.join(OUTPUT_DIRECTORY, 'codegen'),
  });
  console.log('codegen: passed');
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkBundle);
