import { useState } from 'react';
import { mayRun } from '@models/common/Operation';
import { deleteMachine } from '@models/machines/MachineOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import type { LeaveGuard } from '@viewmodels/common/FormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export interface MachineRemoval {
  isAsking: boolean;
  ask(): void;
  cancel(): void;
  confirm(): void;
  busy: boolean;
  error: string | undefined;
}

/** Deletes the machine that the form edits. Null where there is none, or the member may not. */
export function useMachineRemoval(guard: LeaveGuard): MachineRemoval | null {
  const navigator = useNavigator();
  const member = useMember();
  const { machineId } = useParams<'MachineForm'>();
  const { run, busy, error, clearError } = useOperation(deleteMachine);
  const [isAsking, setAsking] = useState(false);
  if (!machineId || !mayRun(member, deleteMachine)) {
    return null;
  }

  // Going back would show the page of a machine that is gone.
  const showList = (): void =>
    navigator.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'Machines' }],
    });

  return {
    isAsking,
    busy,
    error,
    ask: () => setAsking(true),
    cancel() {
      setAsking(false);
      clearError();
    },
    async confirm() {
      const outcome = await run({ machineId });
      if (outcome.ok) {
        setAsking(false);
        guard.leave(outcome.result.archived ? navigator.goBack : showList);
      }
    },
  };
}
