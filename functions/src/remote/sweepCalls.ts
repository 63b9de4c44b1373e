import { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import {
  type ArSession,
  arSessions,
  sessionsByNextCheck,
} from '@models/remote/ArSession';
import { arCaptions, captionsNewestFirst } from '@models/remote/Caption';
import { loadVisible } from '@server/pipeline/context';
import { perform } from '@server/pipeline/perform';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { type Desk, handleAtDesk } from '@server/tickets/desk';
import { listSessionReads } from './callAccess';
import { endCall, getCallTimeout } from './ending';

/** Deletes one page. The session stays due until the last page is gone. */
async function deleteCaptions(
  { work }: Desk,
  session: ArSession,
): Promise<void> {
  const query = captionsNewestFirst({ sessionId: session.id });
  const captions = await work.query(query);
  captions.forEach(({ id }) => work.remove(arCaptions, id));
  if (captions.length < query.pageSize) {
    work.put(arSessions, { ...session, nextCheckAt: null });
  }
}

async function endIfTimedOut(desk: Desk, session: ArSession): Promise<void> {
  const { dueAt, outcome, endedAt } = await getCallTimeout(desk, session);
  if (dueAt > desk.now) {
    desk.work.put(arSessions, { ...session, nextCheckAt: dueAt });
  } else {
    await endCall(desk, session, outcome, endedAt);
  }
}

const checkHandler = handleAtDesk(
  defineCommand({
    type: 'remote.check',
    roles: ['system'],
    payload: z.object({ sessionId: idSchema }),
    result: z.null(),
  }),
  {
    reads: listSessionReads,
    async apply(desk, { sessionId }) {
      const session = await loadVisible(desk, arSessions, sessionId);
      // A concurrent sweep may have handled it since the query.
      if (session.nextCheckAt === null || session.nextCheckAt > desk.now) {
        return null;
      }
      const check = session.status === 'ended' ? deleteCaptions : endIfTimedOut;
      await check(desk, session);
      return null;
    },
  },
);

export const sweepCall = (
  server: Server,
  { id: sessionId, orgId }: ArSession,
): Promise<null> =>
  perform(
    server,
    checkHandler,
    { type: 'system', id: 'callTimeout', orgId },
    { id: null, payload: { sessionId } },
  );

export const sweepCalls = (server: Server): Promise<void> =>
  forEachDue(server, sessionsByNextCheck, session =>
    sweepCall(server, session),
  );
