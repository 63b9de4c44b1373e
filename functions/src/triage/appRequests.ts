import { isStaff, maySee } from '@models/accounts/Access';
import type { PayloadOf } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { IN_SERVICE, type Machine, machines } from '@models/machines/Machine';
import { type Ticket, tickets } from '@models/tickets/Ticket';
import { ticketMessages } from '@models/tickets/TicketMessage';
import type { openTicket, sendMessage } from '@models/tickets/TicketOperations';
import {
  type IncomingRequest,
  type TriageItem,
  triageItems,
} from '@models/triage/TriageItem';
import type { Context } from '@server/pipeline/context';
import { addToTriage } from './enqueue';

type Submission = Pick<
  IncomingRequest,
  'title' | 'text' | 'priority' | 'attachmentKeys'
> & {
  writtenAt: number | null;
};

/** Staff and API clients get the refusal instead of a triage item. */
const isDivertible = ({ caller, actorType }: Context): boolean =>
  !isStaff(caller) && actorType !== 'apiKey';

async function addAppRequest(
  context: Context,
  id: string,
  ticketId: string | null,
  submission: Submission,
): Promise<void> {
  const { work, caller, now } = context;
  // The item's id becomes a ticket's or a message's, so it must be free in both collections.
  const existing = await Promise.all([
    work.get(tickets, id),
    work.get(ticketMessages, id),
  ]);
  if (existing.some(record => record !== null)) {
    throw new Refusal('alreadySent');
  }
  await addToTriage(
    context,
    id,
    {
      ...submission,
      channel: 'app',
      writtenAt: Math.min(submission.writtenAt ?? now, now),
      arrivedAt: now,
      mail: null,
    },
    {
      reason: 'machineUnavailable',
      senderId: caller.id,
      customerId: caller.customerId,
      ticketId,
    },
  );
}

/** Whether the machine is the caller's but archived, or was theirs before a transfer. */
const isFormerMachine = ({ caller }: Context, machine: Machine): boolean =>
  maySee(caller, machine)
    ? machine.state === 'archived'
    : !!machine.formerCustomerIds?.some(id => id === caller.customerId);

/** Sends a customer's ticket for their archived or resold machine to triage, and returns whether it did. */
export async function divertOpening(
  context: Context,
  opening: PayloadOf<typeof openTicket>,
): Promise<boolean> {
  const {
    ticketId,
    machineId,
    title,
    description,
    priority,
    attachmentKeys,
    writtenAt,
  } = opening;
  const machine = await context.work.get(machines, machineId);
  if (
    !isDivertible(context) ||
    !machine ||
    !isFormerMachine(context, machine)
  ) {
    return false;
  }
  const text = `${machine.serial}\n\n${description}`.trim();
  await addAppRequest(context, ticketId, null, {
    title,
    text,
    priority,
    attachmentKeys,
    writtenAt,
  });
  return true;
}

/** False if the caller's reply needs a follow-up ticket, and the machine is archived or no longer theirs. */
export async function canContinueTicket(
  context: Context,
  ticket: Ticket,
): Promise<boolean> {
  const { work, caller } = context;
  if (!isDivertible(context) || ticket.status !== 'closed') {
    return true;
  }
  const machine = await work.get(machines, ticket.machineId);
  return (
    machine !== null &&
    IN_SERVICE.includes(machine.state) &&
    maySee(caller, machine)
  );
}

/** The triage item that stands in for the caller's ticket `ticketId`, if that ticket was diverted. */
export async function findDivertedOpening(
  { work, caller }: Context,
  ticketId: string,
): Promise<TriageItem | null> {
  if (isStaff(caller) || (await work.get(tickets, ticketId))) {
    return null;
  }
  const item = await work.get(triageItems, ticketId);
  return item && maySee(caller, item) ? item : null;
}

/** Sends a customer's reply to triage, with the title and priority of its `parent` ticket or item. */
export const divertReply = (
  context: Context,
  {
    ticketId,
    messageId,
    body,
    attachmentKeys,
    writtenAt,
  }: PayloadOf<typeof sendMessage>,
  { title, priority }: Pick<Ticket, 'title' | 'priority'>,
): Promise<void> =>
  addAppRequest(context, messageId, ticketId, {
    title,
    text: body,
    priority,
    attachmentKeys,
    writtenAt,
  });
