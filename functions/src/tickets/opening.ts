import { randomUUID } from 'node:crypto';
import { isStaff } from '@models/accounts/Access';
import { STAFF_ROLES } from '@models/accounts/User';
import { NO_ESCALATION } from '@models/alerts/Escalation';
import { defineCollection } from '@models/common/Collection';
import type { PayloadOf } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { eventId, type HistoryEvent } from '@models/history/HistoryEvent';
import type { Machine } from '@models/machines/Machine';
import { foldTicket } from '@models/sla/TicketClocks';
import { storedStanding, type Ticket, tickets } from '@models/tickets/Ticket';
import type { TicketInternals } from '@models/tickets/TicketInternals';
import { openTicket } from '@models/tickets/TicketOperations';
import { idsWithRole, raiseAlert } from '@server/alerts/raiseAlert';
import { loadCustomerPerson } from '@server/contacts/people';
import { loadErpEndpoint } from '@server/erp/queueWebhook';
import { newLog } from '@server/history/machineLog';
import { machineReads } from '@server/machines/loadMachine';
import type { Context } from '@server/pipeline/context';
import { divertOpening } from '@server/triage/appRequests';
import { type Desk, handleAtDesk } from './desk';
import { addLink, factsAbout } from './links';
import { indexTags, indexTicket } from './search/wordIndex';
import { loadMachineInService, termsFor } from './terms';
import { TicketCase } from './ticketCase';
import { receive, uploadReads, withoutEmpty } from './writing';

type Opening = PayloadOf<typeof openTicket> & {
  /** When the request reached the organisation, if before this command. The clocks start then. */
  arrivedAt?: number;
};

/** The last number given out. Its id is the organisation's. */
export const ticketCounters = defineCollection<{ id: string; last: number }>(
  'ticketCounters',
  { unindexed: ['last'] },
);

async function takeNumber({ work, caller }: Context): Promise<number> {
  const last = ((await work.get(ticketCounters, caller.orgId))?.last ?? 0) + 1;
  work.put(ticketCounters, { id: caller.orgId, last });
  return last;
}

/** Defaults to the caller. Null only where no person is involved, as for a sensor's ticket. */
async function resolveRequester(
  context: Context,
  { customerId }: Machine,
  requesterId: string | null,
): Promise<Ticket['requester']> {
  const { caller, actorType } = context;
  if (requesterId && isStaff(caller)) {
    const { type } = await loadCustomerPerson(context, requesterId, customerId);
    return { type, id: requesterId };
  }
  const isPerson = actorType === 'user' || actorType === 'contact';
  return isPerson ? { type: actorType, id: caller.id } : null;
}

async function draftTicket(
  context: Context,
  opening: Opening,
): Promise<{ ticket: Ticket; fileTexts: Record<string, string> }> {
  const { ticketId: id, machineId, priority } = opening;
  const { caller, now } = context;
  const createdAt = opening.arrivedAt ?? now;
  const machine = await loadMachineInService(context, machineId);
  const [{ written, fileTexts }, terms, number, requester] = await Promise.all([
    receive(context, tickets, id, opening),
    termsFor(context, machine),
    takeNumber(context),
    resolveRequester(context, machine, opening.requesterId),
    loadErpEndpoint(context),
  ]);
  const course = { createdAt, priority, terms, steps: [] };
  const ticket: Ticket = {
    ...written,
    ...storedStanding(foldTicket(course, createdAt)),
    id,
    orgId: caller.orgId,
    customerId: machine.customerId,
    number,
    machineId,
    modelId: machine.modelId,
    serial: machine.serial,
    openedBy: caller.id,
    requester,
    assigneeId: null,
    title: opening.title,
    description: opening.description,
    redactedTexts: opening.title ? [] : ['title'],
    channel: opening.channel,
    chatTurnId: opening.chatTurnId,
    ...(opening.mapRunId && { mapRunId: opening.mapRunId }),
    course,
    recordedCrossings: [],
    links: [],
    mergedInto: null,
    rating: null,
    callRequest: null,
    lastActivity: { at: createdAt, by: caller.id },
    eventId: eventId(machineId, newLog(context, machineId).head().seq + 1),
    createdAt,
  };
  return { ticket, fileTexts };
}

function newInternals(
  { caller }: Context,
  { id, orgId, requester }: Ticket,
): TicketInternals {
  const isStaffRequest = isStaff(caller) && requester?.id === caller.id;
  return {
    id,
    orgId,
    tags: [],
    followerIds: [],
    participantIds:
      requester?.type === 'user' && !isStaffRequest ? [requester.id] : [],
    ccIds: [],
    proposedCc: [],
    mailReferences: [],
    lastNote: null,
    ...NO_ESCALATION,
  };
}

const openingFacts = (ticket: Ticket): HistoryEvent['facts'] => ({
  priority: ticket.priority,
  requesterId: ticket.requester?.id ?? null,
  writtenAt: ticket.writtenAt,
  responseDueAt: ticket.responseDueAt,
  resolveDueAt: ticket.resolveDueAt,
  policyId: ticket.course.terms.policyId,
  planId: ticket.course.terms.planId,
  chatTurnId: ticket.chatTurnId,
});

/** The one way a ticket comes to be, whatever its channel. */
export async function openCase(
  desk: Desk,
  opening: Opening,
  origin?: Ticket,
): Promise<TicketCase> {
  const [{ ticket, fileTexts }, staffIds] = await Promise.all([
    draftTicket(desk, opening),
    idsWithRole(desk, STAFF_ROLES),
  ]);
  const { title, description, channel } = ticket;
  const internals = newInternals(desk, ticket);
  const opened = new TicketCase({ ...desk, channel }, ticket, internals);
  opened.update(ticket);
  opened.updateInternals(internals);
  const event = opened.record('ticket.opened', {
    facts: { ...openingFacts(ticket), ...(origin && factsAbout(origin)) },
    texts: withoutEmpty({ title, description, ...fileTexts }),
  });
  raiseAlert(desk, event, [...staffIds, ...internals.participantIds]);
  indexTicket(desk, ticket);
  desk.cases.push(opened);
  return opened;
}

/** For a customer's reply to a closed ticket. The reply becomes its first message. */
export async function openFollowUp(
  desk: Desk,
  origin: TicketCase,
): Promise<TicketCase> {
  const { machineId, title, priority, channel } = origin.ticket;
  const followUp = await openCase(
    desk,
    {
      ticketId: randomUUID(),
      machineId,
      title,
      description: '',
      priority,
      channel: desk.channel === 'system' ? channel : desk.channel,
      requesterId: null,
      chatTurnId: null,
      attachmentKeys: [],
      writtenAt: null,
    },
    origin.ticket,
  );
  const { tags, followerIds, ccIds } = origin.internals;
  followUp.updateInternals({ tags, followerIds, ccIds });
  indexTags(desk, followUp.ticket, tags);
  addLink(followUp, 'origin', origin.ticket);
  addLink(origin, 'followUp', followUp.ticket);
  origin.record('ticket.followedUp', { facts: factsAbout(followUp.ticket) });
  return followUp;
}

export const openingHandler = handleAtDesk(openTicket, {
  reads: opening => [
    [tickets, opening.ticketId],
    ...machineReads(opening),
    ...uploadReads(opening),
  ],
  async apply(desk, opening) {
    const { caller, channel } = desk;
    const isFirstHand =
      opening.channel === channel &&
      (opening.requesterId ?? caller.id) === caller.id;
    if (!isStaff(caller) && !isFirstHand) {
      throw new Refusal('forbidden');
    }
    if (await divertOpening(desk, opening)) {
      return { ticketId: opening.ticketId, number: null };
    }
    const { ticket } = await openCase(desk, opening);
    return { ticketId: ticket.id, number: ticket.number };
  },
});
