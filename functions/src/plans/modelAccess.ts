import { isStaff } from '@models/accounts/Access';
import type { Module } from '@models/accounts/Organization';
import { Refusal } from '@models/common/Refusal';
import {
  entitlementId,
  entitlements,
  moduleBarrier,
} from '@models/plans/Entitlement';
import { type Context, loadOrganization } from '@server/pipeline/context';

/**
 * Refuses unless `module` is on and, for a customer, free or in the plan of a confirmed machine of
 * one of `modelIds`. The same test as `entitledTo` in firestore.rules.
 */
export async function requireModelAccess(
  context: Context,
  modelIds: readonly string[],
  module: Module,
): Promise<void> {
  const { caller, work } = context;
  const { customerId } = caller;
  const ids = customerId
    ? modelIds.map(modelId => entitlementId(customerId, modelId))
    : [];
  const [organization, ...owned] = await Promise.all([
    loadOrganization(context),
    ...ids.map(id => work.get(entitlements, id)),
  ]);
  if (!organization.enabledModules.includes(module)) {
    throw new Refusal('moduleOff');
  }
  if (isStaff(caller)) {
    return;
  }
  const planIds = owned.flatMap(entitlement =>
    Object.keys(entitlement?.machinesByPlan ?? {}),
  );
  const isCovered = planIds.some(
    subscriptionId =>
      !moduleBarrier(
        caller,
        organization,
        { state: 'active', subscriptionId },
        module,
      ),
  );
  if (!isCovered) {
    throw new Refusal(planIds.length > 0 ? 'notInPlan' : 'notFound');
  }
}
