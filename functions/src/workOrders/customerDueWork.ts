import { chunk, sortBy } from 'es-toolkit';
import { maySee, scopeOf } from '@models/accounts/Access';
import type { Organization } from '@models/accounts/Organization';
import { machines } from '@models/machines/Machine';
import { machinesBySerial } from '@models/machines/MachineQueries';
import { addDays } from '@models/maintenance/CalendarDate';
import { moduleBarrier } from '@models/plans/Entitlement';
import { OPEN_STATUSES } from '@models/workOrders/WorkOrder';
import type { WorkOrder } from '@models/workOrders/WorkOrder';
import { listCustomerDueWork } from '@models/workOrders/WorkOrderOperations';
import {
  buildDueQuery,
  DUE_SOON_DAYS,
  HOME_ROW_COUNT,
  MAX_IN_VALUES,
} from '@models/workOrders/WorkOrderQueries';
import { type Context, loadOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';

/** So many of the customer's earliest work orders are tried before the covered machines are listed. */
const CANDIDATE_COUNT = 8;
const MAX_MACHINES_PER_PLAN = 600;
const MACHINES_PER_QUERY = MAX_IN_VALUES / OPEN_STATUSES.length;

function loadDueWork(
  { work, caller }: Context,
  today: string,
  pageSize: number,
  machineIds?: string[],
): Promise<WorkOrder[]> {
  const query = buildDueQuery(
    { ...scopeOf(caller), machineId: machineIds },
    { from: null, to: addDays(today, DUE_SOON_DAYS) },
  );
  return work.query({ ...query, pageSize });
}

/** Names the machines whose plan covers maintenance, so that others cannot fill the page. */
async function loadDueWorkByMachine(
  context: Context,
  { plansByModule }: Organization,
  today: string,
): Promise<WorkOrder[]> {
  const covered = await Promise.all(
    (plansByModule.maintenance ?? []).map(subscriptionId =>
      context.work.query({
        ...machinesBySerial({ ...scopeOf(context.caller), subscriptionId }),
        pageSize: MAX_MACHINES_PER_PLAN,
      }),
    ),
  );
  const machineIds = covered.flat().map(({ id }) => id);
  const pages = await Promise.all(
    chunk(machineIds, MACHINES_PER_QUERY).map(ids =>
      loadDueWork(context, today, HOME_ROW_COUNT, ids),
    ),
  );
  return sortBy(pages.flat(), ['dueAt']).slice(0, CANDIDATE_COUNT);
}

async function filterAccessible(
  { work, caller }: Context,
  organization: Organization,
  workOrders: WorkOrder[],
): Promise<WorkOrder[]> {
  const dueMachines = await Promise.all(
    workOrders.map(({ machineId }) => work.get(machines, machineId)),
  );
  return workOrders
    .filter((_, index) => {
      const machine = dueMachines[index];
      return (
        machine &&
        maySee(caller, machine) &&
        !moduleBarrier(caller, organization, machine, 'maintenance')
      );
    })
    .slice(0, HOME_ROW_COUNT);
}

export const customerDueWorkHandler = handle(listCustomerDueWork, {
  async apply(context, { today }) {
    const [organization, candidates] = await Promise.all([
      loadOrganization(context),
      loadDueWork(context, today, CANDIDATE_COUNT),
    ]);
    const accessible = await filterAccessible(
      context,
      organization,
      candidates,
    );
    const mayHaveMore =
      accessible.length < HOME_ROW_COUNT &&
      candidates.length === CANDIDATE_COUNT &&
      !organization.freeModules.includes('maintenance');
    if (!mayHaveMore) {
      return accessible;
    }
    const covered = await loadDueWorkByMachine(context, organization, today);
    return filterAccessible(context, organization, covered);
  },
});
