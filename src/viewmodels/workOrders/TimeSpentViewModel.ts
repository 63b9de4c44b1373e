import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { integerTextSchema } from '@models/maintenance/MaintenanceForms';
import {
  WORK_ORDER_LIMITS,
  type WorkOrder,
} from '@models/workOrders/WorkOrder';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { useFieldWork } from './FieldWorkViewModel';

const MINUTES_PER_HOUR = 60;

const amountSchema = integerTextSchema
  .transform(amount => amount ?? 0)
  .pipe(z.int().min(0));

const timeSchema = z
  .object({ hours: amountSchema, minutes: amountSchema })
  .transform(({ hours, minutes }) => ({
    minutes: hours * MINUTES_PER_HOUR + minutes,
  }))
  .refine(({ minutes }) => minutes <= WORK_ORDER_LIMITS.minutes, {
    error: 'timeSpentTooLong',
    path: ['hours'],
  });

export function useTimeSpentForm(
  workOrder: WorkOrder,
  onSaved: () => void,
): {
  control: Control<
    z.input<typeof timeSchema>,
    unknown,
    z.output<typeof timeSchema>
  >;
  submit(): void;
  busy: boolean;
  error: string | undefined;
} {
  const { run, busy, error } = useFieldWork(workOrder);
  const { control, handleSubmit } = useSchemaForm(timeSchema, {
    hours: String(Math.floor(workOrder.minutes / MINUTES_PER_HOUR) || ''),
    minutes: String(workOrder.minutes % MINUTES_PER_HOUR || ''),
  });
  const submit = handleSubmit(async ({ minutes }) => {
    if ((await run({ kind: 'setMinutes', minutes })).ok) {
      onSaved();
    }
  });
  return { control, submit, busy, error };
}
