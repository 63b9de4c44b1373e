import type { SendMailOptions } from 'nodemailer';
import type { Collection, Stored } from '@models/common/Collection';
import type { MailboxFields } from '@models/mail/Mailbox';
import { saveMailbox } from '@models/mail/MailOperations';
import { historyEvents } from '@models/history/HistoryEvent';
import { tickets } from '@models/tickets/Ticket';
import { ticketMessages } from '@models/tickets/TicketMessage';
import { triageItems } from '@models/triage/TriageItem';
import { deliverEffect } from '@server/effects/deliverEffect';
import { pendingEffects } from '@server/effects/effect';
import { ingestMail } from '@server/mail/inbound/ingestMail';
import { openServer } from '@server/openServer';
import { LOOPBACK } from '../../dev/stack/addresses';
import { createContact } from './contacts';
import { isolatedDatabase } from './isolatedDatabase';
import { composeMail, SERVICE_ADDRESS } from './mailSamples';
import { MAILBOX_PASSWORD } from './smtpListener';
import { stack } from './stack';
import { openWorkshop, type Workshop } from './workshop';

export const getStackSmtpPort = () =>
  Number(new URL(stack().env.SMTP_URL).port);

/** Settings without IMAP, by default for the stack's own SMTP server. */
export const createMailboxFields = (
  smtpPort = getStackSmtpPort(),
): MailboxFields => ({
  address: SERVICE_ADDRESS,
  username: 'service',
  password: MAILBOX_PASSWORD,
  imap: null,
  smtp: { host: LOOPBACK, port: smtpPort, security: 'starttls' },
});

/**
 * A workshop with a service mailbox and a contact of its first customer. In the default, isolated
 * database no trigger runs, so mail leaves only through `deliverQueuedMail`.
 */
export async function openMailWorkshop(
  fields = createMailboxFields(),
  server = openServer({ db: isolatedDatabase() }),
) {
  const workshop = await openWorkshop(server);
  const [contact] = await Promise.all([
    createContact(workshop),
    workshop.admin.run(saveMailbox, fields),
  ]);
  return { ...workshop, contact };
}

export type MailWorkshop = Awaited<ReturnType<typeof openMailWorkshop>>;

export const getServerAt = ({ server }: Workshop, at?: number) =>
  at === undefined ? server : { ...server, now: () => at };

export function receiveSource(workshop: Workshop, source: Buffer, at?: number) {
  const server = getServerAt(workshop, at);
  return ingestMail(server, workshop.orgId, {
    source,
    size: source.length,
    arrivedAt: server.now(),
  });
}

/** Imports a mail, by default from the workshop's contact. */
export const receiveMail = async (
  workshop: MailWorkshop,
  { at, ...options }: SendMailOptions & { at?: number } = {},
) =>
  receiveSource(
    workshop,
    await composeMail({
      from: workshop.contact.email,
      text: 'It stops at 120 mm.',
      ...options,
    }),
    at,
  );

export async function listRecords<T extends Stored>(
  { server, orgId }: Workshop,
  collection: Collection<T>,
  sortField?: keyof T,
) {
  const { docs } = await server.db
    .collection(collection.name)
    .where('orgId', '==', orgId)
    .get();
  const records = docs.map(snapshot => snapshot.data() as T);
  return sortField
    ? records.sort(
        (left, right) => Number(left[sortField]) - Number(right[sortField]),
      )
    : records;
}

export const listTickets = (workshop: Workshop) =>
  listRecords(workshop, tickets, 'number');

export const listMessages = (workshop: Workshop) =>
  listRecords(workshop, ticketMessages, 'createdAt');

export const listTriageItems = (workshop: Workshop) =>
  listRecords(workshop, triageItems, 'arrivedAt');

export const listTicketEvents = async (workshop: Workshop, ticketId: string) =>
  (await listRecords(workshop, historyEvents, 'seq')).filter(
    ({ refId }) => refId === ticketId,
  );

export const listQueuedMail = async (workshop: Workshop) =>
  (await listRecords(workshop, pendingEffects, 'dueAt')).filter(
    ({ task }) => task.kind === 'ticketMail',
  );

export async function deliverQueuedMail(workshop: Workshop, at?: number) {
  for (const { id } of await listQueuedMail(workshop)) {
    await deliverEffect(getServerAt(workshop, at), id);
  }
}
