import { createHmac } from 'node:crypto';
import { union } from 'es-toolkit';
import type { ResultOf } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { MINUTE, SECOND } from '@models/common/Time';
import { arSessions, CALL_LIMITS } from '@models/remote/ArSession';
import {
  addCallFrame,
  getIceConfiguration,
  setCallLanguage,
} from '@models/remote/RemoteOperations';
import { sideOf } from '@models/tickets/Ticket';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { listSessionReads, loadActiveCall } from './callAccess';

/** The app asks for new credentials at each connection attempt. */
const TURN_CREDENTIAL_TTL_MS = 30 * MINUTE;

type IceConfiguration = ResultOf<typeof getIceConfiguration>;

/** Uses the shared-secret scheme of coturn's `use-auth-secret`. */
function listTurnServers({
  server,
  caller,
  now,
}: Context): IceConfiguration['iceServers'] {
  const { TURN_URLS: urls, TURN_SECRET: secret } = server.settings;
  if (!urls || !secret) {
    return [];
  }
  const expirySeconds = Math.floor((now + TURN_CREDENTIAL_TTL_MS) / SECOND);
  const username = `${expirySeconds}:${caller.id}`;
  const credential = createHmac('sha1', secret)
    .update(username)
    .digest('base64');
  return [{ urls, username, credential }];
}

export const inCallHandlers = [
  handle(getIceConfiguration, {
    reads: listSessionReads,
    async apply(context, { sessionId }): Promise<IceConfiguration> {
      await loadActiveCall(context, sessionId);
      const { STUN_URLS, TURN_RELAY_ONLY } = context.server.settings;
      const stunServers = STUN_URLS ? [{ urls: STUN_URLS }] : [];
      return {
        iceServers: [...stunServers, ...listTurnServers(context)],
        iceTransportPolicy: TURN_RELAY_ONLY ? 'relay' : 'all',
      };
    },
  }),

  handle(setCallLanguage, {
    reads: listSessionReads,
    async apply(context, { sessionId, language }) {
      const session = await loadActiveCall(context, sessionId);
      context.work.put(arSessions, {
        ...session,
        languages: { ...session.languages, [sideOf(context.caller)]: language },
      });
      return null;
    },
  }),

  handle(addCallFrame, {
    reads: listSessionReads,
    async apply(context, { sessionId, messageId }) {
      const session = await loadActiveCall(context, sessionId);
      const frameMessageIds = union(session.frameMessageIds, [messageId]);
      if (frameMessageIds.length > CALL_LIMITS.frameCount) {
        throw new Refusal('callLimitReached');
      }
      context.work.put(arSessions, { ...session, frameMessageIds });
      return null;
    },
  }),
];
