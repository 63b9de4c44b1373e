import { domainToASCII } from 'node:url';
import type { AddressObject, ParsedMail } from 'mailparser';
import { emailSchema, NAME_LENGTH } from '@models/common/Fields';
import type { MailAddress } from '@models/contacts/Contact';
import { truncateText } from '@server/truncateText';

const MESSAGE_ID = /<[!-;=?-~]{1,250}>/g;

/** The unfolded, undecoded value of the topmost header named `key` (lower case); null if absent. */
export function getHeader(mail: ParsedMail, key: string): string | null {
  const line = mail.headerLines.find(header => header.key === key)?.line;
  return line === undefined
    ? null
    : line
        .slice(line.indexOf(':') + 1)
        .replace(/\s+/g, ' ')
        .trim();
}

export const extractMessageIds = (text: string | null): string[] =>
  text?.match(MESSAGE_ID) ?? [];

/** Removes line breaks, control characters and the overrides that can disguise a file's extension. */
export const toSingleLine = (text: string, maxLength: number): string =>
  truncateText(
    text.replace(/[\p{Cc}\s\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim(),
    maxLength,
  );

/** The valid addresses of a header, in lower case, with groups flattened. */
export function listAddresses(
  header: AddressObject | AddressObject[] = [],
): MailAddress[] {
  return [header]
    .flat()
    .flatMap(({ value }) => value)
    .flatMap(entry => entry.group ?? entry)
    .flatMap(({ name, address = '' }) => {
      const asciiAddress = address.replace(/(?<=@)[^@]+$/, domainToASCII);
      const parsed = emailSchema.safeParse(asciiAddress);
      return parsed.success
        ? { name: toSingleLine(name, NAME_LENGTH), address: parsed.data }
        : [];
    });
}
