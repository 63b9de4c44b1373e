import { fileURLToPath } from 'node:url';
import { createRequire } from 'node:module';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { createServiceWorkerPlugin } from './serviceWorkerPlugin.mjs';

const load = createRequire(import.meta.url);
const aliases: Record<string, string> = load('../aliases.js');
const { version }: { version: string } = load('../package.json');
const fromHere = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const plainExtensions = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...plainExtensions.map(extension => `.web${extension}`),
  ...plainExtensions,
  '.json',
];

// Babel is slow, so it sees only the files that can hold a worklet.
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: fromHere('.'),
    cacheDir: fromHere('../.cache/vite'),
    plugins: [react(), worklets, createServiceWorkerPlugin()],
    define: {
      ...define,
      'import.meta.env.VITE_APP_VERSION': JSON.stringify(version),
    },
    resolve: {
      alias: { ...aliases, 'react-native': 'react-native-web' },
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, transform: { define } },
    },
    build: {
      outDir: fromHere('../dist/web'),
      emptyOutDir: true,
      reportCompressedSize: false,
    },
  };
});
