import { createServer } from 'node:http';
import express from 'express';
import { createErpReceiver, ERP_RECEIVER_PATH } from '../erp/erpReceiver';
import { withCleanup } from '../stack/cleanup';
import { close, listen } from '../stack/listen';
import { requireJava } from '../stack/prerequisites';
import { startStack, type Stack, type StackOptions } from '../stack/startStack';
import { appSettings } from './appSettings';
import { createPageHandler } from './pageHandler';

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
    const building = createPageHandler({
      watch: options.watch,
      server,
      onStop,
    });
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
      .use(
        ERP_RECEIVER_PATH,
        createErpReceiver(`${addresses.functionsUrl}/api/v1`).router,
      )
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
