const preset = require('@react-native/jest-preset');

// Libraries that publish only ES modules or untransformed source to React Native.
const NEED_BABEL = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@?firebase',
  '@noble',
  '@reduxjs',
  '@shopify',
  'd3-[^/]*',
  'immer',
  'internmap',
  'p-map',
  'react-redux',
  'uuid',
];

const projectFor = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  roots: ['<rootDir>/src', '<rootDir>/test/app'],
  testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
  cacheDirectory: '<rootDir>/.cache/jest',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${NEED_BABEL.join('|')})/)`],
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/node_modules/@react-native-documents/picker/jest/build/jest/setup.js',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/app/support/hermes.ts',
    '<rootDir>/test/app/support/nativeLibraries.ts',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // The first render in a fresh clone waits for Babel to compile React Native.
  testTimeout: 120_000,
};
