import { maySee } from '@models/accounts/Access';
import { memberOf, users } from '@models/accounts/User';
import { supportedLanguage } from '@models/common/Language';
import { ticketLabel } from '@models/tickets/Ticket';
import { addEffect } from '@server/effects/effect';
import { newLog } from '@server/history/machineLog';
import { type Context, loadOrganization } from '@server/pipeline/context';
import { RESOLUTION_MAILS } from './resolutionStrings';
import type { TicketCase } from './ticketCase';

/** Mails a requester who uses the app through the host's server, if this command has resolved the ticket. Returns whether a mail was queued. */
export async function mailResolution(
  context: Context,
  { ticket, events }: TicketCase,
): Promise<boolean> {
  const wasResolved = events.some(
    ({ changes }) => changes.status?.to === 'resolved',
  );
  if (!wasResolved || ticket.requester?.type !== 'user') {
    return false;
  }
  const [user, organization] = await Promise.all([
    context.work.get(users, ticket.requester.id),
    loadOrganization(context),
  ]);
  const member = user && memberOf(user);
  if (
    !member ||
    !maySee(member, ticket) ||
    !user.email ||
    !context.server.mailer
  ) {
    return false;
  }
  const appUrl = context.server.settings.APP_URL.replace(/\/$/, '');
  const wording = RESOLUTION_MAILS[supportedLanguage(user.language)]({
    maker: organization.name,
    label: ticketLabel(ticket),
    serial: ticket.serial,
    link: `${appUrl}/tickets/${ticket.id}`,
    head: newLog(context, ticket.machineId).head(),
  });
  addEffect(context, { kind: 'mail', mail: { to: user.email, ...wording } });
  return true;
}
