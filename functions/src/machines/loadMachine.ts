import type { Module } from '@models/accounts/Organization';
import { Refusal } from '@models/common/Refusal';
import { historyHeads } from '@models/history/HistoryEvent';
import { type Machine, machines } from '@models/machines/Machine';
import { moduleBarrier } from '@models/plans/Entitlement';
import { type MachineLog, openLog } from '@server/history/machineLog';
import {
  type Context,
  loadOrganization,
  loadVisible,
} from '@server/pipeline/context';
import type { Read } from '@server/pipeline/handler';

export const machineReads = ({ machineId }: { machineId: string }): Read[] => [
  [machines, machineId],
  [historyHeads, machineId],
];

/** Read together: every change of a machine moves its head, so appending also guards the machine. */
export async function loadMachineWithLog(
  context: Context,
  machineId: string,
): Promise<{ machine: Machine; log: MachineLog }> {
  const [machine, log] = await Promise.all([
    loadVisible(context, machines, machineId),
    openLog(context, machineId),
  ]);
  return { machine, log };
}

/** Refuses unless the module is on and, for a customer, free or in this machine's plan. */
export async function requireModule(
  context: Context,
  machine: Machine,
  module: Module,
): Promise<void> {
  const barrier = moduleBarrier(
    context.caller,
    await loadOrganization(context),
    machine,
    module,
  );
  if (barrier) {
    throw new Refusal(barrier);
  }
}
