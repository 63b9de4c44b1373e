import { useState } from 'react';
import { isStaff } from '@models/accounts/Access';
import type { WorkOrder, WorkOrderStatus } from '@models/workOrders/WorkOrder';
import {
  assignWorkOrder,
  cancelWorkOrder,
  getReference,
  reopenWorkOrder,
  rescheduleWorkOrder,
} from '@models/workOrders/WorkOrderOperations';
import {
  type Outcome,
  useOperation,
} from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useToday } from '@viewmodels/maintenance/TodayViewModel';
import { useFieldWork } from './FieldWorkViewModel';

export type StatusTransition = 'start' | 'signOff' | 'cancel' | 'reopen';
type DialogName =
  | 'status'
  | 'assign'
  | 'reschedule'
  | 'time'
  | 'signOff'
  | 'cancel';

const TRANSITIONS: Record<WorkOrderStatus, StatusTransition[]> = {
  planned: ['start', 'signOff', 'cancel'],
  in_progress: ['signOff', 'cancel'],
  done: [],
  cancelled: ['reopen'],
};

export interface WorkOrderActions {
  canEdit: boolean;
  transitions: StatusTransition[];
  startTransition(transition: StatusTransition): void;
  assign(assigneeId: string | null): void;
  reschedule(dueDate: string): void;
  cancel(reason: string): void;
  dialog: DialogName | null;
  openDialog(name: DialogName): void;
  /** Also clears `error`. */
  closeDialog(): void;
  busy: boolean;
  error: string | undefined;
}

export function useWorkOrderActions(workOrder: WorkOrder): WorkOrderActions {
  const today = useToday();
  const [dialog, setDialog] = useState<DialogName | null>(null);
  const fieldWork = useFieldWork(workOrder);
  const assigning = useOperation(assignWorkOrder);
  const rescheduling = useOperation(rescheduleWorkOrder);
  const cancelling = useOperation(cancelWorkOrder);
  const reopening = useOperation(reopenWorkOrder);
  const tasks = [fieldWork, assigning, rescheduling, cancelling, reopening];
  const reference = getReference(workOrder);

  function closeOnSuccess({ ok }: Outcome<unknown>): void {
    if (ok) {
      setDialog(null);
    }
  }

  return {
    canEdit: fieldWork.canEdit,
    transitions: isStaff(useMember()) ? TRANSITIONS[workOrder.status] : [],
    startTransition(transition) {
      switch (transition) {
        case 'start':
          return fieldWork.run({ kind: 'start' });
        case 'reopen':
          return reopening.run(reference);
        default:
          return setDialog(transition);
      }
    },
    assign: assigneeId => assigning.run({ ...reference, assigneeId }),
    reschedule: dueDate =>
      rescheduling.run({ ...reference, dueDate }).then(closeOnSuccess),
    cancel: reason =>
      cancelling.run({ ...reference, reason, today }).then(closeOnSuccess),
    dialog,
    openDialog: setDialog,
    closeDialog() {
      setDialog(null);
      tasks.forEach(task => task.clearError());
    },
    busy: tasks.some(({ busy }) => busy),
    error: tasks.find(({ error }) => error)?.error,
  };
}
