import { dataExports } from '@models/privacy/DataExport';
import type { Subject } from '@server/pipeline/subject';
import { erasureHandlers } from './erasure/erasureHandlers';
import { requeueStalledErasures } from './erasure/erasureJobs';
import { checkExportAccess, exportHandler } from './export/exportHandlers';
import {
  organizationDeletionHandlers,
  sweepOrganizationDeletions,
} from './organization/deletionHandlers';

export const privacy: Subject = {
  handlers: [
    ...erasureHandlers,
    ...organizationDeletionHandlers,
    exportHandler,
  ],
  sweeps: [sweepOrganizationDeletions, requeueStalledErasures],
  fileAccess: { [dataExports.name]: checkExportAccess },
};
