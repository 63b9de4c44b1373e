import { machines } from '@models/machines/Machine';
import { useNavigator } from '@navigation/hooks';
import { useRecord } from '@viewmodels/common/LiveViewModel';

interface MachineLink {
  serial: string;
  open(): void;
}

/** Null until the machine has loaded, and for a member who cannot read it. */
export function useMachineLink(machineId: string): MachineLink | null {
  const { navigate } = useNavigator();
  const machine = useRecord(machines, machineId).record;
  return (
    machine && {
      serial: machine.serial,
      open: () => navigate('Machine', { machineId }, { pop: true }),
    }
  );
}
