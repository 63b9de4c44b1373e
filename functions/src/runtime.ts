import { onInit } from 'firebase-functions/v2/core';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { openServer } from './openServer';
import { REGION } from './region';
import type { Server } from './server';
import { SECRET_NAMES } from './settings';

setGlobalOptions({
  region: REGION,
  secrets: [...SECRET_NAMES],
  memory: '512MiB',
});

let server: Server;

// Secrets exist only at run time, not while Firebase loads the code to list its Functions.
onInit(() => {
  server = openServer();
});

export const runningServer = (): Server => server;
