import { useEffect } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { refusalText } from '@i18n/messages';
import { isStaff } from '@models/accounts/Access';
import { mayRun } from '@models/common/Operation';
import { type Machine, machines } from '@models/machines/Machine';
import {
  addMachine,
  claimMachine,
  editMachine,
  type MachineFormFields,
  machineFormSchema,
} from '@models/machines/MachineOperations';
import { getPosition } from '@models/machines/Position';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

const OPERATIONS = {
  add: addMachine,
  register: claimMachine,
  edit: editMachine,
};

export interface MachineForm {
  mode: keyof typeof OPERATIONS;
  /** False where a link led to a form that this role may not use. */
  isAllowed: boolean;
  edited: LiveRecord<Machine>;
  control: Control<
    z.input<typeof machineFormSchema>,
    unknown,
    MachineFormFields
  >;
  save(): void;
  busy: boolean;
  error: string | undefined;
  guard: LeaveGuard;
  goBack(): void;
}

export function useMachineForm(): MachineForm {
  const { t, i18n } = useTranslation('machines');
  const navigator = useNavigator();
  const member = useMember();
  const { machineId, serial = '' } = useParams<'MachineForm'>();
  const edited = useRecord(machines, machineId);
  const newMode = isStaff(member) ? 'add' : 'register';
  const mode = machineId ? 'edit' : newMode;
  const saving = useOperation(OPERATIONS[mode]);

  const { control, formState, handleSubmit, reset, setError } = useSchemaForm(
    machineFormSchema,
    {
      serial,
      modelId: '',
      customerId: null,
      installDate: null,
      site: '',
      position: null,
    },
  );
  const guard = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);

  // Fields that this user has not touched follow what others save meanwhile.
  useEffect(() => {
    if (edited.record) {
      reset(
        { ...edited.record, position: getPosition(edited.record) },
        { keepDirtyValues: true },
      );
    }
  }, [edited.record, reset]);

  function refuseSerial(message: string): void {
    saving.clearError();
    setError('serial', { message }, { shouldFocus: true });
  }

  async function save(fields: MachineFormFields): Promise<void> {
    const outcome = await saving.run(
      machineId ? { ...fields, machineId } : fields,
    );
    if (!outcome.ok) {
      if (outcome.reason.code === 'duplicateSerial') {
        refuseSerial(refusalText(i18n, outcome.reason));
      }
      return;
    }
    const addedId = outcome.result?.machineId;
    if (machineId) {
      guard.leave(navigator.goBack);
    } else if (addedId) {
      guard.leave(() => navigator.replace('Machine', { machineId: addedId }));
    } else {
      refuseSerial(t('form.claimRefused'));
    }
  }

  return {
    mode,
    isAllowed: mayRun(member, OPERATIONS[mode]),
    edited,
    control,
    save: () => handleSubmit(save)(),
    busy: saving.busy,
    error: saving.error,
    guard,
    goBack: navigator.goBack,
  };
}
