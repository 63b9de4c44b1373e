import { useEffect } from 'react';
import { pick } from 'es-toolkit';
import { useServices, useUserSession } from '@context/ServicesContext';
import type { Machine } from '@models/machines/Machine';
import {
  createPastDateSchema,
  type HoursFields,
  hoursFieldsSchema,
  requireLowerReadingCause,
} from '@models/maintenance/MaintenanceForms';
import {
  getUncheckedItems,
  type WorkOrder,
} from '@models/workOrders/WorkOrder';
import {
  completeWorkOrder,
  getReference,
  type SignOff,
  workOrderTextSchema,
} from '@models/workOrders/WorkOrderOperations';
import { newId } from '@services/server/api';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { useDraft } from '@viewmodels/common/KeptViewModel';
import { useTask } from '@viewmodels/common/OperationViewModel';
import {
  type HoursForm,
  type HoursFormValues,
  useHoursEntry,
} from '@viewmodels/maintenance/HoursViewModel';
import { useQueued } from '@viewmodels/outbox/QueuedViewModel';

type Texts = Pick<SignOff, 'uncheckedReason' | 'notes'>;
type FormValues = HoursFormValues & Texts;
type FormOutput = HoursFields & Texts;

export function useSignOffForm(
  workOrder: WorkOrder,
  machine: Machine | null,
  onSigned: () => void,
): HoursForm<FormValues, FormOutput> & { uncheckedCount: number } {
  const { clock } = useServices();
  const { outbox } = useUserSession();
  const lane = workOrder.id;
  const { queueReading, ...hoursContext } = useHoursEntry(
    workOrder.machineId,
    machine,
  );
  const [draft, setDraft] = useDraft('signOff', workOrder.id);
  const refused = useQueued(completeWorkOrder).find(
    entry => entry.lane === lane && entry.refusal,
  );
  const { uncheckedReason = '', notes = '' } = draft ?? refused?.payload ?? {};
  const uncheckedCount = getUncheckedItems(workOrder).length;

  const form = useSchemaForm<FormValues, FormOutput>(
    hoursFieldsSchema
      .extend({
        date: createPastDateSchema(hoursContext.today),
        uncheckedReason: workOrderTextSchema.min(uncheckedCount > 0 ? 1 : 0),
        notes: workOrderTextSchema,
      })
      .check(requireLowerReadingCause(hoursContext)),
    {
      date: refused?.payload.doneDate ?? hoursContext.today,
      hours: '',
      lowerReadingCause: null,
      uncheckedReason,
      notes,
    },
  );
  const { watch } = form;
  useEffect(() => {
    const subscription = watch(values =>
      setDraft(pick(values, ['uncheckedReason', 'notes'])),
    );
    return subscription.unsubscribe;
  }, [watch, setDraft]);

  const { run, busy, error } = useTask(async (values: FormOutput) => {
    // Queued first, so that the plan's next interval counts from this reading.
    await queueReading(lane, values);
    await outbox.add(completeWorkOrder, {
      id: newId(),
      lane,
      payload: {
        ...getReference(workOrder),
        doneDate: values.date,
        signedAt: Math.round(clock.now()),
        uncheckedReason: values.uncheckedReason,
        notes: values.notes,
      },
    });
    if (refused) {
      // It would block the new sign-off, which is later in the lane.
      await outbox.discard([refused.id]);
    }
    setDraft(null);
    onSigned();
  });
  return {
    form,
    hoursContext,
    uncheckedCount,
    submit: form.handleSubmit(run),
    busy,
    error,
  };
}
