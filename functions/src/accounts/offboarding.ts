import { z } from 'zod';
import { memberOf, type Role, STAFF_ROLES, users } from '@models/accounts/User';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { TICKET_RULES } from '@models/tickets/TicketEvents';
import { revokeApiKeysOf } from '@server/api/apiKeys';
import { releaseShifts } from '@server/onCall/releaseShifts';
import { perform } from '@server/pipeline/perform';
import type { Server } from '@server/server';
import { releaseTickets } from '@server/tickets/assignment';
import { type Desk, handleAtDesk } from '@server/tickets/desk';
import { releaseWorkOrders } from '@server/workOrders/schedulingHandlers';
import { revokeInvitesOf } from './invites';

export interface OffboardingTask {
  kind: 'offboarding';
  userId: string;
}

interface OffboardingStep {
  /** An active user with one of these roles keeps the records. */
  keptBy: readonly Role[];
  /** Releases one page of the user's records, and returns how many it changed. */
  releasePage(desk: Desk, userId: string): Promise<number>;
}

const OFFBOARDING_STEPS: OffboardingStep[] = [
  { keptBy: ['admin'], releasePage: revokeApiKeysOf },
  { keptBy: STAFF_ROLES, releasePage: releaseTickets },
  { keptBy: STAFF_ROLES, releasePage: releaseWorkOrders },
  { keptBy: STAFF_ROLES, releasePage: releaseShifts },
  { keptBy: ['admin'], releasePage: revokeInvitesOf },
];

const releaseHandler = handleAtDesk(
  defineCommand({
    type: 'member.releasePage',
    roles: ['system'],
    payload: z.object({ userId: idSchema }),
    result: z.object({ isDone: z.boolean() }),
  }),
  {
    reads: ({ userId }) => [[users, userId]],
    async apply(desk, { userId }) {
      const user = await desk.work.get(users, userId);
      const role = user && memberOf(user)?.role;
      const steps = OFFBOARDING_STEPS.filter(
        ({ keptBy }) => !role || !keptBy.includes(role),
      );
      for (const { releasePage } of steps) {
        if ((await releasePage(desk, userId)) > 0) {
          return { isDone: false };
        }
      }
      return { isDone: true };
    },
  },
);

/** Releases what the user's current role may not hold, one page per commit. It is idempotent. */
export async function offboardUser(
  server: Server,
  orgId: string,
  { userId }: OffboardingTask,
): Promise<void> {
  const sender = {
    type: 'system',
    id: TICKET_RULES.offboarding,
    orgId,
  } as const;
  let isDone = false;
  while (!isDone) {
    ({ isDone } = await perform(server, releaseHandler, sender, {
      id: null,
      payload: { userId },
    }));
  }
}
