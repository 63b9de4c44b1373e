import type { Operation, PayloadOf, ResultOf } from '@models/common/Operation';
import { erpEndpoints } from '@models/erp/ErpEndpoint';
import { historyHeads } from '@models/history/HistoryEvent';
import { tickets } from '@models/tickets/Ticket';
import { ticketInternals } from '@models/tickets/TicketInternals';
import type { TicketReference } from '@models/tickets/TicketOperations';
import { queueTicketWebhook } from '@server/erp/ticketWebhooks';
import { queueTicketMail } from '@server/mail/outbound/queueTicketMail';
import { suppressAlertMail } from '@server/alerts/raiseAlert';
import { updateTicketEscalation } from '@server/alerts/ticketEscalation';
import {
  type Context,
  loadInOrganization,
  loadVisible,
} from '@server/pipeline/context';
import { handle, type Handler, type Read } from '@server/pipeline/handler';
import { releaseReopenedTicket } from './reopenedAssignee';
import { mailResolution } from './resolutionMail';
import { raiseTicketAlerts } from './ticketAlerts';
import { TicketCase } from './ticketCase';

/** A command's context, with the tickets that it has taken up. */
export interface Desk extends Context {
  cases: TicketCase[];
}

interface Steps<O extends Operation> {
  reads: (payload: PayloadOf<O>) => Read[];
  apply: (desk: Desk, payload: PayloadOf<O>) => Promise<ResultOf<O>>;
}

/** Returns the ids of the people who are mailed. */
async function queueMail(
  context: Context,
  ticketCase: TicketCase,
): Promise<string[]> {
  const recipientIds = await queueTicketMail(context, ticketCase);
  const requesterId = ticketCase.ticket.requester?.id;
  if (!requesterId || recipientIds.includes(requesterId)) {
    return recipientIds;
  }
  const isRequesterMailed = await mailResolution(context, ticketCase);
  return isRequesterMailed ? [...recipientIds, requesterId] : recipientIds;
}

async function notifyPeople(
  context: Context,
  ticketCase: TicketCase,
): Promise<void> {
  const [mailedIds] = await Promise.all([
    queueMail(context, ticketCase),
    raiseTicketAlerts(context, ticketCase),
    queueTicketWebhook(context, ticketCase),
  ]);
  suppressAlertMail(context, ticketCase.events, mailedIds);
  await updateTicketEscalation(context, ticketCase);
}

/** Like `handle`, and then tells people what has happened to the tickets. */
export const handleAtDesk = <O extends Operation>(
  operation: O,
  { reads, apply }: Steps<O>,
): Handler<O> =>
  handle(operation, {
    reads,
    organizationReads: [erpEndpoints],
    async apply(context, payload) {
      const desk: Desk = { ...context, cases: [] };
      const result = await apply(desk, payload);
      await Promise.all(
        desk.cases.map(async ticketCase => {
          await releaseReopenedTicket(context, ticketCase);
          await notifyPeople(context, ticketCase);
        }),
      );
      return result;
    },
  });

export const ticketReads = ({
  ticketId,
  machineId,
}: TicketReference): Read[] => [
  [tickets, ticketId],
  [ticketInternals, ticketId],
  ...(machineId ? [[historyHeads, machineId] as const] : []),
];

/** For what only staff may know: catching up would show the customer when it happened. */
export async function loadQuietly(
  desk: Desk,
  ticketId: string,
): Promise<TicketCase> {
  const { work } = desk;
  const [ticket, internals] = await Promise.all([
    loadVisible(desk, tickets, ticketId),
    loadInOrganization(desk, ticketInternals, ticketId),
  ]);
  // A head guards the ticket only if it was read no later than the ticket.
  if (!work.current(historyHeads, ticket.machineId)) {
    work.guard(tickets, ticket);
    work.guard(ticketInternals, internals);
    await work.get(historyHeads, ticket.machineId);
  }
  const ticketCase = new TicketCase(desk, ticket, internals);
  desk.cases.push(ticketCase);
  return ticketCase;
}

/** The ticket as it stands now, however late the sweep is. */
export async function loadCase(
  desk: Desk,
  ticketId: string,
): Promise<TicketCase> {
  const ticketCase = await loadQuietly(desk, ticketId);
  ticketCase.catchUp();
  return ticketCase;
}
