import { fileURLToPath } from 'node:url';
import { defineConfig, mergeConfig } from 'vite';
import releaseConfig from '../../web/vite.config.mjs';

const devEntry = fileURLToPath(new URL('../app/main.web.tsx', import.meta.url));

// The release build, entered through the file that connects to the emulators.
export default defineConfig(env =>
  mergeConfig(releaseConfig(env), {
    resolve: { alias: { '/main.tsx': devEntry } },
  }),
);
