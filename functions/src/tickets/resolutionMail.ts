import { maySee } from '@models/accounts/Access';
import { memberOf, users } from '@models/accounts/User';
import { type Language, supportedLanguage } from '@models/common/Language';
import type { HistoryHead } from '@models/history/HistoryEvent';
import { ticketLabel } from '@models/tickets/Ticket';
import { addEffect } from '@server/effects/effect';
import { newLog } from '@server/history/machineLog';
import type { Mail } from '@server/mail/mailer';
import { MAIL_STRINGS, REOPEN_DAYS } from '@server/mail/outbound/mailStrings';
import { type Context, loadOrganization } from '@server/pipeline/context';
import type { TicketCase } from './ticketCase';

/** None of the ticket's own words: a redaction could not reach them in a mail. */
interface Resolution {
  maker: string;
  label: string;
  serial: string;
  link: string;
  head: HistoryHead;
}

const WORDING: Record<Language, (about: Resolution) => Omit<Mail, 'to'>> = {
  en: ({ maker, label, serial, link, head }) => ({
    subject: `Ticket ${label} for ${serial} is resolved`,
    text: `${maker} has resolved your ticket ${label} for the machine ${serial}.

Confirm the resolution, or reopen the ticket within ${REOPEN_DAYS} days:
${link}

${MAIL_STRINGS.en.historyProof(head)}
`,
  }),
  de: ({ maker, label, serial, link, head }) => ({
    subject: `Ticket ${label} zu ${serial} ist gelöst`,
    text: `${maker} hat Ihr Ticket ${label} zur Maschine ${serial} gelöst.

Bestätigen Sie die Lösung oder öffnen Sie das Ticket innerhalb von ${REOPEN_DAYS} Tagen wieder:
${link}

${MAIL_STRINGS.de.historyProof(head)}
`,
  }),
};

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
  if (!member || !maySee(member, ticket)) {
    return false;
  }
  const appUrl = context.server.settings.APP_URL.replace(/\/$/, '');
  const wording = WORDING[supportedLanguage(user.language)]({
    maker: organization.name,
    label: ticketLabel(ticket),
    serial: ticket.serial,
    link: `${appUrl}/tickets/${ticket.id}`,
    head: newLog(context, ticket.machineId).head(),
  });
  addEffect(context, { kind: 'mail', mail: { to: user.email, ...wording } });
  return true;
}
