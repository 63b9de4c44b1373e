import { defineQuery } from '@models/common/Query';
import { slaPolicies, subscriptions } from './Subscription';

/** One page holds them all, so that a picker needs no paging. */
export const MOST_PLANS = 200;

export const plansByName = defineQuery(subscriptions, {
  where: ['orgId'],
  orderBy: 'nameKey',
  pageSize: MOST_PLANS,
});

export const policiesByTopUp = defineQuery(slaPolicies, {
  where: [],
  orderBy: 'topUpAt',
});
