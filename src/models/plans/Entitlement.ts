import { isStaff } from '@models/accounts/Access';
import type { Module, Organization } from '@models/accounts/Organization';
import type { Member } from '@models/accounts/User';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { RefusalCode } from '@models/common/Refusal';
import type { Machine } from '@models/machines/Machine';

/**
 * Exists while a customer has a confirmed machine of a model. Content is per model and plans
 * are per machine, so firestore.rules reads this instead of the machines.
 */
export interface Entitlement {
  id: string;
  orgId: string;
  customerId: string;
  modelId: string;
  /** How many such machines are on each plan, or on NO_PLAN. Never zero. */
  machinesByPlan: Record<string, number>;
}

export const NO_PLAN = 'none';

export const entitlements = defineCollection<Entitlement>('entitlements', {
  unindexed: ['machinesByPlan'],
});

export const entitlementId = (customerId: string, modelId: string): string =>
  `${customerId}_${modelId}`;

export const entitlementsOfCustomer = defineQuery(entitlements, {
  where: ['orgId', 'customerId'],
  pageSize: 200,
});

const isInPlan = (
  { freeModules, plansByModule }: Organization,
  module: Module,
  planId: string,
): boolean =>
  freeModules.includes(module) ||
  (plansByModule[module] ?? []).includes(planId);

/** Whether the customer can use `module` on at least one machine of the model. */
export const coversModule = (
  { machinesByPlan }: Entitlement,
  organization: Organization,
  module: Module,
): boolean =>
  organization.enabledModules.includes(module) &&
  Object.keys(machinesByPlan).some(planId =>
    isInPlan(organization, module, planId),
  );

/** Why this member cannot use a module for this machine, or null if they can. */
export function moduleBarrier(
  member: Member,
  organization: Organization,
  { state, subscriptionId }: Pick<Machine, 'state' | 'subscriptionId'>,
  module: Module,
): RefusalCode | null {
  if (!organization.enabledModules.includes(module)) {
    return 'moduleOff';
  }
  if (isStaff(member)) {
    return null;
  }
  if (state !== 'active') {
    return state === 'claimed' ? 'claimUnconfirmed' : 'machineArchived';
  }
  return isInPlan(organization, module, subscriptionId ?? NO_PLAN)
    ? null
    : 'notInPlan';
}
