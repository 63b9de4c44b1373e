import { NO_ESCALATION } from '@models/alerts/Escalation';
import { Refusal } from '@models/common/Refusal';
import { type TriageItem, triageItems } from '@models/triage/TriageItem';
import {
  convertTriageItem,
  dismissTriageItem,
  joinTriageItem,
} from '@models/triage/TriageOperations';
import { tickets } from '@models/tickets/Ticket';
import {
  belongsToCustomer,
  findOrCreatePerson,
  findPerson,
  findPersonByAddress,
  type Person,
} from '@server/contacts/people';
import { newLog } from '@server/history/machineLog';
import { machineReads } from '@server/machines/loadMachine';
import { type Context, loadVisible } from '@server/pipeline/context';
import { handle, type Read } from '@server/pipeline/handler';
import { type Desk, handleAtDesk, ticketReads } from '@server/tickets/desk';
import { loadLatestCase } from '@server/tickets/messages';
import { loadMachineInService } from '@server/tickets/terms';
import type { TicketCase } from '@server/tickets/ticketCase';
import { markDismissed } from './enqueue';
import { actAs, fileAsNote, fileAsReply, fileAsTicket } from './filing';
import { withdrawTriageAlerts } from './triageAlerts';

const getItemReads = ({ itemId }: { itemId: string }): Read[] => [
  [triageItems, itemId],
];

async function loadUnfiledItem(
  context: Context,
  itemId: string,
): Promise<TriageItem> {
  const item = await loadVisible(context, triageItems, itemId);
  if (item.state === 'filed') {
    throw new Refusal('alreadyTriaged');
  }
  return item;
}

/** Looks the address up again, since staff may have added the contact after the item arrived. */
async function findSender(
  context: Context,
  { senderId, mail }: TriageItem,
): Promise<Person | null> {
  if (mail?.from) {
    return findPersonByAddress(context, mail.from.address);
  }
  return senderId ? findPerson(context, senderId) : null;
}

/** The item's sender as one of this customer's people. An unknown address becomes their contact. */
async function adoptSender(
  context: Context,
  item: TriageItem,
  customerId: string | null,
): Promise<Person> {
  const sender = await findSender(context, item);
  if (belongsToCustomer(sender, customerId)) {
    return sender;
  }
  if (sender || !customerId || !item.mail?.from) {
    throw new Refusal('senderNotOfCustomer');
  }
  return findOrCreatePerson(
    context,
    item.mail.from,
    customerId,
    item.mail.language,
  );
}

/** Empties the item, so that a later redaction in the ticket leaves no copy. */
async function markFiled(
  desk: Desk,
  item: TriageItem,
  { ticket }: TicketCase,
): Promise<{ ticketId: string }> {
  newLog(desk, ticket.machineId).append({
    kind: 'ticket.triaged',
    refId: ticket.id,
    customerId: ticket.customerId,
    audience: 'staff',
    facts: { number: ticket.number, arrivedAt: item.arrivedAt },
  });
  desk.work.put(triageItems, {
    ...item,
    ...NO_ESCALATION,
    state: 'filed',
    ticketId: ticket.id,
    title: '',
    text: '',
    mail: null,
    files: [],
    attachmentKeys: [],
    nextCheckAt: null,
  });
  await withdrawTriageAlerts(desk, item);
  return { ticketId: ticket.id };
}

export const triageHandlers = [
  handleAtDesk(convertTriageItem, {
    reads: payload => [...getItemReads(payload), ...machineReads(payload)],
    async apply(desk, { itemId, machineId, requesterId, title, priority }) {
      const item = await loadUnfiledItem(desk, itemId);
      const { customerId } = await loadMachineInService(desk, machineId);
      if (
        item.reason === 'machineUnavailable' &&
        customerId &&
        customerId !== item.customerId
      ) {
        throw new Refusal('senderNotOfCustomer');
      }
      const sender = await findSender(desk, item);
      const isForSender =
        customerId !== null &&
        (requesterId === null || requesterId === sender?.id);
      const authorDesk = isForSender
        ? actAs(desk, await adoptSender(desk, item, customerId), item.channel)
        : desk;
      const ticketCase = await fileAsTicket(
        authorDesk,
        { ...item, title, priority },
        { ticketId: itemId, machineId, requesterId },
      );
      return markFiled(desk, item, ticketCase);
    },
  }),

  handleAtDesk(joinTriageItem, {
    reads: payload => [...getItemReads(payload), ...ticketReads(payload)],
    async apply(desk, { itemId, ticketId, asNote }) {
      const item = await loadUnfiledItem(desk, itemId);
      if (asNote) {
        const noteDesk = { ...desk, channel: item.channel };
        return markFiled(
          desk,
          item,
          await fileAsNote(noteDesk, item, ticketId, itemId),
        );
      }
      const { customerId } = await loadVisible(desk, tickets, ticketId);
      const senderDesk = actAs(
        desk,
        await adoptSender(desk, item, customerId),
        item.channel,
      );
      const latestCase = await loadLatestCase(senderDesk, ticketId);
      return markFiled(
        desk,
        item,
        await fileAsReply(senderDesk, item, latestCase, itemId),
      );
    },
  }),

  handle(dismissTriageItem, {
    reads: getItemReads,
    async apply(context, { itemId, dismissed }) {
      const { work, now } = context;
      const item = await loadUnfiledItem(context, itemId);
      if (dismissed) {
        work.put(triageItems, markDismissed(item, now));
        await withdrawTriageAlerts(context, item);
      } else if (item.state === 'dismissed') {
        work.put(triageItems, {
          ...item,
          state: 'waiting',
          nextCheckAt: item.clock.amberAt,
        });
      }
      return null;
    },
  }),
];
