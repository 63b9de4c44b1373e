import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { type Ticket, tickets } from '@models/tickets/Ticket';
import { checklistTextSchema } from '@models/workOrders/Checklist';
import { addWorkOrder } from '@models/workOrders/WorkOrderOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useToday } from '@viewmodels/maintenance/TodayViewModel';
import { NOBODY, personOrNull } from '@viewmodels/tickets/PeopleViewModel';

const formSchema = addWorkOrder.payload.extend({
  assigneeId: z.string().transform(personOrNull),
  checklist: checklistTextSchema,
});

export function useWorkOrderForm(): {
  control: Control<
    z.input<typeof formSchema>,
    unknown,
    z.output<typeof formSchema>
  >;
  ticket: Ticket | null;
  guard: LeaveGuard;
  submit(): void;
  busy: boolean;
  error: string | undefined;
  goBack(): void;
} {
  const navigator = useNavigator();
  const today = useToday();
  const {
    machineId = '',
    ticketId = null,
    dueDate = today,
  } = useParams<'WorkOrderForm'>();
  // The ticket's title is not copied: work orders go to a machine's buyer, and tickets do not.
  const { control, formState, handleSubmit } = useSchemaForm(formSchema, {
    machineId,
    ticketId,
    dueDate,
    title: '',
    type: 'corrective',
    assigneeId: NOBODY,
    checklist: '',
  });
  const guard = useLeaveGuard(formState.isDirty);
  const { run, busy, error } = useOperation(addWorkOrder);
  return {
    control,
    ticket: useRecord(tickets, ticketId).record,
    guard,
    submit: handleSubmit(async payload => {
      const outcome = await run(payload);
      if (outcome.ok) {
        guard.leave(() => navigator.replace('WorkOrder', outcome.result));
      }
    }),
    busy,
    error,
    goBack: navigator.goBack,
  };
}
