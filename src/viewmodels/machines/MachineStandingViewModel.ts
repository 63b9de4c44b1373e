import { mayRun } from '@models/common/Operation';
import { type Machine, OUT_OF_SERVICE } from '@models/machines/Machine';
import {
  decideClaim,
  restoreMachine,
} from '@models/machines/MachineOperations';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

interface Decision {
  onPress(): void;
  busy: boolean;
  disabled: boolean;
}

export interface MachineStanding {
  claim: { confirm: Decision; reject: Decision } | null;
  restore: Decision | null;
  error: string | undefined;
}

/** What staff can do about a machine that is not simply in service. */
export function useMachineStanding({
  id: machineId,
  state,
}: Machine): MachineStanding {
  const member = useMember();
  const confirming = useOperation(decideClaim);
  const rejecting = useOperation(decideClaim);
  const restoring = useOperation(restoreMachine);
  const tasks = [confirming, rejecting, restoring];
  const decision = (busy: boolean, send: () => void): Decision => ({
    busy,
    disabled: tasks.some(task => task.busy),
    onPress() {
      tasks.forEach(task => task.clearError());
      send();
    },
  });

  const claim = {
    confirm: decision(confirming.busy, () =>
      confirming.run({ machineId, confirmed: true }),
    ),
    reject: decision(rejecting.busy, () =>
      rejecting.run({ machineId, confirmed: false }),
    ),
  };
  const restore = decision(restoring.busy, () => restoring.run({ machineId }));
  return {
    claim: state === 'claimed' && mayRun(member, decideClaim) ? claim : null,
    restore:
      OUT_OF_SERVICE.includes(state) && mayRun(member, restoreMachine)
        ? restore
        : null,
    error: tasks.find(task => task.error)?.error,
  };
}
