const path = require('node:path');

const { mergeConfig } = require('@react-native/metro-config');

const phoneConfig = require('../metro.config');

const PROJECT_ROOT = path.dirname(__dirname);

/** Maps react-native to its web renderer, and lets libraries use their own web files. */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
    },
    moduleName.replace(
      /^react-native(?=$|\/asset-registry$)/,
      'react-native-web',
    ),
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  projectRoot: PROJECT_ROOT,
  resolver: { platforms: ['web'], resolveRequest },
  // The launcher prints build errors itself.
  reporter: { update: () => {} },
});
