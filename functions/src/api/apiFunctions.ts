import { onRequest } from 'firebase-functions/v2/https';
import { runningServer } from '@server/runtime';
import { handleApiRequest } from './handleRequest';

export const api = onRequest(
  { memory: '1GiB', timeoutSeconds: 120 },
  async (request, response) => {
    const { status, headers, body } = await handleApiRequest(
      runningServer(),
      request,
    );
    response
      .status(status)
      .set({ ...headers, 'Cache-Control': 'no-store' })
      .json(body);
  },
);
