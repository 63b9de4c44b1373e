import { NO_ESCALATION } from '@models/alerts/Escalation';
import { Refusal } from '@models/common/Refusal';
import { DAY } from '@models/common/Time';
import { foldTicket } from '@models/sla/TicketClocks';
import {
  DISMISSED_RETENTION_DAYS,
  type IncomingRequest,
  type TriageHints,
  type TriageItem,
  triageItems,
} from '@models/triage/TriageItem';
import { attachUpload } from '@server/media/attachments';
import type { Context } from '@server/pipeline/context';
import { termsFor } from '@server/tickets/terms';
import { raiseTriageAlert } from './triageAlerts';

export const markDismissed = (item: TriageItem, now: number): TriageItem => ({
  ...item,
  ...NO_ESCALATION,
  state: 'dismissed',
  nextCheckAt: now + DISMISSED_RETENTION_DAYS * DAY,
});

async function createItem(
  context: Context,
  id: string,
  request: IncomingRequest,
  hints: TriageHints,
): Promise<TriageItem> {
  const { orgId } = context.caller;
  const { arrivedAt, priority, attachmentKeys } = request;
  if (await context.work.get(triageItems, id)) {
    throw new Refusal('alreadySent');
  }
  const [terms, attached] = await Promise.all([
    termsFor(context, { orgId, subscriptionId: null }),
    Promise.all(
      attachmentKeys.map(key => attachUpload(context, key, triageItems, id)),
    ),
  ]);
  const course = { createdAt: arrivedAt, priority, terms, steps: [] };
  const clock = foldTicket(course, arrivedAt).clocks.response;
  return {
    ...request,
    ...hints,
    ...NO_ESCALATION,
    id,
    orgId,
    audience: request.mail ? 'staff' : 'everyone',
    state: 'waiting',
    files: attached.map(({ file }) => file),
    clock,
    nextCheckAt: clock.amberAt,
  };
}

/** Queues a request for staff and alerts them. Its attachments must be the caller's own uploads. */
export async function addToTriage(
  context: Context,
  id: string,
  request: IncomingRequest,
  hints: TriageHints,
): Promise<void> {
  const item = await createItem(context, id, request, hints);
  context.work.put(triageItems, item);
  await raiseTriageAlert(context, item, 'triage.received');
}

/** Keeps a request that needs no answer, so that staff can restore it if that was wrong. */
export async function addDismissedItem(
  context: Context,
  id: string,
  request: IncomingRequest,
  hints: TriageHints,
): Promise<void> {
  const item = await createItem(context, id, request, hints);
  context.work.put(triageItems, markDismissed(item, context.now));
}
