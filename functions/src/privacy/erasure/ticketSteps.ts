import { pick } from 'es-toolkit';
import type { Collection, Stored } from '@models/common/Collection';
import type { MailAddress } from '@models/contacts/Contact';
import { type MailDetails, mailOriginals } from '@models/mail/MailOriginal';
import type { StoredFile } from '@models/media/StoredFile';
import { type Ticket, tickets } from '@models/tickets/Ticket';
import { ticketInternals } from '@models/tickets/TicketInternals';
import {
  type TicketMessage,
  ticketMessages,
} from '@models/tickets/TicketMessage';
import { triageItems } from '@models/triage/TriageItem';
import { MAIL_SOURCE_FILE } from '@server/mail/inbound/mailSourceFile';
import { discardUpload } from '@server/media/attachments';
import type { Context } from '@server/pipeline/context';
import { discardFiles } from '@server/tickets/redaction';
import { indexMessage, indexTicket } from '@server/tickets/search/wordIndex';
import {
  combineSteps,
  defineScanStep,
  type ErasureStep,
  type ErasureTarget,
  scrubFields,
} from './erasureStep';

const isOwnAddress = (
  { addresses }: ErasureTarget,
  mailAddress: MailAddress | null,
): boolean => mailAddress !== null && addresses.includes(mailAddress.address);

const findMailSource = (files: StoredFile[]): StoredFile | undefined =>
  files.find(({ name }) => name === MAIL_SOURCE_FILE.name);

/** Quoted headers and signatures are erased whatever `includeTypedText` says: the ticket has its own copy of the text. */
function eraseFromMail<T extends MailDetails>(
  mail: T,
  holder: Stored,
  target: ErasureTarget,
): T {
  const { replaceIn } = target.getMentionMatcher(holder);
  return {
    ...mail,
    ...replaceIn(pick(mail, ['subject', 'fullText'])),
    from: isOwnAddress(target, mail.from) ? null : mail.from,
    recipients: mail.recipients
      .filter(recipient => !isOwnAddress(target, recipient))
      .map(replaceIn),
  };
}

async function discardMailSource<T extends Ticket | TicketMessage>(
  context: Context,
  collection: Collection<T>,
  id: string,
): Promise<void> {
  const record = await context.work.get(collection, id);
  const key = record && findMailSource(record.files)?.key;
  if (key) {
    context.work.put(
      collection,
      await discardFiles(context, record, {
        part: 'file',
        messageId: null,
        key,
      }),
    );
  }
}

const callRequestStep = defineScanStep(
  tickets,
  ({ callRequest }, { ids }) => ids.includes(callRequest?.requesterId ?? ''),
  ({ work }, ticket) => work.put(tickets, { ...ticket, callRequest: null }),
);

const proposedCcStep = defineScanStep(
  ticketInternals,
  ({ proposedCc }, target) => proposedCc.some(cc => isOwnAddress(target, cc)),
  ({ work }, internals, target) =>
    work.put(ticketInternals, {
      ...internals,
      proposedCc: internals.proposedCc.filter(cc => !isOwnAddress(target, cc)),
    }),
);

const mailOriginalStep = defineScanStep(
  mailOriginals,
  (mail, target) => target.getMentionMatcher(mail).isFoundIn(mail),
  async (context, mail, target) => {
    if (isOwnAddress(target, mail.from)) {
      context.work.remove(mailOriginals, mail.id);
    } else {
      context.work.put(mailOriginals, eraseFromMail(mail, mail, target));
    }
    await Promise.all([
      discardMailSource(context, tickets, mail.id),
      discardMailSource(context, ticketMessages, mail.id),
    ]);
  },
);

const triageMailStep = defineScanStep(
  triageItems,
  (item, target) => target.getMentionMatcher(item).isFoundIn(item.mail),
  async (context, item, target) => {
    const source = findMailSource(item.files);
    const files = item.files.filter(file => file !== source);
    context.work.put(triageItems, {
      ...item,
      mail: item.mail && eraseFromMail(item.mail, item, target),
      files,
      attachmentKeys: files.map(({ key }) => key),
    });
    if (source) {
      await discardUpload(context, source.key);
    }
  },
);

async function reindexMessage(
  context: Context,
  message: TicketMessage,
): Promise<void> {
  const ticket = await context.work.get(tickets, message.ticketId);
  if (ticket) {
    indexMessage(context, ticket, message);
  }
}

export const ticketSteps: ErasureStep[] = [
  // Triage comes first: an item that staff file meanwhile is then found in the later collections.
  combineSteps(
    triageMailStep,
    scrubFields(triageItems, ['title', 'text', 'files']),
  ),
  proposedCcStep,
  mailOriginalStep,
  combineSteps(
    callRequestStep,
    scrubFields(
      tickets,
      ['title', 'description', 'files', 'rating'],
      indexTicket,
    ),
  ),
  scrubFields(ticketMessages, ['body', 'files'], reindexMessage),
];
