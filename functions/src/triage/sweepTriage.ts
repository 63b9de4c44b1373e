import { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { TICKET_RULES } from '@models/tickets/TicketEvents';
import {
  triageByNextCheck,
  type TriageItem,
  triageItems,
} from '@models/triage/TriageItem';
import { discardUpload } from '@server/media/attachments';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { perform } from '@server/pipeline/perform';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { raiseTriageAlert } from './triageAlerts';

async function deleteItem(context: Context, item: TriageItem): Promise<void> {
  await Promise.all(
    item.attachmentKeys.map(key => discardUpload(context, key)),
  );
  context.work.remove(triageItems, item.id);
}

async function alertOnClock(context: Context, item: TriageItem): Promise<void> {
  const { dueAt } = item.clock;
  const isBreached = context.now > dueAt;
  const checkedItem = { ...item, nextCheckAt: isBreached ? null : dueAt + 1 };
  context.work.put(triageItems, checkedItem);
  await raiseTriageAlert(
    context,
    checkedItem,
    isBreached ? 'triage.breach' : 'triage.amber',
  );
}

const checkHandler = handle(
  defineCommand({
    type: 'triage.check',
    roles: ['system'],
    payload: z.object({ itemId: idSchema }),
    result: z.null(),
  }),
  {
    reads: ({ itemId }) => [[triageItems, itemId]],
    async apply(context, { itemId }) {
      const item = await context.work.get(triageItems, itemId);
      if (
        item &&
        item.nextCheckAt !== null &&
        item.nextCheckAt <= context.now
      ) {
        const applyCheck =
          item.state === 'dismissed' ? deleteItem : alertOnClock;
        await applyCheck(context, item);
      }
      return null;
    },
  },
);

/** Raises a waiting item's amber or breach alert, or deletes a dismissed item after its retention. */
export const sweepTriageItem = (
  server: Server,
  { id: itemId, orgId }: TriageItem,
): Promise<null> =>
  perform(
    server,
    checkHandler,
    { type: 'system', id: TICKET_RULES.clocks, orgId },
    { id: null, payload: { itemId } },
  );

export const sweepTriage = (server: Server): Promise<void> =>
  forEachDue(server, triageByNextCheck, item => sweepTriageItem(server, item));
