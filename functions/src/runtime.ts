import { onInit } from 'firebase-functions/v2/core';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { openServer } from './openServer';
import type { Server } from './server';
import { SECRET_SETTINGS } from './settings';

setGlobalOptions({
  region: 'europe-west1',
  secrets: SECRET_SETTINGS,
  memory: '512MiB',
});

let server: Server;

// Secrets exist only at run time, not while Firebase loads the code to list its Functions.
onInit(() => {
  server = openServer();
});

export const runningServer = (): Server => server;
