const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const UNWATCHED_DIRECTORIES = ['output', 'server'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: UNWATCHED_DIRECTORIES.map(
      name =>
        new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
    ),
  },
});
