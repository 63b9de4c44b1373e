import type { Attachment, ParsedMail } from 'mailparser';
import { extractMessageIds, getHeader } from './headers';

/** `generated` is other machine-written mail, such as a newsletter or a monitoring system's notice. */
export type AutomaticKind = 'auto-reply' | 'bounce' | 'generated';

export interface Bounce {
  failedRecipient: string | null;
  /** The Message-IDs that the report quotes from the returned mail. */
  messageIds: string[];
}

const DELIVERY_STATUS_TYPE = /^message\/(?:global-)?delivery-status$/;
const RETURNED_MAIL_TYPE =
  /^(?:message\/(?:rfc822|global|global-headers)|text\/rfc822-headers)$/;
const REPORT_SCAN_BYTES = 64 * 1024;

const MAIL_SYSTEM_SENDER =
  /(?:^|[\s<"])(?:mailer-daemon|postmaster)(?:[@\s">]|$)/i;
const DELAY_SUBJECT = /\bdelay|^warning: /i;
const AUTO_REPLY_HEADERS = ['x-autoreply', 'x-autorespond', 'x-auto-reply'];
const AUTO_REPLY_SUBJECT =
  /^(?:auto(?:matic)?[ -]?reply|out of (?:the )?office(?: autoreply)?|automatische antwort|abwesenheitsnotiz|réponse automatique|respuesta automática|risposta automatica|resposta automática|automatisch antwoord|automatiskt? svar|autosvar|odpowiedź automatyczna|automatická odpověď|автоматический ответ|自動応答|自动答复|自动回复)\s?[:：]/iu;

export const isReportPart = ({ contentType }: Attachment): boolean =>
  DELIVERY_STATUS_TYPE.test(contentType) ||
  RETURNED_MAIL_TYPE.test(contentType);

const readParts = (mail: ParsedMail, typePattern: RegExp): string =>
  mail.attachments
    .filter(({ contentType }) => typePattern.test(contentType))
    .map(({ content }) => content.toString('utf8', 0, REPORT_SCAN_BYTES))
    .join('\n');

/** Reports of a delay or of successful delivery are `auto-reply`: nothing has failed. */
function classifyDeliveryReport(mail: ParsedMail): AutomaticKind {
  const status = readParts(mail, DELIVERY_STATUS_TYPE);
  const hasFailed = /^Action:/im.test(status)
    ? /^Action:\s*failed/im.test(status)
    : !DELAY_SUBJECT.test(mail.subject ?? '');
  return hasFailed ? 'bounce' : 'auto-reply';
}

/** Null for mail that a person wrote. Follows RFC 3834, RFC 3464 and common vendor headers. */
export function classifyAutomatic(mail: ParsedMail): AutomaticKind | null {
  const getValue = (key: string): string =>
    getHeader(mail, key)?.toLowerCase() ?? '';
  const hasHeader = (key: string): boolean => getHeader(mail, key) !== null;

  if (
    /report-type="?(?:global-)?delivery-status/.test(
      getValue('content-type'),
    ) ||
    hasHeader('x-failed-recipients') ||
    hasHeader('x-ms-exchange-message-is-ndr') ||
    MAIL_SYSTEM_SENDER.test(getValue('from'))
  ) {
    return classifyDeliveryReport(mail);
  }
  if (
    getValue('auto-submitted').startsWith('auto-replied') ||
    getValue('precedence') === 'auto_reply' ||
    getValue('content-type').startsWith('multipart/report') ||
    AUTO_REPLY_HEADERS.some(hasHeader) ||
    AUTO_REPLY_SUBJECT.test(mail.subject ?? '')
  ) {
    return 'auto-reply';
  }
  // "Precedence: list" is absent on purpose: a distribution list in front of the mailbox adds it to all mail.
  const isGenerated =
    getValue('auto-submitted').startsWith('auto-') ||
    ['bulk', 'junk'].includes(getValue('precedence')) ||
    getValue('return-path') === '<>';
  return isGenerated ? 'generated' : null;
}

export function parseBounce(mail: ParsedMail, text: string): Bounce {
  const failedBlock = readParts(mail, DELIVERY_STATUS_TYPE)
    .split(/\r?\n\r?\n/)
    .find(block => /^Action:\s*failed/im.test(block));
  const recipient =
    failedBlock?.match(/^Final-Recipient:[^;\n]*;\s*<?([^\s>]+)/im)?.[1] ??
    getHeader(mail, 'x-failed-recipients')?.split(',')[0];
  const returnedText = `${readParts(mail, RETURNED_MAIL_TYPE)}\n${text}`;
  const idHeaders = returnedText.match(/^Message-ID:\s*<.*>/gim) ?? [];
  return {
    failedRecipient: recipient?.toLowerCase() ?? null,
    messageIds: extractMessageIds(idHeaders.join(' ')),
  };
}
