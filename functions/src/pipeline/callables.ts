import {
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/v2/https';
import { z } from 'zod';
import { idSchema, parseOrRefuse } from '@models/common/Fields';
import type { Endpoint, Reply } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { SECOND } from '@models/common/Time';
import { runningServer } from '@server/runtime';
import { handlerFor } from '@server/subjects';
import type { Sender } from './handler';
import { perform } from './perform';

const envelopeSchema = z.object({
  id: idSchema,
  type: z.string(),
  payload: z.unknown(),
});

function senderOf(
  endpoint: Endpoint,
  { auth, rawRequest }: CallableRequest,
): Sender {
  if (endpoint === 'signIn') {
    // Google's front end appends the true address; earlier entries are the caller's own claims.
    const address = rawRequest.get('x-forwarded-for')?.split(',').pop()?.trim();
    return { type: 'visitor', id: address ?? 'direct' };
  }
  if (!auth) {
    throw new Refusal('signedOut');
  }
  const authenticatedAt: number =
    auth.token.signedInAt ?? auth.token.auth_time * SECOND;
  return { type: 'user', id: auth.uid, authenticatedAt };
}

const serve =
  (endpoint: Endpoint) =>
  async (call: CallableRequest): Promise<Reply> => {
    const server = runningServer();
    try {
      const sender = senderOf(endpoint, call);
      const envelope = parseOrRefuse(envelopeSchema, call.data);
      const handler = handlerFor(envelope.type);
      if (handler?.operation.endpoint !== endpoint) {
        throw new Refusal('invalid', { field: 'type' });
      }
      return {
        result: await perform(server, handler, sender, envelope),
        serverTime: server.now(),
      };
    } catch (error) {
      throw error instanceof Refusal
        ? new HttpsError('failed-precondition', error.message, error.reason)
        : error;
    }
  };

export const command = onCall(serve('command'));
export const request = onCall(
  { memory: '1GiB', timeoutSeconds: 120 },
  serve('request'),
);
export const signIn = onCall(serve('signIn'));
