import type { RouteTable } from '@navigation/Route';

export type PlanParams = {
  Policy: { planId?: string } | undefined;
  Plans: undefined;
};

export const planRoutes: RouteTable<PlanParams> = {};
