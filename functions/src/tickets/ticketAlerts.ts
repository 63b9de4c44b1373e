import { profilesByName } from '@models/accounts/AccountQueries';
import { isStaff } from '@models/accounts/Access';
import { type Profile, profiles, STAFF_ROLES } from '@models/accounts/User';
import { type Alert, alerts, alertsAbout } from '@models/alerts/Alert';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import { clockBadge, namedClocks } from '@models/sla/SlaBadge';
import type { Ticket } from '@models/tickets/Ticket';
import type { TicketEventKind } from '@models/tickets/TicketEvents';
import { idsWithRole, raiseAlert } from '@server/alerts/raiseAlert';
import type { Context } from '@server/pipeline/context';
import type { TicketCase } from './ticketCase';

type Circle = (
  context: Context,
  ticketCase: TicketCase,
  event: HistoryEvent,
) => string[] | Promise<string[]>;

const CROSSING_KINDS = ['sla.amber', 'sla.breach'] as const;

const idsAmong = (values: unknown[]): string[] =>
  values.filter(value => typeof value === 'string');

export const isActiveStaff = (
  profile: Profile | null,
  orgId: string,
): boolean => profile?.orgId === orgId && profile.active && isStaff(profile);

async function activeStaffAmong(
  { work, caller }: Context,
  ids: string[],
): Promise<string[]> {
  const found = await Promise.all(ids.map(id => work.get(profiles, id)));
  return ids.filter((_, at) => isActiveStaff(found[at] ?? null, caller.orgId));
}

const watcherIds = ({ ticket, internals }: TicketCase): string[] =>
  idsAmong([ticket.assigneeId, ...internals.followerIds]);

const watchers: Circle = (_, ticketCase) => watcherIds(ticketCase);

/** Someone may have left the staff since they began to follow. */
const watchersOnStaff: Circle = (context, ticketCase) =>
  activeStaffAmong(context, watcherIds(ticketCase));

const staffIfUnassigned: Circle = (context, { ticket }) =>
  ticket.assigneeId ? [] : idsWithRole(context, STAFF_ROLES);

const admins: Circle = context => idsWithRole(context, ['admin']);

const oldAndNewAssignee: Circle = (_, __, { changes }) =>
  idsAmong(Object.values(changes.assigneeId ?? {}));

/** Until one of the customer's users takes part, all of them are told. */
const customerSide: Circle = async ({ work }, { ticket, internals }) => {
  const { orgId, customerId } = ticket;
  if (internals.participantIds.length > 0 || !customerId) {
    return internals.participantIds;
  }
  const everyone = await work.query(
    profilesByName({ orgId, customerId, active: true }),
  );
  return everyone.map(({ id }) => id);
};

const BY_KIND: Partial<Record<TicketEventKind, Circle[]>> = {
  'ticket.assigned': [oldAndNewAssignee],
  'ticket.priorityChanged': [watchers],
  'ticket.mergedFrom': [watchers],
  'ticket.rated': [watchers],
  'ticket.callRequested': [watchersOnStaff, staffIfUnassigned],
  'message.sent': [watchers, customerSide],
  'message.noted': [watchersOnStaff],
  'sla.amber': [watchersOnStaff, staffIfUnassigned],
  'sla.breach': [watchersOnStaff, staffIfUnassigned, admins],
};

/** Other changes of status come with a message or an assignment, which has its own alert. */
const BY_STATUS_CAUSE: Record<string, Circle[]> = {
  resolve: [watchers, customerSide],
  reopen: [watchers, customerSide, staffIfUnassigned],
  closeDuplicate: [watchers, customerSide],
};

function circlesFor({ kind, facts, changes }: HistoryEvent): Circle[] {
  // A resolution is recorded through in_progress, and that step needs no alert of its own.
  if (facts.cause === 'resolve' && changes.status?.to !== 'resolved') {
    return [];
  }
  const circles =
    BY_KIND[kind as TicketEventKind] ??
    BY_STATUS_CAUSE[String(facts.cause)] ??
    [];
  return facts.side === 'customer' ? [...circles, staffIfUnassigned] : circles;
}

/** Whether it tells of a crossing that the ticket's clocks no longer show. */
export function isOutdated(
  { kind, facts }: Pick<Alert, 'kind' | 'facts'>,
  { clocks }: Ticket,
  now: number,
): boolean {
  const clock = namedClocks(clocks).find(({ name }) => name === facts.clock);
  const state = clock && clockBadge(clock, now).state;
  return (
    (kind === 'sla.amber' && state !== 'amber') ||
    (kind === 'sla.breach' && state !== 'red' && state !== 'missed')
  );
}

export async function raiseTicketAlerts(
  context: Context,
  ticketCase: TicketCase,
): Promise<void> {
  const tellOf = async (event: HistoryEvent): Promise<void> => {
    const circles = await Promise.all(
      circlesFor(event).map(async circle => circle(context, ticketCase, event)),
    );
    raiseAlert(context, event, circles.flat());
  };
  await Promise.all(
    ticketCase.events
      .filter(event => !isOutdated(event, ticketCase.ticket, context.now))
      .map(tellOf),
  );
}

/** After a recount. The crossings themselves stay in the history. */
export async function withdrawOutdatedAlerts(
  { work, now }: Context,
  ticket: Ticket,
): Promise<void> {
  const raised = await work.query(
    alertsAbout({
      orgId: ticket.orgId,
      refId: ticket.id,
      kind: CROSSING_KINDS,
    }),
  );
  raised
    .filter(alert => isOutdated(alert, ticket, now))
    .forEach(({ id }) => work.remove(alerts, id));
}
