import { createRequire } from 'node:module';
import path from 'node:path';
import { defineConfig } from 'vitest/config';

const require = createRequire(import.meta.url);

// Phones and browsers listen over WebChannel, and the SDK's Node build over gRPC. During concurrent
// writes the emulator can corrupt a gRPC stream, which stalls its listeners for a minute.
const firestoreManifestPath = require.resolve(
  '@firebase/firestore/package.json',
);
const firestoreBrowserBuild = path.resolve(
  path.dirname(firestoreManifestPath),
  require(firestoreManifestPath).browser,
);
const webChannelOptions = {
  alias: { 'firebase/firestore': firestoreBrowserBuild },
  server: { deps: { inline: [/@firebase\/firestore\//] } },
  env: { FIRESTORE_TRANSPORT: 'webChannel' },
};

export default defineConfig({
  cacheDir: '.cache/vitest',
  resolve: { alias: require('./aliases') },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['test/unit/**/*.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          globalSetup: 'test/support/serverSetup.ts',
          ...webChannelOptions,
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 30_000, interval: 100 } },
        },
      },
      {
        extends: true,
        test: {
          name: 'servers',
          include: ['test/servers/**/*.test.ts'],
          globalSetup: 'test/servers/support/setup.ts',
          ...webChannelOptions,
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
