import { union } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { changesBetween } from '@models/history/HistoryEvent';
import type { Ticket } from '@models/tickets/Ticket';
import { getMailRecipientIds } from '@models/tickets/TicketInternals';
import { mergeMove } from '@models/tickets/TicketMoves';
import {
  linkTickets,
  mergeTicket,
  moveTicket,
} from '@models/tickets/TicketOperations';
import { machineReads } from '@server/machines/loadMachine';
import { type Desk, handleAtDesk, loadCase, ticketReads } from './desk';
import { addLink, factsAbout, linksWithout } from './links';
import { indexTags, indexTicket } from './search/wordIndex';
import { loadMachineInService, termsFor } from './terms';
import { withdrawOutdatedAlerts } from './ticketAlerts';
import type { TicketCase } from './ticketCase';

type Owned = Pick<Ticket, 'customerId'>;

function requireOneCustomer(one: Owned, other: Owned): void {
  if (one.customerId !== other.customerId) {
    throw new Refusal('otherCustomer');
  }
}

async function loadPair(
  desk: Desk,
  oneId: string,
  otherId: string,
): Promise<[TicketCase, TicketCase]> {
  if (oneId === otherId) {
    throw new Refusal('sameTicket');
  }
  const [one, other] = await Promise.all([
    loadCase(desk, oneId),
    loadCase(desk, otherId),
  ]);
  requireOneCustomer(one.ticket, other.ticket);
  return [one, other];
}

function link(ticketCase: TicketCase, other: Ticket): void {
  if (ticketCase.ticket.links.every(({ ticketId }) => ticketId !== other.id)) {
    addLink(ticketCase, 'related', other);
    ticketCase.record('ticket.linked', { facts: factsAbout(other) });
  }
}

function unlink(ticketCase: TicketCase, other: Ticket): void {
  const links = linksWithout(ticketCase.ticket, other);
  if (links.length < ticketCase.ticket.links.length) {
    ticketCase.update({ links });
    ticketCase.record('ticket.unlinked', { facts: factsAbout(other) });
  }
}

function merge(desk: Desk, source: TicketCase, target: TicketCase): void {
  const ending = source.plan({ kind: 'closeDuplicate' });
  const takingOver = target.plan(
    mergeMove(source.ticket.id, source.ticket.course, desk.now),
  );

  // Before the source closes, which deletes its call request.
  target.update({
    callRequest: target.ticket.callRequest ?? source.ticket.callRequest ?? null,
  });
  source.record('ticket.mergedInto', { facts: factsAbout(target.ticket) });
  source.advance(ending);
  source.update({ mergedInto: target.ticket.id });
  addLink(source, 'mergedInto', target.ticket);

  target.record('ticket.mergedFrom', {
    changes: target.dueTimeChanges(takingOver),
    facts: factsAbout(source.ticket),
  });
  target.advance(takingOver);
  target.update({ lastActivity: target.nextActivity() });
  addLink(target, 'mergedFrom', source.ticket);

  const [kept, brought] = [target.internals, source.internals];
  target.updateInternals({
    tags: union(kept.tags, brought.tags),
    followerIds: union(kept.followerIds, brought.followerIds),
    participantIds: union(kept.participantIds, brought.participantIds),
    ccIds: union(kept.ccIds, getMailRecipientIds(source)).filter(
      id => id !== target.ticket.requester?.id,
    ),
  });
  indexTags(desk, target.ticket, target.internals.tags);
}

async function move(
  desk: Desk,
  ticketCase: TicketCase,
  machineId: string,
): Promise<void> {
  const machine = await loadMachineInService(desk, machineId);
  requireOneCustomer(ticketCase.ticket, machine);
  const terms = await termsFor(desk, machine);
  const progress = ticketCase.plan({ kind: 'terms', terms });
  const place = { machineId, modelId: machine.modelId, serial: machine.serial };
  const changes = {
    ...changesBetween(ticketCase.ticket, place, ['machineId', 'serial']),
    ...ticketCase.dueTimeChanges(progress),
  };
  for (const logId of [ticketCase.ticket.machineId, machineId]) {
    ticketCase.record('ticket.moved', { changes }, logId);
  }
  ticketCase.update(place);
  ticketCase.advance(progress);
  indexTicket(desk, ticketCase.ticket);
  await withdrawOutdatedAlerts(desk, ticketCase.ticket);
}

export const relationHandlers = [
  handleAtDesk(linkTickets, {
    reads: payload => [
      ...ticketReads(payload),
      ...ticketReads({ ticketId: payload.otherId }),
    ],
    async apply(desk, { ticketId, otherId, linked }) {
      const [one, other] = await loadPair(desk, ticketId, otherId);
      const change = linked ? link : unlink;
      change(one, other.ticket);
      change(other, one.ticket);
      return null;
    },
  }),

  handleAtDesk(mergeTicket, {
    reads: payload => [
      ...ticketReads(payload),
      ...ticketReads({ ticketId: payload.intoId }),
    ],
    async apply(desk, { ticketId, intoId }) {
      merge(desk, ...(await loadPair(desk, ticketId, intoId)));
      return null;
    },
  }),

  handleAtDesk(moveTicket, {
    reads: payload => [
      ...ticketReads(payload),
      ...machineReads({ machineId: payload.toMachineId }),
    ],
    async apply(desk, { ticketId, toMachineId }) {
      const ticketCase = await loadCase(desk, ticketId);
      if (ticketCase.ticket.machineId !== toMachineId) {
        await move(desk, ticketCase, toMachineId);
      }
      return null;
    },
  }),
];
