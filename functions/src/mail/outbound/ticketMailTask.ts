import type { HistoryHead } from '@models/history/HistoryEvent';

/** One mail to one recipient. It holds ids only, so a redaction before its delivery takes effect. */
export interface TicketMailTask {
  kind: 'ticketMail';
  ticketId: string;
  recipientId: string;
  /** Its Message-ID header, which stays the same on a retry. */
  mailId: string;
  subjectTag: string;
  /** Its References header, oldest first. */
  references: string[];
  isAcknowledgement: boolean;
  /** The staff reply that it carries. */
  messageId: string | null;
  /** Set if it announces a resolution. */
  head: HistoryHead | null;
}
