import { createServer, type Server } from 'node:http';
import express, { type RequestHandler } from 'express';
import { withCleanup, type OnStop } from '../stack/cleanup';
import { close, listen } from '../stack/listen';
import { requireJava } from '../stack/prerequisites';
import { startStack, type Stack, type StackOptions } from '../stack/startStack';
import { appSettings } from './appSettings';
import { buildWebApp, VITE_CONFIG } from './buildWebApp';

/** A stack with the web app in front. `port` answers only once all is ready. */
export function startStackWithApp(
  port: number,
  options: Omit<StackOptions, 'appUrl'> = {},
): Promise<Stack> {
  return withCleanup(async onStop => {
    requireJava();
    const appPort = await checkPort(port);
    const server = createServer();

    const starting = startStack({
      ...options,
      appUrl: `http://localhost:${appPort}`,
    });
    const building = options.watch ? livePages(server, onStop) : builtPages();
    // Both settle first, so that one's failure cannot leave the other running.
    await Promise.allSettled([starting, building]);
    const stack = await starting;
    onStop(stack.stop);

    const { addresses } = stack;
    const app = express()
      .get('/settings.json', (_, response) =>
        response.json(appSettings(addresses)),
      )
      .get('/mailbox', (_, response) => response.redirect(addresses.mailboxUrl))
      .get('/sms', (_, response) => response.redirect(addresses.smsInboxUrl))
      .use(await building);
    await listen(server.on('request', app), appPort);
    onStop(() => close(server));
    return stack;
  });
}

async function checkPort(port: number): Promise<number> {
  const probe = createServer();
  const freePort = await listen(probe, port);
  close(probe);
  return freePort;
}

async function builtPages(): Promise<RequestHandler> {
  const root = await buildWebApp();
  return express
    .Router()
    .use(express.static(root))
    .use('/assets', (_, response) => response.sendStatus(404))
    .use((_, response) => response.sendFile('index.html', { root }));
}

async function livePages(
  server: Server,
  onStop: OnStop,
): Promise<RequestHandler> {
  const vite = await import('vite');
  const devServer = await vite.createServer({
    configFile: VITE_CONFIG,
    clearScreen: false,
    server: { middlewareMode: true, hmr: { server } },
  });
  onStop(() => devServer.close());
  return devServer.middlewares;
}
