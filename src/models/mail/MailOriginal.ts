import type { Audience } from '@models/accounts/Access';
import { defineCollection } from '@models/common/Collection';
import type { Language } from '@models/common/Language';
import type { MailAddress } from '@models/contacts/Contact';

export interface MailDetails {
  messageId: string | null;
  from: MailAddress | null;
  /** The To and Cc addresses. */
  recipients: MailAddress[];
  subject: string;
  /** The body with its quotations. */
  fullText: string;
  language: Language | null;
}

/** The mail behind a ticket or message, under that record's id. Redaction deletes it. */
export interface MailOriginal extends MailDetails {
  id: string;
  orgId: string;
  customerId: string | null;
  audience: Audience;
}

export const mailOriginals = defineCollection<MailOriginal>('mailOriginals', {
  unindexed: ['fullText'],
});
