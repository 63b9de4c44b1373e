import type { Language } from '@models/common/Language';
import type { ExportLabels } from '@models/history/HistoryExport';
import type { WorkOrder } from '@models/workOrders/WorkOrder';

export interface ReportFile {
  name: string;
  /** Null for a file that is listed by name only. */
  jpeg: Buffer | null;
}

/** Everything that the PDF prints. It holds no prices. */
export interface ServiceReport {
  workOrder: WorkOrder;
  serial: string;
  labels: ExportLabels;
  signerName: string | null;
  files: ReportFile[];
  language: Language;
}
