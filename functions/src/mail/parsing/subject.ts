const REPLY_PREFIXES =
  're|aw|antw|antwort|r|rif|res|sv|odp|ynt|ответ|回复|答复|回覆';
const FORWARD_PREFIXES = 'fwd?|wg|tr|rv|i|enc|vb|pd|doorst|转发|転送';

/** Gateways put a tag such as "[EXTERNAL]" before the prefix. */
const createPrefixPattern = (prefixes: string): RegExp =>
  new RegExp(`^(?:\\[[^\\]]{1,30}\\] ?)?(?:${prefixes}) ?[:：] ?`, 'iu');

const REPLY_PREFIX = createPrefixPattern(REPLY_PREFIXES);
const FORWARD_PREFIX = createPrefixPattern(FORWARD_PREFIXES);
const ANY_PREFIX = createPrefixPattern(`${REPLY_PREFIXES}|${FORWARD_PREFIXES}`);

const TICKET_TAG = /\[#\d{1,9}-[0-9a-f]{10}\]/g;
const TAG_TOKEN_LENGTH = 10;

export const isReplySubject = (subject: string): boolean =>
  REPLY_PREFIX.test(subject);

export const isForwardSubject = (subject: string): boolean =>
  FORWARD_PREFIX.test(subject);

/** Threads a reply whose mail program dropped the References header. `token` makes it unguessable. */
export const formatTicketTag = (number: number, token: string): string =>
  `[#${number}-${token.slice(0, TAG_TOKEN_LENGTH)}]`;

export const extractTicketTags = (subject: string): string[] =>
  subject.match(TICKET_TAG) ?? [];

/** The subject without ticket tags and reply or forward prefixes. */
export function getBaseSubject(subject: string): string {
  const shortened = subject
    .replace(TICKET_TAG, '')
    .trim()
    .replace(ANY_PREFIX, '');
  return shortened === subject ? subject : getBaseSubject(shortened);
}
