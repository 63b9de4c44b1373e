import { uniqBy } from 'es-toolkit';
import type { Query } from '@models/common/Query';
import {
  HOLDING_SERIAL,
  IN_SERVICE,
  type Machine,
} from '@models/machines/Machine';
import {
  machinesByFormerCustomer,
  machinesBySerial,
} from '@models/machines/MachineQueries';
import type { TriageReason } from '@models/triage/TriageItem';
import type { Context } from '@server/pipeline/context';
import { readPages } from '@server/pipeline/runQuery';
import { findNamedMachines } from './serialMatching';

const PAGE_SIZE = 500;

/** Includes the machines that the customer has sold, so that mail about one is not filed under another. */
async function listCustomerMachines(
  { server, caller }: Context,
  customerId: string,
): Promise<Machine[]> {
  async function readAll(query: Query<Machine>): Promise<Machine[]> {
    const machines: Machine[] = [];
    for await (const page of readPages(server.db, {
      ...query,
      pageSize: PAGE_SIZE,
    })) {
      machines.push(...page);
    }
    return machines;
  }
  const queries = [
    machinesBySerial({
      orgId: caller.orgId,
      customerId,
      state: HOLDING_SERIAL,
    }),
    machinesByFormerCustomer({}, { containing: customerId }),
  ];
  // A machine that has returned to the customer matches both queries.
  return uniqBy(
    (await Promise.all(queries.map(readAll))).flat(),
    ({ id }) => id,
  );
}

/** The customer's machine named by the first of `texts` that names any, or else their only one. */
export async function selectMachine(
  context: Context,
  customerId: string,
  texts: string[],
): Promise<{ machineId: string } | { reason: TriageReason }> {
  const machines = await listCustomerMachines(context, customerId);
  const isAvailable = (machine: Machine): boolean =>
    machine.customerId === customerId && IN_SERVICE.includes(machine.state);
  const named = texts
    .map(text => findNamedMachines(machines, text))
    .find(matches => matches.length > 0);
  const [machine, secondMachine] = named ?? machines.filter(isAvailable);
  if (!machine || secondMachine) {
    return { reason: named ? 'severalMachines' : 'noMachine' };
  }
  return isAvailable(machine)
    ? { machineId: machine.id }
    : { reason: 'machineUnavailable' };
}
