import type { CourseRefusal } from '@models/academy/CourseOperations';
import type { LearningRefusal } from '@models/academy/LearningOperations';
import type { AccountRefusal } from '@models/accounts/AccountOperations';
import type { MemberRefusal } from '@models/accounts/MemberOperations';
import type { CatalogueRefusal } from '@models/catalogues/CatalogueOperations';
import type { ContactRefusal } from '@models/contacts/ContactOperations';
import type { MapRefusal } from '@models/decisionMaps/MapOperations';
import type { ErpRefusal } from '@models/erp/ErpOperations';
import type { HistoryRefusal } from '@models/history/HistoryOperations';
import type { ImportRefusal } from '@models/imports/ImportOperations';
import type { KnowledgeRefusal } from '@models/knowledge/KnowledgeOperations';
import type { LabelRefusal } from '@models/labels/LabelOperations';
import type { MachineRefusal } from '@models/machines/MachineOperations';
import type { MailRefusal } from '@models/mail/MailOperations';
import type { MaintenanceRefusal } from '@models/maintenance/MaintenanceOperations';
import type { ChatRefusal } from '@models/manuals/ChatOperations';
import type { DocumentRefusal } from '@models/manuals/DocumentOperations';
import type { MediaRefusal } from '@models/media/MediaOperations';
import type { OnCallRefusal } from '@models/onCall/OnCallOperations';
import type { OrderRefusal } from '@models/orders/OrderOperations';
import type { PartRefusal } from '@models/parts/PartOperations';
import type { PlanRefusal } from '@models/plans/PlanOperations';
import type { PrivacyRefusal } from '@models/privacy/PrivacyOperations';
import type { RemoteRefusal } from '@models/remote/RemoteOperations';
import type { ReportRefusal } from '@models/reports/ReportOperations';
import type { SignInRefusal } from '@models/signIn/SignInOperations';
import type { SmsRefusal } from '@models/sms/SmsOperations';
import type { TelemetryRefusal } from '@models/telemetry/TelemetryOperations';
import type { TicketRefusal } from '@models/tickets/TicketOperations';
import type { TriageRefusal } from '@models/triage/TriageOperations';
import type { WorkOrderRefusal } from '@models/workOrders/WorkOrderOperations';

/** Sending the same thing again later may succeed. */
const PASSING_REFUSALS = [
  'unreachable',
  'unexpected',
  'signedOut',
  'sessionRevoked',
  'rateLimited',
  'busy',
  'fileStoreUnavailable',
] as const;

type CommonRefusal =
  | (typeof PASSING_REFUSALS)[number]
  | 'storageFailed'
  | 'notDownloaded'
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
  | MemberRefusal
  | CatalogueRefusal
  | ContactRefusal
  | CourseRefusal
  | LearningRefusal
  | MapRefusal
  | MailRefusal
  | TriageRefusal
  | ImportRefusal
  | LabelRefusal
  | MachineRefusal
  | MaintenanceRefusal
  | WorkOrderRefusal
  | MediaRefusal
  | TelemetryRefusal
  | TicketRefusal
  | PlanRefusal
  | PrivacyRefusal
  | OnCallRefusal
  | ErpRefusal
  | OrderRefusal
  | PartRefusal
  | RemoteRefusal
  | ReportRefusal
  | SignInRefusal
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
