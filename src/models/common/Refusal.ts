import type { AccountRefusal } from '@models/accounts/AccountOperations';
import type { ContactRefusal } from '@models/contacts/ContactOperations';
import type { HistoryRefusal } from '@models/history/HistoryOperations';
import type { KnowledgeRefusal } from '@models/knowledge/KnowledgeOperations';
import type { MachineRefusal } from '@models/machines/MachineOperations';
import type { MailRefusal } from '@models/mail/MailOperations';
import type { ChatRefusal } from '@models/manuals/ChatOperations';
import type { DocumentRefusal } from '@models/manuals/DocumentOperations';
import type { MediaRefusal } from '@models/media/MediaOperations';
import type { OnCallRefusal } from '@models/onCall/OnCallOperations';
import type { PlanRefusal } from '@models/plans/PlanOperations';
import type { ReportRefusal } from '@models/reports/ReportOperations';
import type { SmsRefusal } from '@models/sms/SmsOperations';
import type { TelemetryRefusal } from '@models/telemetry/TelemetryOperations';
import type { TicketRefusal } from '@models/tickets/TicketOperations';
import type { TriageRefusal } from '@models/triage/TriageOperations';

/** Sending the same thing again later may succeed. */
const PASSING_REFUSALS = [
  'unreachable',
  'unexpected',
  'signedOut',
  'rateLimited',
  'busy',
] as const;

type CommonRefusal =
  | (typeof PASSING_REFUSALS)[number]
  | 'storageFailed'
  | 'deactivated'
  | 'forbidden'
  | 'notFound'
  | 'invalid'
  | 'idempotencyKeyReused'
  | 'moduleOff'
  | 'notInPlan'
  | 'claimUnconfirmed';

export type RefusalCode =
  | CommonRefusal
  | AccountRefusal
  | ContactRefusal
  | MailRefusal
  | TriageRefusal
  | MachineRefusal
  | MediaRefusal
  | TelemetryRefusal
  | TicketRefusal
  | PlanRefusal
  | OnCallRefusal
  | ReportRefusal
  | SmsRefusal
  | HistoryRefusal
  | DocumentRefusal
  | ChatRefusal
  | KnowledgeRefusal;

/** Why something was not done. The app translates `code`, filling in `values`. */
export interface RefusalReason {
  code: RefusalCode;
  values: Record<string, string | number>;
}

export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(code: RefusalCode, values: RefusalReason['values'] = {}) {
    super(code);
    this.reason = { code, values };
  }
}

export function reasonOf(error: unknown): RefusalReason {
  return error instanceof Refusal
    ? error.reason
    : { code: 'unexpected', values: {} };
}

export function isWorthRetrying({ code }: RefusalReason): boolean {
  return PASSING_REFUSALS.some(passing => passing === code);
}
