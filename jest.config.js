const preset = require('@react-native/jest-preset');

// Libraries that publish only ES modules or untransformed source to React Native.
const NEED_BABEL = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@?firebase',
  '@noble',
  '@reduxjs',
  '@sentry/react-native',
  '@shopify',
  'd3-[^/]*',
  'immer',
  'internmap',
  'p-map',
  'react-redux',
  'uuid',
];

// React Native resolves these to ES modules. Their CommonJS builds need no Babel.
const SENTRY_MODULES = [
  'browser',
  'browser-utils',
  'core',
  'core/browser',
  'feedback',
  'react',
  'replay',
  'replay-canvas',
].map(name => `@sentry/${name}`);

const PLATFORMS = ['ios', 'android'];

const projectFor = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  roots: ['<rootDir>/src', '<rootDir>/test/app'],
  testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
  // NAME.ios.test.tsx and NAME.android.test.tsx run for that platform only.
  testPathIgnorePatterns: PLATFORMS.filter(other => other !== platform).map(
    other => `\\.${other}\\.test\\.`,
  ),
  cacheDirectory: '<rootDir>/.cache/jest',
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: Object.fromEntries(
    SENTRY_MODULES.map(name => [`^${name}$`, require.resolve(name)]),
  ),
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
  projects: PLATFORMS.map(projectFor),
  // The first render in a fresh clone waits for Babel to compile React Native.
  testTimeout: 120_000,
};
