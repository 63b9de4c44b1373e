import { useEffect, useState } from 'react';
import { DateTime, IANAZone } from 'luxon';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useServices } from '@context/ServicesContext';
import { supportedLanguage } from '@models/common/Language';
import { formatPhoneNumber } from '@models/common/PhoneNumber';
import {
  addShifts,
  deleteShift,
  listTimeZones,
  updateShift,
} from '@models/onCall/OnCallOperations';
import type { OnCallShift, Period } from '@models/onCall/OnCallShift';
import {
  expandSchedule,
  type ShiftSchedule,
  shiftScheduleSchema,
} from '@models/onCall/ShiftSchedule';
import type { Choices } from '@models/plans/PlanOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { useOfflineCopy } from '@viewmodels/common/KeptViewModel';
import {
  type Outcome,
  useOperation,
} from '@viewmodels/common/OperationViewModel';
import { useRequest } from '@viewmodels/common/RequestViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { including } from '@viewmodels/plans/CalendarListsViewModel';

type ShiftInput = z.input<typeof shiftScheduleSchema>;

interface TaskState {
  busy: boolean;
  error: string | undefined;
}

export interface ShiftForm {
  control: Control<ShiftInput, unknown, ShiftSchedule>;
  /** An agent enters only their own shifts. */
  canChooseAgent: boolean;
  timeZoneChoices: Choices;
  /** Set if loading `timeZoneChoices` failed. */
  retryTimeZones: (() => void) | null;
  isRepeating: boolean;
  /** The shifts that saving would store. Empty while the form is invalid. */
  preview: Period[];
  saveTask: TaskState;
  deleteTask: TaskState;
  guard: LeaveGuard;
  submitForm(): void;
  confirmDelete(includeFollowing: boolean): void;
}

/** Route parameters arrive as text. Without valid ones, the period is one day from the current hour. */
function getInitialPeriod(
  params: { start?: string; end?: string },
  now: number,
): Period {
  const currentHour = DateTime.fromMillis(now).startOf('hour');
  return {
    start: Number(params.start) || currentHour.toMillis(),
    end: Number(params.end) || currentHour.plus({ days: 1 }).toMillis(),
  };
}

/** Falls back to the device's zone, also where the device does not know `timeZone`. */
function convertToWallClock(period: Period, timeZone?: string) {
  const zone = timeZone && IANAZone.isValidZone(timeZone) ? timeZone : 'local';
  const start = DateTime.fromMillis(period.start, { zone });
  const end = DateTime.fromMillis(period.end, { zone });
  const digits = { locale: 'en-US' };
  return {
    timeZone: start.zone.name,
    startDate: start.toFormat('yyyy-MM-dd', digits),
    startTime: start.toFormat('HH:mm', digits),
    endDate: end.toFormat('yyyy-MM-dd', digits),
    endTime: end.toFormat('HH:mm', digits),
  };
}

export function useShiftForm(shift: OnCallShift | null): ShiftForm {
  const navigator = useNavigator();
  const params = useParams<'ShiftForm'>();
  const member = useMember();
  const { clock } = useServices();
  const [ownPhone, setOwnPhone] = useOfflineCopy<string>('onCall/ownPhone');
  const isAdmin = member.role === 'admin';
  const [defaultValues] = useState<ShiftInput>(() => ({
    ...convertToWallClock(
      shift ?? getInitialPeriod(params, clock.now()),
      shift?.timeZone,
    ),
    agentId: shift?.agentId ?? member.id,
    // Not prefilled for an admin, whose number would otherwise end up on a colleague's shift.
    phone: formatPhoneNumber(shift?.phone ?? (isAdmin ? '' : ownPhone ?? '')),
    recurrence: 'none',
    repeatUntil: null,
  }));
  const { control, handleSubmit, formState, trigger } = useSchemaForm(
    shiftScheduleSchema,
    defaultValues,
  );
  const values = useWatch({ control });
  const parsed = shiftScheduleSchema.safeParse(values);
  // The form revalidates only the changed field, but an issue can depend on several.
  const issueKey = parsed.error?.message;
  const { isSubmitted } = formState;
  useEffect(() => {
    if (isSubmitted) {
      void trigger();
    }
  }, [issueKey, isSubmitted, trigger]);
  const guard = useLeaveGuard(formState.isDirty);

  const language = supportedLanguage(useTranslation().i18n.language);
  const timeZones = useRequest(listTimeZones, { language });
  const addTask = useOperation(addShifts);
  const updateTask = useOperation(updateShift);
  const deleteTask = useOperation(deleteShift);

  function leaveOnSuccess({ ok }: Outcome<unknown>): void {
    if (ok) {
      guard.leave(navigator.goBack);
    }
  }

  function saveSchedule(schedule: ShiftSchedule): Promise<Outcome<unknown>> {
    if (schedule.agentId === member.id) {
      setOwnPhone(schedule.phone);
    }
    return shift
      ? updateTask.run({ shiftId: shift.id, schedule })
      : addTask.run({ schedule });
  }

  return {
    control,
    canChooseAgent: isAdmin,
    timeZoneChoices: including(values.timeZone, timeZones.result ?? []),
    retryTimeZones: timeZones.phase === 'error' ? timeZones.retry : null,
    isRepeating: values.recurrence !== 'none',
    preview: parsed.success ? expandSchedule(parsed.data) : [],
    saveTask: shift ? updateTask : addTask,
    deleteTask,
    guard,
    submitForm: () =>
      handleSubmit(schedule => saveSchedule(schedule).then(leaveOnSuccess))(),
    confirmDelete: includeFollowing =>
      shift &&
      deleteTask
        .run({ shiftId: shift.id, includeFollowing })
        .then(leaveOnSuccess),
  };
}
