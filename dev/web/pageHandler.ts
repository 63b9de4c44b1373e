import type { Server } from 'node:http';
import type { RequestHandler } from 'express';
import type { OnStop } from '../stack/cleanup';
import { buildWebApp, VITE_CONFIG } from './buildWebApp';
import { serveStaticApp } from './serveStaticApp';

export type CreatePageHandler = (options: {
  watch?: boolean;
  server: Server;
  onStop: OnStop;
}) => Promise<RequestHandler>;

/** Serves the web app from its sources: built once, or through Vite's development server with `watch`. */
export const createPageHandler: CreatePageHandler = async ({
  watch,
  server,
  onStop,
}) => {
  if (!watch) {
    return serveStaticApp(await buildWebApp());
  }
  const vite = await import('vite');
  const devServer = await vite.createServer({
    configFile: VITE_CONFIG,
    clearScreen: false,
    server: { middlewareMode: true, hmr: { server } },
  });
  onStop(() => devServer.close());
  return devServer.middlewares;
};
