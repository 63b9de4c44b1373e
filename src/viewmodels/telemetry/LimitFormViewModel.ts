import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useFormats } from '@i18n/formats';
import type { InputOf, PayloadOf } from '@models/common/Operation';
import {
  createLimitFormSchema,
  type LimitFormValues,
  toLimitFormValues,
} from '@models/telemetry/LimitForm';
import {
  type AppliedLimit,
  findLimit,
  limitSets,
  type LimitTarget,
} from '@models/telemetry/SensorLimit';
import { deleteLimit, saveLimit } from '@models/telemetry/TelemetryOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';

type TargetType = LimitTarget['targetType'];

export interface LimitForm {
  control: Control<LimitFormValues, unknown, PayloadOf<typeof saveLimit>>;
  targetType: TargetType;
  setTargetType(targetType: TargetType): void;
  guard: LeaveGuard;
  deletion: Confirmation<InputOf<typeof deleteLimit>>;
  submit(): void;
  busy: boolean;
  error: string | undefined;
}

export function useLimitFormPage(): {
  isNew: boolean;
  limit: LiveRecord<AppliedLimit>;
  goBack(): void;
} {
  const { targetId, sensor = '' } = useParams<'LimitForm'>();
  const { record: set, phase, retry } = useRecord(limitSets, targetId);
  const current = set && findLimit([set], sensor);
  // The form keeps the limit that it opened with, so that deleting it does not unmount the form.
  const [opened, setOpened] = useState(current);
  if (current && !opened) {
    setOpened(current);
  }
  const record = current ?? opened;
  return {
    isNew: !targetId,
    limit: { record, phase: set && !record ? 'missing' : phase, retry },
    goBack: useNavigator().goBack,
  };
}

export function useLimitForm(limit: AppliedLimit | null): LimitForm {
  const navigator = useNavigator();
  const { locale } = useFormats();
  const {
    sensor = '',
    modelId = '',
    machineId = '',
  } = useParams<'LimitForm'>();
  const target: LimitTarget = {
    targetType: limit?.targetType ?? 'model',
    targetId: limit?.targetId ?? modelId,
  };
  const { control, formState, handleSubmit, setValue } = useSchemaForm(
    createLimitFormSchema(locale),
    toLimitFormValues({ ...target, sensor }, limit, locale),
  );
  const guard = useLeaveGuard(formState.isDirty);
  const { run, busy, error } = useOperation(saveLimit);
  const closeForm = (): void => guard.leave(navigator.goBack);

  return {
    control,
    targetType: useWatch({ control, name: 'targetType' }),
    setTargetType(targetType) {
      setValue('targetType', targetType, { shouldDirty: true });
      setValue('targetId', targetType === 'model' ? modelId : machineId);
    },
    guard,
    deletion: useConfirmation(deleteLimit, closeForm),
    submit: handleSubmit(async payload => {
      const outcome = await run({ ...payload, replaceExisting: !!limit });
      if (outcome.ok) {
        closeForm();
      }
    }),
    busy,
    error,
  };
}
