const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@invertase',
  '@notifee',
  'lucide-react-native',
  'marked',
  'uuid',
  'yaml',
];

module.exports = {
  // The first screen test of a cold run also compiles React Native.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/mockNativeModules.js',
      '<rootDir>/test/mockTranslation.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/mountedApp.js'],
  })),
};
