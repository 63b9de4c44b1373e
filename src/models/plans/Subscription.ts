import type { Module } from '@models/accounts/Organization';
import { defineCollection } from '@models/common/Collection';
import type { SlaRules } from '@models/sla/SlaPolicy';

/** A service plan that admins assign to machines. */
export interface Subscription {
  id: string;
  orgId: string;
  name: string;
  coveredModules: Module[];
  /** Null where the plan keeps the organisation's policy. */
  slaPolicyId: string | null;
  /** A decimal in text, so that it is exact. */
  monthlyFee: string;
  /** ISO 4217. */
  currency: string;
}

/**
 * A policy has the id of the organisation or plan that owns it, so a new ticket
 * finds its terms without first reading either.
 */
export interface SlaPolicy {
  id: string;
  orgId: string;
  rules: SlaRules;
}

export const subscriptions = defineCollection<Subscription>('subscriptions');
export const slaPolicies = defineCollection<SlaPolicy>('slaPolicies', {
  unindexed: ['rules'],
});
