import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import ActionPair from '@components/machines/ActionPair';
import { UnsentWorkNotice } from '@components/workOrders/UnsentWorkNotice';
import WorkOrderDetails from '@components/workOrders/WorkOrderDetails';
import WorkOrderDialogs from '@components/workOrders/WorkOrderDialogs';
import WorkOrderHeader from '@components/workOrders/WorkOrderHeader';
import WorkOrderPartOrders from '@components/workOrders/WorkOrderPartOrders';
import {
  MAINTENANCE_ICONS,
  STATUS_STYLES,
} from '@components/workOrders/workOrderStyles';
import WorkOrderTiles from '@components/workOrders/WorkOrderTiles';
import type { Machine } from '@models/machines/Machine';
import type { WorkOrder } from '@models/workOrders/WorkOrder';
import {
  Button,
  DetailFrame,
  ErrorDialog,
  FieldRow,
  type FrameProps,
  glyphs,
} from '@ui';
import { useServiceReportSharing } from '@viewmodels/workOrders/ServiceReportViewModel';
import { useWorkOrderActions } from '@viewmodels/workOrders/WorkOrderActionsViewModel';
import { useWorkOrderPage } from '@viewmodels/workOrders/WorkOrderViewModel';

export default function WorkOrderScreen(): ReactElement {
  const { t } = useTranslation('workOrders');
  const { workOrder, machine, goBack } = useWorkOrderPage();
  const frame = {
    title: t('title'),
    onBack: goBack,
    banner: <ConnectionBanner />,
  };
  return workOrder.record ? (
    <WorkOrderPage {...frame} workOrder={workOrder.record} machine={machine} />
  ) : (
    <DetailFrame {...frame}>
      <AbsentRecord {...workOrder} />
    </DetailFrame>
  );
}

function WorkOrderPage({
  workOrder,
  machine,
  ...frame
}: FrameProps & {
  workOrder: WorkOrder;
  machine: Machine | null;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  const actions = useWorkOrderActions(workOrder);
  const { canEdit, openDialog, startTransition } = actions;
  const startAction = {
    label: t('transition.start'),
    icon: STATUS_STYLES.in_progress.icon,
    onPress: () => startTransition('start'),
  };
  const workButtons = canEdit && (
    <ActionPair
      second={workOrder.status === 'planned' ? startAction : null}
      main={{
        label: t('transition.signOff'),
        icon: MAINTENANCE_ICONS.signOff,
        onPress: () => startTransition('signOff'),
      }}
    />
  );
  return (
    <DetailFrame
      {...frame}
      summary={<WorkOrderHeader workOrder={workOrder} actions={actions} />}
      footer={
        workOrder.status === 'done' ? (
          <ReportButton workOrder={workOrder} />
        ) : (
          workButtons
        )
      }
    >
      <UnsentWorkNotice lane={workOrder.id} />
      <WorkOrderTiles
        workOrder={workOrder}
        onOpenTime={() => openDialog('time')}
      />
      {canEdit && (
        <FieldRow>
          <Button
            compact
            variant="outline"
            icon={glyphs.person}
            label={t('assign')}
            onPress={() => openDialog('assign')}
          />
          <Button
            compact
            variant="outline"
            icon={glyphs.date}
            label={t('reschedule.title')}
            onPress={() => openDialog('reschedule')}
          />
        </FieldRow>
      )}
      <WorkOrderPartOrders workOrder={workOrder} canOrder={canEdit} />
      <WorkOrderDetails workOrder={workOrder} />
      <WorkOrderDialogs
        workOrder={workOrder}
        machine={machine}
        actions={actions}
      />
    </DetailFrame>
  );
}

function ReportButton({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const { t } = useTranslation('workOrders');
  const { run, busy, error, clearError } = useServiceReportSharing(workOrder);
  return (
    <>
      <Button
        icon={glyphs.share}
        label={t('shareReport')}
        busy={busy}
        onPress={run}
      />
      <ErrorDialog visible={!!error} message={error} onClose={clearError} />
    </>
  );
}
