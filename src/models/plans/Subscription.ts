import type { Module } from '@models/accounts/Organization';
import { defineCollection } from '@models/common/Collection';
import type { Language } from '@models/common/Language';
import type { Named } from '@models/machines/Named';
import type { SlaRules } from '@models/sla/SlaPolicy';

export interface Revised {
  /** New with each edit. An edit names the one it began from, so that none is overwritten unseen. */
  revision: string;
}

/** A service plan that admins assign to machines. */
export interface Subscription extends Named, Revised {
  coveredModules: Module[];
  /** Null where the plan keeps the organisation's policy. */
  slaPolicyId: string | null;
  /** A decimal in text, so that it is exact. */
  monthlyFee: string;
  /** ISO 4217. */
  currency: string;
  /** Only ever rises. It makes each assignment a change that a racing deletion conflicts with. */
  timesAssigned: number;
}

/**
 * A policy has the id of the organisation or plan that owns it, so a new ticket
 * finds its terms without first reading either.
 */
export interface SlaPolicy extends Revised {
  id: string;
  orgId: string;
  rules: SlaRules;
  /** Keys of the country's holidays on which the service works, in every year. */
  workedHolidays: string[];
  /** The language in which the country's holidays are named. */
  holidayLanguage: Language;
  /** When the country's holidays are next extended by a year. */
  topUpAt: number | null;
}

export const subscriptions = defineCollection<Subscription>('subscriptions');
export const slaPolicies = defineCollection<SlaPolicy>('slaPolicies', {
  unindexed: ['rules'],
});
