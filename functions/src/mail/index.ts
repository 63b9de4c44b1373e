import type { Subject } from '@server/pipeline/subject';
import { pollMailboxes } from './inbound/pollMailboxes';
import { mailboxHandlers } from './mailbox/mailboxHandlers';

export const mail: Subject = {
  handlers: mailboxHandlers,
  sweeps: [pollMailboxes],
};
