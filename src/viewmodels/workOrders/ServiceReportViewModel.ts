import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { supportedLanguage } from '@models/common/Language';
import type { WorkOrder } from '@models/workOrders/WorkOrder';
import {
  createServiceReport,
  getReference,
} from '@models/workOrders/WorkOrderOperations';
import { type Task, useTask } from '@viewmodels/common/OperationViewModel';
import { useServerFileSharing } from '@viewmodels/media/ServerFileViewModel';

export function useServiceReportSharing(workOrder: WorkOrder): Task<[], void> {
  const { api } = useServices();
  const language = supportedLanguage(useTranslation().i18n.language);
  const shareFile = useServerFileSharing('serviceReport');
  return useTask(async () =>
    shareFile(
      await api.call(createServiceReport, {
        ...getReference(workOrder),
        language,
      }),
    ),
  );
}
