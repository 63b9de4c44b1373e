import {
  HOLDING_SERIAL,
  IN_SERVICE,
  type Machine,
} from '@models/machines/Machine';
import { machinesBySerial } from '@models/machines/MachineQueries';
import type { TriageReason } from '@models/triage/TriageItem';
import type { Context } from '@server/pipeline/context';
import { readPages } from '@server/pipeline/runQuery';
import { findNamedMachines } from './serialMatching';

const PAGE_SIZE = 500;

const isInService = ({ state }: Machine): boolean => IN_SERVICE.includes(state);

async function listCustomerMachines(
  { server, caller }: Context,
  customerId: string,
): Promise<Machine[]> {
  const query = machinesBySerial({
    orgId: caller.orgId,
    customerId,
    state: HOLDING_SERIAL,
  });
  const machines: Machine[] = [];
  for await (const page of readPages(server.db, {
    ...query,
    pageSize: PAGE_SIZE,
  })) {
    machines.push(...page);
  }
  return machines;
}

/** The customer's machine named by the first of `texts` that names any, or else their only one. */
export async function selectMachine(
  context: Context,
  customerId: string,
  texts: string[],
): Promise<{ machineId: string } | { reason: TriageReason }> {
  const machines = await listCustomerMachines(context, customerId);
  const named = texts
    .map(text => findNamedMachines(machines, text))
    .find(matches => matches.length > 0);
  const [machine, secondMachine] = named ?? machines.filter(isInService);
  if (!machine || secondMachine) {
    return { reason: named ? 'severalMachines' : 'noMachine' };
  }
  return isInService(machine)
    ? { machineId: machine.id }
    : { reason: 'machineUnavailable' };
}
