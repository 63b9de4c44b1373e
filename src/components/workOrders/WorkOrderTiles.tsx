import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PART_ICON } from '@components/parts/partIcons';
import {
  formatChecklistProgress,
  formatTimeSpent,
  type WorkOrder,
} from '@models/workOrders/WorkOrder';
import { glyphs, TileGrid } from '@ui';
import { useWorkOrderNavigation } from '@viewmodels/workOrders/WorkOrderViewModel';
import { MAINTENANCE_ICONS } from './workOrderStyles';

export default function WorkOrderTiles({
  workOrder,
  onOpenTime,
}: {
  workOrder: WorkOrder;
  onOpenTime(): void;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  const { openScreen } = useWorkOrderNavigation(workOrder);
  return (
    <TileGrid
      tiles={[
        {
          label: t('checklist'),
          icon: MAINTENANCE_ICONS.checklist,
          count: formatChecklistProgress(workOrder),
          onPress: () => openScreen('WorkOrderChecklist'),
        },
        {
          label: t('time.tile'),
          icon: glyphs.time,
          count: formatTimeSpent(workOrder),
          onPress: onOpenTime,
        },
        {
          label: t('parts.tile'),
          icon: PART_ICON,
          count: workOrder.partsUsed.length,
          onPress: () => openScreen('WorkOrderParts'),
        },
        {
          label: t('photos.title'),
          icon: glyphs.camera,
          count: workOrder.files.length,
          onPress: () => openScreen('WorkOrderPhotos'),
        },
      ]}
    />
  );
}
