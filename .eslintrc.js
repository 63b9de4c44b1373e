const DEV_ONLY = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Shipped code never imports dev/, test/ or bench/.',
};
const FIREBASE = {
  group: [
    'firebase',
    'firebase/*',
    '!@services/firebase',
    '!@services/firebase/*',
  ],
  message: 'Only services/ talks to Firebase.',
};
const OTHER_FOLDER = {
  group: ['../../*'],
  message: 'Reach another folder through its alias.',
};
const SERVER = {
  group: ['@server/*', 'node:*'],
  message: 'The app takes nothing from the server or from Node.',
};

// Imports run one way: views → viewmodels → store → services → models.
const MAY_IMPORT = {
  models: [],
  config: ['models'],
  i18n: ['models'],
  ui: ['assets', 'i18n'],
  services: ['models', 'config', 'assets'],
  store: ['models', 'services'],
  context: ['models', 'services', 'store'],
  viewmodels: [
    'models',
    'services',
    'store',
    'context',
    'navigation',
    'i18n',
    'config',
  ],
  components: ['models', 'ui', 'assets', 'i18n', 'viewmodels'],
  views: [
    'models',
    'ui',
    'assets',
    'i18n',
    'viewmodels',
    'components',
    'navigation',
  ],
  navigation: ['models', 'ui', 'i18n', 'config', 'viewmodels', 'views'],
};
const LAYERS = [...Object.keys(MAY_IMPORT), 'assets'];

const layersOtherThan = allowed => ({
  group: LAYERS.filter(layer => !allowed.includes(layer)).flatMap(layer => [
    `@${layer}`,
    `@${layer}/*`,
  ]),
  message: `This folder may import only: ${allowed.join(', ')}.`,
});

const forbidImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: patterns.filter(Boolean) }],
});

const layerOverrides = Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
  files: [`src/${layer}/**`],
  rules: forbidImports(
    DEV_ONLY,
    SERVER,
    OTHER_FOLDER,
    layersOtherThan([layer, ...allowed]),
    layer !== 'services' && FIREBASE,
    layer === 'models' && {
      group: ['react', 'react-*', '@react-*', '@reduxjs/*'],
      message: 'models/ is shared with the server, so it stays pure.',
    },
  ),
}));

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: [
    'dist/',
    'functions/lib/',
    'generated/',
    '/screens/',
    'test-results/',
  ],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      extends: ['plugin:@typescript-eslint/recommended'],
      rules: {
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: [
        'App.tsx',
        '{src,functions/src,web,viewers,cli,scripts}/**/*.{ts,tsx}',
      ],
      rules: {
        'no-console': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/ui/tokens.ts'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'Literal[value=/^(#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})$|rgba?\\()/i]',
            message: 'Take colours from ui/tokens.',
          },
        ],
      },
    },
    ...layerOverrides,
    {
      files: ['functions/src/**'],
      rules: forbidImports(DEV_ONLY, layersOtherThan(['models'])),
    },
    { files: ['test/app/**'], env: { jest: true } },
  ],
};
