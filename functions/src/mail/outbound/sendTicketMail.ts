import { z } from 'zod';
import { defineCommand } from '@models/common/Operation';
import type { ConnectionFailure } from '@models/mail/Mailbox';
import type { Effect } from '@server/effects/effect';
import {
  type FailedDelivery,
  recordFailedDelivery,
} from '@server/mail/bounces';
import {
  classifyFailure,
  createSmtpTransport,
  type MailServerError,
  resolveEndpoint,
} from '@server/mail/mailbox/connections';
import {
  findMailboxAccount,
  updateMailbox,
} from '@server/mail/mailbox/mailboxStore';
import { createMailboxSender } from '@server/mail/mailboxSender';
import { perform } from '@server/pipeline/perform';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { handleAtDesk, ticketReads } from '@server/tickets/desk';
import { composeTicketMail } from './composeTicketMail';
import type { TicketMailTask } from './ticketMailTask';

const failedDeliveryHandler = handleAtDesk(
  defineCommand({
    type: 'mail.recordFailedDelivery',
    roles: ['system'],
    payload: z.custom<FailedDelivery>(),
    result: z.null(),
  }),
  {
    reads: ticketReads,
    async apply(desk, delivery) {
      await recordFailedDelivery(desk, delivery);
      return null;
    },
  },
);

/** A 5xx reply to the recipient or the content. A retry would get the same. */
const isPermanentRejection = ({
  command = '',
  responseCode = 0,
}: MailServerError): boolean =>
  responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);

const setSmtpFailure = (
  server: Server,
  orgId: string,
  smtp: ConnectionFailure | null,
): Promise<void> =>
  updateMailbox(server, orgId, ({ failures }) =>
    failures.smtp === smtp ? null : { failures: { ...failures, smtp } },
  );

export async function reportUndeliveredMail(
  server: Server,
  { id, orgId }: Effect,
  task: TicketMailTask,
): Promise<void> {
  const sender = createMailboxSender(orgId);
  await perform(server, failedDeliveryHandler, sender, { id, payload: task });
}

/** Sends through the organisation's own SMTP server. Throws if the effect is to be retried. */
export async function sendTicketMail(
  server: Server,
  effect: Effect,
  task: TicketMailTask,
): Promise<void> {
  const { orgId } = effect;
  const store = { server, work: new UnitOfWork(server.db) };
  const account = await findMailboxAccount(store, orgId);
  if (!account) {
    return reportUndeliveredMail(server, effect, task);
  }
  const mail = await composeTicketMail(store, account, task);
  if (!mail) {
    return;
  }
  try {
    const endpoint = await resolveEndpoint(server, account.smtp, account);
    await (await createSmtpTransport(endpoint)).sendMail(mail);
  } catch (error) {
    if (isPermanentRejection(error as MailServerError)) {
      return reportUndeliveredMail(server, effect, task);
    }
    await setSmtpFailure(server, orgId, classifyFailure(error));
    throw error;
  }
  if (account.failures.smtp) {
    await setSmtpFailure(server, orgId, null);
  }
}
