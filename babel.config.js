const path = require('node:path');
const aliases = require('./aliases');

// The plugin takes an absolute target for a package, and warns at every import.
const alias = Object.fromEntries(
  Object.entries(aliases).map(([name, folder]) => [
    name,
    `./${path.relative(__dirname, folder)}`,
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias }],
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
