import { onRequest } from 'firebase-functions/v2/https';
import { runningServer } from '@server/runtime';
import { transfer } from './transfer';

export const media = onRequest(
  { cors: true, memory: '1GiB', timeoutSeconds: 300 },
  (request, response) => transfer(runningServer(), request, response),
);
