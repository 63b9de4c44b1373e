import { DateTime } from 'luxon';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useServices, useUserSession } from '@context/ServicesContext';
import type { Machine } from '@models/machines/Machine';
import {
  createPastDateSchema,
  type HoursContext,
  type HoursFields,
  hoursFieldsSchema,
  integerTextSchema,
  isUnexpectedlyLow,
  requireLowerReadingCause,
} from '@models/maintenance/MaintenanceForms';
import {
  operatingHoursSchema,
  recordOperatingHours,
} from '@models/maintenance/MaintenanceOperations';
import { newId } from '@services/server/api';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { useTask } from '@viewmodels/common/OperationViewModel';
import { useQueued } from '@viewmodels/outbox/QueuedViewModel';
import { useToday } from './TodayViewModel';

export type HoursFormValues = z.input<typeof hoursFieldsSchema> & {
  date: string;
};

export interface HoursForm<
  Values extends HoursFormValues = HoursFormValues,
  Output = HoursFields,
> {
  form: UseFormReturn<Values, unknown, Output>;
  hoursContext: HoursContext;
  submit(): void;
  busy: boolean;
  error: string | undefined;
}

export const getHoursLane = (machineId: string): string => `hours_${machineId}`;

export function useHoursEntry(
  machineId: string,
  machine: Machine | null,
): HoursContext & {
  queueReading(lane: string, fields: HoursFields): Promise<void>;
} {
  const { clock } = useServices();
  const { outbox } = useUserSession();
  const unsentReading = useQueued(recordOperatingHours)
    .filter(({ payload, sent }) => !sent && payload.machineId === machineId)
    .at(-1);
  const context = {
    today: useToday(),
    currentHours: unsentReading?.payload.hours ?? machine?.operatingHours ?? 0,
  };

  async function queueReading(
    lane: string,
    fields: HoursFields,
  ): Promise<void> {
    if (fields.hours === null) {
      return;
    }
    const { year, month, day } = DateTime.fromISO(fields.date);
    const payload = {
      machineId,
      hours: fields.hours,
      readAt: Math.round(
        DateTime.fromMillis(clock.now()).set({ year, month, day }).toMillis(),
      ),
      meterReplaced:
        isUnexpectedlyLow(fields, context) &&
        fields.lowerReadingCause === 'replaced',
    };
    await outbox.add(recordOperatingHours, { id: newId(), lane, payload });
  }

  return { ...context, queueReading };
}

export function useHoursForm(machine: Machine, onSaved: () => void): HoursForm {
  const { queueReading, ...hoursContext } = useHoursEntry(machine.id, machine);
  const { today } = hoursContext;
  const form = useSchemaForm<HoursFormValues, HoursFields>(
    hoursFieldsSchema
      .extend({
        hours: integerTextSchema.pipe(operatingHoursSchema),
        date: createPastDateSchema(today),
      })
      .check(requireLowerReadingCause(hoursContext)),
    { hours: '', date: today, lowerReadingCause: null },
  );
  const { run, busy, error } = useTask(async (fields: HoursFields) => {
    await queueReading(getHoursLane(machine.id), fields);
    onSaved();
  });
  return { form, hoursContext, submit: form.handleSubmit(run), busy, error };
}
