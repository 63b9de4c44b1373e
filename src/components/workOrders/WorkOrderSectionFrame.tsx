import type { ComponentType, ReactElement } from 'react';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { dotted } from '@models/history/EventWording';
import {
  formatWorkOrderNumber,
  type WorkOrder,
} from '@models/workOrders/WorkOrder';
import { BarFrame, ErrorDialog } from '@ui';
import {
  type FieldWork,
  useFieldWork,
} from '@viewmodels/workOrders/FieldWorkViewModel';
import { useWorkOrderPage } from '@viewmodels/workOrders/WorkOrderViewModel';
import { UnsentWorkNotice } from './UnsentWorkNotice';

export interface SectionProps {
  workOrder: WorkOrder;
  fieldWork: FieldWork;
}

interface Props {
  title: string;
  Content: ComponentType<SectionProps>;
}

/** The screen behind one of a work order's tiles. */
export default function WorkOrderSectionFrame({
  title,
  Content,
}: Props): ReactElement {
  const { workOrder, machine, goBack } = useWorkOrderPage();
  const { record } = workOrder;
  return (
    <BarFrame
      title={title}
      subtitle={dotted(
        record && formatWorkOrderNumber(record.number),
        machine?.serial,
      )}
      onBack={goBack}
      banner={<ConnectionBanner />}
    >
      {record ? (
        <Section workOrder={record} Content={Content} />
      ) : (
        <AbsentRecord {...workOrder} />
      )}
    </BarFrame>
  );
}

function Section({
  workOrder,
  Content,
}: Pick<Props, 'Content'> & { workOrder: WorkOrder }): ReactElement {
  const fieldWork = useFieldWork(workOrder);
  return (
    <>
      <Content workOrder={workOrder} fieldWork={fieldWork} />
      {/* Below the content, so that rows do not move between taps. */}
      <UnsentWorkNotice lane={workOrder.id} />
      <ErrorDialog
        visible={!!fieldWork.error}
        message={fieldWork.error}
        onClose={fieldWork.clearError}
      />
    </>
  );
}
