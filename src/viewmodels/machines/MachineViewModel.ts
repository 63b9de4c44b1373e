import { isStaff } from '@models/accounts/Access';
import { createInvite } from '@models/accounts/AccountOperations';
import type { Module } from '@models/accounts/Organization';
import { mayRun } from '@models/common/Operation';
import type { RefusalCode } from '@models/common/Refusal';
import { IN_SERVICE, type Machine, machines } from '@models/machines/Machine';
import { editMachine } from '@models/machines/MachineOperations';
import { transferMachine } from '@models/machines/TransferOperations';
import { moduleBarrier } from '@models/plans/Entitlement';
import { useNavigator, useParams } from '@navigation/hooks';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';

export function useMachine(): LiveRecord<Machine> & { goBack(): void } {
  const { machineId } = useParams<'Machine'>();
  return { ...useRecord(machines, machineId), goBack: useNavigator().goBack };
}

/** Until the organisation is known, every module counts as off. */
export function useModuleBarrier(
  machine: Machine,
  module: Module,
): RefusalCode | null {
  const member = useMember();
  const organization = useOrganization();
  return organization
    ? moduleBarrier(member, organization, machine, module)
    : 'moduleOff';
}

type ActionName =
  | 'ask'
  | 'newTicket'
  | 'edit'
  | 'label'
  | 'invite'
  | 'transfer';

/** Each is null where it is not open to this member, for this machine. */
export function useMachineActions(
  machine: Machine,
): Record<ActionName, (() => void) | null> {
  const { navigate } = useNavigator();
  const member = useMember();
  const { id: machineId, customerId, state } = machine;
  const mayAsk = useModuleBarrier(machine, 'manuals') === null;
  const offer = (isAllowed: boolean, open: () => void): (() => void) | null =>
    isAllowed && IN_SERVICE.includes(state) ? open : null;

  return {
    ask: offer(mayAsk, () => navigate('ManualChat', { machineId })),
    newTicket: offer(true, () => navigate('NewTicket', { machineId })),
    edit: offer(mayRun(member, editMachine), () =>
      navigate('MachineForm', { machineId }),
    ),
    label: offer(isStaff(member), () => navigate('Labels', { machineId })),
    invite: customerId
      ? offer(mayRun(member, createInvite) && state === 'active', () =>
          navigate('Invites', { customerId }),
        )
      : null,
    transfer: offer(
      mayRun(member, transferMachine) && state === 'active' && !!customerId,
      () => navigate('MachineTransfer', { machineId }),
    ),
  };
}
