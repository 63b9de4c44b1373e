import { uniq } from 'es-toolkit';
import { isStaff } from '@models/accounts/Access';
import { profiles } from '@models/accounts/User';
import { Refusal } from '@models/common/Refusal';
import { machines } from '@models/machines/Machine';
import { listActiveShifts, periodsIntersect } from '@models/onCall/Coverage';
import {
  getOnCallStatus,
  type PublishedShift,
} from '@models/onCall/OnCallOperations';
import {
  buildStatusQuery,
  STATUS_LOOKAHEAD_MS,
} from '@models/onCall/OnCallShift';
import { requireModule } from '@server/machines/loadMachine';
import {
  type Context,
  loadOrganization,
  loadVisible,
} from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { loadCustomerCoverage } from '@server/plans/customerCoverage';
import { isActiveStaff } from '@server/tickets/ticketAlerts';

/** Omits the shifts of users who are no longer active staff. */
async function loadPublishedShifts({
  work,
  caller: { orgId },
  now,
}: Context): Promise<PublishedShift[]> {
  const lookahead = { start: now, end: now + STATUS_LOOKAHEAD_MS };
  const candidates = await work.query(buildStatusQuery(orgId, now));
  const shifts = candidates.filter(shift => periodsIntersect(shift, lookahead));
  const agents = await Promise.all(
    shifts.map(({ agentId }) => work.get(profiles, agentId)),
  );
  return shifts.flatMap(({ agentId, phone, start, end }, index) => {
    const agent = agents[index];
    return agent && isActiveStaff(agent, orgId)
      ? [{ agentId, agentName: agent.displayName, phone, start, end }]
      : [];
  });
}

/** Everyone on call at `context.now`. Empty while the module is off. */
export async function loadOnCallAgentIds(context: Context): Promise<string[]> {
  const [{ enabledModules }, shifts] = await Promise.all([
    loadOrganization(context),
    loadPublishedShifts(context),
  ]);
  return enabledModules.includes('onCall')
    ? uniq(listActiveShifts(shifts, context.now).map(({ agentId }) => agentId))
    : [];
}

/** Refuses a customer none of whose confirmed machines has the on-call module. */
async function requireCoveredMachine(context: Context): Promise<void> {
  const { customerId } = context.caller;
  const coverage = customerId
    ? await loadCustomerCoverage(context, customerId, 'onCall')
    : null;
  if (!coverage?.coveredModelIds.length) {
    throw new Refusal('notInPlan');
  }
}

export const statusHandler = handle(getOnCallStatus, {
  reads: ({ machineId }) => (machineId ? [[machines, machineId]] : []),
  async apply(context, { machineId }) {
    if (machineId) {
      const machine = await loadVisible(context, machines, machineId);
      await requireModule(context, machine, 'onCall');
    } else if (!isStaff(context.caller)) {
      await requireCoveredMachine(context);
    }
    return {
      shifts: await loadPublishedShifts(context),
      validUntil: context.now + STATUS_LOOKAHEAD_MS,
    };
  },
});
