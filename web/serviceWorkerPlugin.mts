import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const MAX_PRECACHED_FILE_BYTES = 16 * 1024 * 1024;

/** Generates the service worker that lets the browser app start without a network. */
export function createServiceWorkerPlugin(): Plugin[] {
  return VitePWA({
    injectRegister: 'script-defer',
    manifest: false,
    workbox: {
      globPatterns: ['**/*'],
      maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
      clientsClaim: true,
      // Navigations try the network first, so that a reload gets a new release.
      navigateFallback: null,
      directoryIndex: null,
      runtimeCaching: [
        {
          urlPattern: ({ request }) => request.mode === 'navigate',
          handler: 'NetworkOnly',
          options: { precacheFallback: { fallbackURL: 'index.html' } },
        },
      ],
    },
  });
}
