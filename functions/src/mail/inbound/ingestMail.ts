import { createHash } from 'node:crypto';
import { pick } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { z } from 'zod';
import type { Member } from '@models/accounts/User';
import { defineCommand } from '@models/common/Operation';
import { isWorthRetrying, reasonOf } from '@models/common/Refusal';
import { MAIL_LIMITS } from '@models/mail/MailLimits';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import { createMailboxSender } from '@server/mail/mailboxSender';
import { toSingleLine } from '@server/mail/parsing/headers';
import {
  type InboundMail,
  type MailAttachment,
  parseMail,
} from '@server/mail/parsing/parseMail';
import { getBaseSubject } from '@server/mail/parsing/subject';
import { storeFile } from '@server/media/attachments';
import { perform } from '@server/pipeline/perform';
import { receiptId, receipts } from '@server/pipeline/receipts';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { handleAtDesk } from '@server/tickets/desk';
import { truncateText } from '@server/truncateText';
import { MAIL_SOURCE_FILE } from './mailSourceFile';
import {
  type Delivery,
  MAIL_OUTCOMES,
  type MailOutcome,
  routeMail,
} from './routeMail';

export interface RawMail {
  /** Only the start of the mail if `size` is over the limit; empty if it could not be fetched. */
  source: Buffer;
  size: number;
  arrivedAt: number;
}

const MAX_DERIVED_TITLE_LENGTH = 80;

const receiveHandler = handleAtDesk(
  defineCommand({
    type: 'mail.receive',
    roles: ['system'],
    payload: z.custom<Delivery>(),
    result: z.enum(MAIL_OUTCOMES),
  }),
  { reads: () => [], apply: routeMail },
);

const wrapSource = (bytes: Buffer): MailAttachment => ({
  ...MAIL_SOURCE_FILE,
  bytes,
});

function tryToParse(source: Buffer): Promise<InboundMail | null> {
  return parseMail(source).catch(error => {
    logger.warn('An inbound mail could not be parsed.', {
      cause: String(error),
    });
    return null;
  });
}

function describeUnreadable({ source, size, arrivedAt }: RawMail): InboundMail {
  const identity = source.length > 0 ? source : `${size}/${arrivedAt}`;
  return {
    fingerprint: createHash('sha256').update(identity).digest('hex'),
    messageId: null,
    references: [],
    from: null,
    recipients: [],
    subject: '',
    text: '',
    fullText: '',
    isTruncated: false,
    language: null,
    attachments: source.length > 0 ? [wrapSource(source)] : [],
    automaticKind: null,
    bounce: null,
    failedAuthentication: false,
  };
}

/** Attaches the whole source where a limit cuts files or text, so that nothing is lost. */
function selectAttachments(
  { attachments, isTruncated }: InboundMail,
  source: Buffer,
): MailAttachment[] {
  const { attachmentCount } = MAIL_LIMITS;
  const isComplete = attachments.length <= attachmentCount && !isTruncated;
  return isComplete
    ? attachments
    : [...attachments.slice(0, attachmentCount), wrapSource(source)];
}

function createRequest(
  mail: InboundMail,
  attachmentKeys: string[],
  arrivedAt: number,
): Delivery['request'] {
  const title =
    truncateText(getBaseSubject(mail.subject), TICKET_LIMITS.titleLength) ||
    toSingleLine(mail.text, MAX_DERIVED_TITLE_LENGTH) ||
    (mail.from?.address ?? '');
  const hasBody = mail.text !== '' || attachmentKeys.length > 0;
  return {
    channel: 'email',
    title,
    text: hasBody ? truncateText(mail.text, TICKET_LIMITS.textLength) : title,
    priority: 'normal',
    attachmentKeys,
    writtenAt: arrivedAt,
    arrivedAt,
    mail: pick(mail, [
      'messageId',
      'from',
      'recipients',
      'subject',
      'fullText',
      'language',
    ]),
  };
}

function getForcedReason(
  mail: InboundMail | null,
  isTooLarge: boolean,
): Delivery['forcedReason'] {
  if (isTooLarge) {
    return 'tooLarge';
  }
  if (!mail) {
    return 'unreadable';
  }
  return mail.failedAuthentication ? 'unverifiedSender' : null;
}

/** Imports one mail, exactly once per organisation. Throws only where a retry may succeed. */
export async function ingestMail(
  server: Server,
  orgId: string,
  raw: RawMail,
): Promise<MailOutcome> {
  const parsed = await tryToParse(raw.source);
  const mail = parsed ?? describeUnreadable(raw);
  const sender = createMailboxSender(orgId);
  const id = `${orgId}-${mail.fingerprint}`;
  // `perform` checks the receipt too, but only after the attachments have been stored again.
  const receipt = await new UnitOfWork(server.db).get(
    receipts,
    receiptId(sender.id, id),
  );
  if (receipt) {
    return receipt.result as MailOutcome;
  }

  const isTooLarge = raw.size > MAIL_LIMITS.inboundBytes;
  const owner: Member = {
    id: sender.id,
    orgId,
    role: 'system',
    customerId: null,
  };
  const attachmentKeys = await pMap(
    isTooLarge ? [] : selectAttachments(mail, raw.source),
    attachment => storeFile(server, owner, attachment),
    { concurrency: 4 },
  );
  const delivery: Delivery = {
    request: createRequest(mail, attachmentKeys, raw.arrivedAt),
    references: mail.references,
    automaticKind: mail.automaticKind,
    forcedReason: getForcedReason(parsed, isTooLarge),
  };
  try {
    return await perform(server, receiveHandler, sender, {
      id,
      payload: delivery,
    });
  } catch (error) {
    if (isWorthRetrying(reasonOf(error))) {
      throw error;
    }
    const payload: Delivery = { ...delivery, forcedReason: 'refused' };
    return perform(server, receiveHandler, sender, { id, payload });
  }
}
