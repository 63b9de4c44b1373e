import { buffer } from 'node:stream/consumers';
import type { SendMailOptions } from 'nodemailer';
import { organizations } from '@models/accounts/Organization';
import { profiles } from '@models/accounts/User';
import type { Mailbox } from '@models/mail/Mailbox';
import { MAIL_LIMITS } from '@models/mail/MailLimits';
import type { StoredFile } from '@models/media/StoredFile';
import { ticketLabel, tickets } from '@models/tickets/Ticket';
import { ticketMessages } from '@models/tickets/TicketMessage';
import { belongsToCustomer, findPerson } from '@server/contacts/people';
import { readBytes } from '@server/media/fileBytes';
import { uploads } from '@server/media/upload';
import type { Attempt } from '@server/pipeline/context';
import { MAIL_STRINGS } from './mailStrings';
import type { TicketMailTask } from './ticketMailTask';

type Store = Pick<Attempt, 'server' | 'work'>;

/** The files that fit the size limit, in order. */
function selectAttachableFiles(files: StoredFile[]): StoredFile[] {
  const selected: StoredFile[] = [];
  let remainingBytes: number = MAIL_LIMITS.outboundAttachmentBytes;
  for (const file of files) {
    if (file.size <= remainingBytes) {
      selected.push(file);
      remainingBytes -= file.size;
    }
  }
  return selected;
}

async function readAttachments(
  { server, work }: Store,
  files: StoredFile[],
): Promise<SendMailOptions['attachments']> {
  const stored = await Promise.all(
    files.map(({ key }) => work.get(uploads, key)),
  );
  return Promise.all(
    stored
      .filter(upload => upload !== null)
      .map(async upload => ({
        filename: upload.name,
        contentType: upload.contentType,
        content: await buffer(readBytes(server, upload)),
      })),
  );
}

/** RFC 3834, and Exchange's equivalent, keep absence notices from answering. */
function getAutomationHeaders({
  messageId,
  isAcknowledgement,
}: TicketMailTask): Record<string, string> {
  return messageId
    ? {}
    : {
        'Auto-Submitted': isAcknowledgement ? 'auto-replied' : 'auto-generated',
        'X-Auto-Response-Suppress': 'OOF, AutoReply',
      };
}

const joinParts = (
  separator: string,
  parts: (string | false | null | undefined)[],
): string => parts.filter(Boolean).join(separator);

/** Null if the recipient has lost access, or if the reply was redacted and nothing else remains. */
export async function composeTicketMail(
  store: Store,
  mailbox: Mailbox,
  task: TicketMailTask,
): Promise<SendMailOptions | null> {
  const { server, work } = store;
  const [ticket, organization, recipient, storedMessage] = await Promise.all([
    work.get(tickets, task.ticketId),
    work.get(organizations, mailbox.orgId),
    findPerson({ work, caller: mailbox }, task.recipientId),
    task.messageId ? work.get(ticketMessages, task.messageId) : null,
  ]);
  const message = storedMessage?.redactedAt === null ? storedMessage : null;
  const hasContent = message || task.head || task.isAcknowledgement;
  if (!hasContent || !ticket || !organization) {
    return null;
  }
  if (!belongsToCustomer(recipient, ticket.customerId) || !recipient.email) {
    return null;
  }

  const strings = MAIL_STRINGS[recipient.language];
  const { serial, title } = ticket;
  const summary = {
    maker: organization.name,
    label: ticketLabel(ticket),
    serial,
  };
  const author = message && (await work.get(profiles, message.authorId));
  const files = message?.files ?? [];
  const attachedFiles = selectAttachableFiles(files);
  const omittedNames = files
    .filter(file => !attachedFiles.includes(file))
    .map(({ name }) => name);
  const appUrl = server.settings.APP_URL.replace(/\/$/, '');
  const text = joinParts('\n\n', [
    task.isAcknowledgement && strings.acknowledgement(summary),
    message?.body,
    message?.citations.map(strings.citation).join('\n'),
    omittedNames.length > 0 && strings.omittedFiles(omittedNames.join(', ')),
    task.head && strings.resolution(summary),
    task.head && strings.historyProof(task.head),
    joinParts('\n', [
      '-- ',
      joinParts(', ', [author?.displayName, organization.name]),
      strings.replyHint(summary),
      recipient.type === 'user' &&
        strings.appLink(`${appUrl}/tickets/${ticket.id}`),
    ]),
  ]);
  const answersInboundMail = task.references.length > 1;
  return {
    from: { name: organization.name, address: mailbox.address },
    to: { name: recipient.name, address: recipient.email },
    subject: joinParts(' ', [
      answersInboundMail && 'Re:',
      task.subjectTag,
      title || serial,
    ]),
    text: `${text}\n`,
    messageId: task.mailId,
    inReplyTo: task.references.at(-1),
    references: task.references,
    headers: getAutomationHeaders(task),
    attachments: await readAttachments(store, attachedFiles),
  };
}
