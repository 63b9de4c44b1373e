import { Refusal } from '@models/common/Refusal';
import { IN_SERVICE, type Machine } from '@models/machines/Machine';
import { slaPolicies, subscriptions } from '@models/plans/Subscription';
import type { SlaTerms } from '@models/sla/SlaPolicy';
import { loadMachineWithLog } from '@server/machines/loadMachine';
import { type Context, loadInOrganization } from '@server/pipeline/context';

/** A machine that can take a ticket, which a claimed one can at once. */
export async function loadMachineInService(
  context: Context,
  machineId: string,
): Promise<Machine> {
  const { machine } = await loadMachineWithLog(context, machineId);
  if (!IN_SERVICE.includes(machine.state)) {
    throw new Refusal('machineArchived');
  }
  return machine;
}

/** The policy of the machine's plan, or else the organisation's. */
export async function termsFor(
  context: Context,
  { orgId, subscriptionId }: Pick<Machine, 'orgId' | 'subscriptionId'>,
): Promise<SlaTerms> {
  const [standard, plan, planPolicy] = await Promise.all([
    loadInOrganization(context, slaPolicies, orgId),
    subscriptionId ? context.work.get(subscriptions, subscriptionId) : null,
    subscriptionId ? context.work.get(slaPolicies, subscriptionId) : null,
  ]);
  const policy = (plan?.slaPolicyId && planPolicy) || standard;
  return {
    ...policy.rules,
    policyId: policy.id,
    planId: plan?.id ?? null,
    planName: plan?.name ?? null,
  };
}
