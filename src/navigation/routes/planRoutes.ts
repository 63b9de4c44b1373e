import type { RouteTable } from '@navigation/Route';

export type PlanParams = {
  Policy: { planId?: string } | undefined;
  Plans: undefined;
  Plan: { planId: string };
  PlanForm: { planId?: string } | undefined;
};

export const planRoutes: RouteTable<PlanParams> = {};
