import type { Language } from '@models/common/Language';
import type { DateRange } from '@models/history/DateRange';
import type { EventContent } from '@models/history/HistoryEvent';
import type { ExportLabels, LogSummary } from '@models/history/HistoryExport';
import type { Verification } from '@models/history/HistoryVerifier';

/** Everything that the PDF prints. */
export interface ServiceRecord extends LogSummary {
  labels: ExportLabels;
  verification: Verification;
  /** The readable events within `range`, oldest first. */
  events: EventContent[];
  range: DateRange;
  language: Language;
  timeZone: string;
}
