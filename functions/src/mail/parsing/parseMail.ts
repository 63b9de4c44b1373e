import { createHash } from 'node:crypto';
import { uniq } from 'es-toolkit';
import type { Attachment, ParsedMail } from 'mailparser';
import { type Language, LANGUAGES } from '@models/common/Language';
import type { MailAddress } from '@models/contacts/Contact';
import {
  type AutomaticKind,
  type Bounce,
  classifyAutomatic,
  isReportPart,
  parseBounce,
} from './automatic';
import { extractBodyText, MAX_HTML_LENGTH } from './bodyText';
import {
  extractMessageIds,
  getHeader,
  listAddresses,
  toSingleLine,
} from './headers';
import { removeQuotes } from './quotes';
import { isForwardSubject, isReplySubject } from './subject';

export interface MailAttachment {
  name: string;
  contentType: string;
  bytes: Buffer;
}

export interface InboundMail {
  /** Equal for every delivery of one mail, whatever headers the servers on its route added. */
  fingerprint: string;
  messageId: string | null;
  /** The Message-IDs that it replies to, most recent first. */
  references: string[];
  from: MailAddress | null;
  /** The To and Cc addresses. */
  recipients: MailAddress[];
  subject: string;
  /** The body without quotations. */
  text: string;
  fullText: string;
  /** A length limit has cut `fullText`. */
  isTruncated: boolean;
  language: Language | null;
  attachments: MailAttachment[];
  automaticKind: AutomaticKind | null;
  bounce: Bounce | null;
  /** The receiving server reported that the From address failed DMARC. */
  failedAuthentication: boolean;
}

const MAX_SUBJECT_LENGTH = 1000;
const MAX_FILE_NAME_LENGTH = 200;
const MAX_REFERENCE_COUNT = 50;
const MAX_RECIPIENT_COUNT = 100;

const IDENTIFYING_HEADERS = ['from', 'subject', 'message-id', 'date'];
const SIGNATURE_TYPE = /^application\/(?:x-)?(?:pkcs7|pgp)-signature$/;
const MEDIA_TYPE = /^[\w.+-]{1,60}\/[\w.+-]{1,120}$/;
const EXTENSIONS: Record<string, string> = {
  'message/rfc822': 'eml',
  'text/calendar': 'ics',
  'text/plain': 'txt',
  'application/octet-stream': 'bin',
};

function convertAttachment(part: Attachment, index: number): MailAttachment {
  const contentType = MEDIA_TYPE.test(part.contentType)
    ? part.contentType
    : 'application/octet-stream';
  const extension = EXTENSIONS[contentType] ?? contentType.split('/')[1];
  const fileName = (part.filename ?? '').replace(/[\\/]/g, '_');
  return {
    name:
      toSingleLine(fileName, MAX_FILE_NAME_LENGTH) ||
      `attachment-${index + 1}.${extension}`,
    contentType,
    bytes: part.content,
  };
}

const listAttachments = (
  mail: ParsedMail,
  isBounce: boolean,
): MailAttachment[] =>
  mail.attachments
    .filter(part => part.size > 0 && !SIGNATURE_TYPE.test(part.contentType))
    .filter(part => !isBounce || !isReportPart(part))
    .map(convertAttachment);

const listReferences = (mail: ParsedMail, bounce: Bounce | null): string[] =>
  uniq([
    ...(bounce?.messageIds ?? []),
    ...extractMessageIds(getHeader(mail, 'in-reply-to')),
    ...extractMessageIds(getHeader(mail, 'references')).reverse(),
  ]).slice(0, MAX_REFERENCE_COUNT);

function getLanguage(mail: ParsedMail): Language | null {
  const tag = getHeader(mail, 'content-language')?.toLowerCase();
  return LANGUAGES.find(language => tag?.split(/\W/)[0] === language) ?? null;
}

/** Covers the content too, because some devices send every mail with one Message-ID, or with none. */
function computeFingerprint(mail: ParsedMail): string {
  const parts = [
    ...IDENTIFYING_HEADERS.map(key => getHeader(mail, key)),
    (mail.text || mail.html || '').trim(),
    ...mail.attachments.map(({ checksum }) => checksum),
  ];
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}

/** Parses an RFC 5322 message. Throws if `source` is not one. */
export async function parseMail(source: Buffer): Promise<InboundMail> {
  if (!source.includes('\n')) {
    throw new Error('Not an RFC 5322 message: no line ends in CRLF or LF.');
  }
  const { simpleParser } = await import('mailparser');
  const mail = await simpleParser(source, {
    checksumAlgo: 'sha256',
    keepCidLinks: true,
    keepDeliveryStatus: true,
    maxHtmlLengthToParse: MAX_HTML_LENGTH,
    skipTextToHtml: true,
  });
  if (IDENTIFYING_HEADERS.every(key => getHeader(mail, key) === null)) {
    throw new Error(
      'Not an RFC 5322 message: no From, Subject, Message-ID or Date header.',
    );
  }
  const subject = toSingleLine(mail.subject ?? '', MAX_SUBJECT_LENGTH);
  const { fullText, isTruncated } = await extractBodyText(mail);
  const automaticKind = classifyAutomatic(mail);
  const bounce =
    automaticKind === 'bounce' ? parseBounce(mail, fullText) : null;
  const references = listReferences(mail, bounce);
  // The quotation in a forwarded mail is its content.
  const isReply =
    !bounce &&
    !isForwardSubject(subject) &&
    (references.length > 0 || isReplySubject(subject));
  return {
    fingerprint: computeFingerprint(mail),
    messageId: extractMessageIds(mail.messageId ?? null)[0] ?? null,
    references,
    from: listAddresses(mail.from)[0] ?? null,
    recipients: [...listAddresses(mail.to), ...listAddresses(mail.cc)].slice(
      0,
      MAX_RECIPIENT_COUNT,
    ),
    subject,
    text: isReply ? removeQuotes(fullText) : fullText,
    fullText,
    isTruncated,
    language: getLanguage(mail),
    attachments: listAttachments(mail, bounce !== null),
    automaticKind,
    bounce,
    failedAuthentication: /\bdmarc=fail\b/i.test(
      getHeader(mail, 'authentication-results') ?? '',
    ),
  };
}
