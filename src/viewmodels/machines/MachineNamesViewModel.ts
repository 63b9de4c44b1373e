import { isStaff } from '@models/accounts/Access';
import { customers } from '@models/machines/Customer';
import type { Machine } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export interface MachineNames {
  /** Empty while it loads. */
  model: string;
  /** Empty while it loads, and for a machine with no customer. */
  customer: string;
  /** A customer's own name on each of their machines would say nothing. */
  showsCustomer: boolean;
}

export function useMachineNames(machine: Machine | null): MachineNames {
  return {
    model: useRecord(machineModels, machine?.modelId).record?.name ?? '',
    customer: useRecord(customers, machine?.customerId).record?.name ?? '',
    showsCustomer: isStaff(useMember()),
  };
}
