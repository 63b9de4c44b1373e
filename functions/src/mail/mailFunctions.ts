import { onRequest } from 'firebase-functions/v2/https';
import { runningServer } from '@server/runtime';

export const mailIntake = onRequest(
  // Parsing a mail at the size limit takes a few hundred megabytes.
  { memory: '2GiB', concurrency: 4, timeoutSeconds: 120 },
  async ({ method, path, headers, rawBody }, response) => {
    const { handleIntakeRequest } = await import('./inbound/httpIntake');
    const result = await handleIntakeRequest(runningServer(), {
      method,
      path,
      headers: headers as Record<string, string>,
      body: rawBody ?? Buffer.alloc(0),
    });
    response
      .status(result.status)
      .set(result.headers ?? {})
      .json(result.body);
  },
);
