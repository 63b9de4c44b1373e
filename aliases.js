const path = require('node:path');
const { paths } = require('./tsconfig.json').compilerOptions;

const withoutWildcard = pattern => pattern.replace('/*', '');

// tsconfig.json declares the aliases; Babel, Vite and Vitest read them here.
module.exports = Object.fromEntries(
  Object.entries(paths).map(([alias, [folder]]) => [
    withoutWildcard(alias),
    path.join(__dirname, withoutWildcard(folder)),
  ]),
);
