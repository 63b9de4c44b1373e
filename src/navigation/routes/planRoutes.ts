import type { RouteTable } from '@navigation/Route';
import PlanFormScreen from '@views/plans/PlanFormScreen';
import PlanScreen from '@views/plans/PlanScreen';
import PlansScreen from '@views/plans/PlansScreen';
import PolicyScreen from '@views/plans/PolicyScreen';

export type PlanParams = {
  Policy: { planId?: string } | undefined;
  Plans: undefined;
  Plan: { planId: string };
  PlanForm: { planId?: string } | undefined;
};

const roles = ['admin'] as const;

export const planRoutes: RouteTable<PlanParams> = {
  Policy: { screen: PolicyScreen, path: 'terms/:planId?', roles },
  Plans: { screen: PlansScreen, path: 'plans', roles },
  Plan: { screen: PlanScreen, path: 'plans/:planId', roles },
  PlanForm: { screen: PlanFormScreen, path: 'edit-plan/:planId?', roles },
};
