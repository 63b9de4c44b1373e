import {
  type Module,
  MODULES,
  type Organization,
  organizations,
  toggleModule,
} from '@models/accounts/Organization';
import { Refusal } from '@models/common/Refusal';
import { IN_SERVICE } from '@models/machines/Machine';
import { assignPlan, setModuleFree } from '@models/plans/PlanOperations';
import { subscriptions } from '@models/plans/Subscription';
import { loadMachineWithLog, machineReads } from '@server/machines/loadMachine';
import { recordMachine } from '@server/machines/recordMachine';
import { loadInOrganization, loadOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';

/** The organisation with this plan listed under exactly these modules. */
export function withCoverage(
  organization: Organization,
  planId: string,
  covered: readonly Module[],
): Organization {
  const entries = MODULES.flatMap(module => {
    const others = (organization.plansByModule[module] ?? []).filter(
      id => id !== planId,
    );
    const plans = covered.includes(module) ? [...others, planId] : others;
    return plans.length > 0 ? [[module, plans] as const] : [];
  });
  return { ...organization, plansByModule: Object.fromEntries(entries) };
}

export const coverageHandlers = [
  handle(assignPlan, {
    reads: machineReads,
    async apply(context, { machineId, planId }) {
      const [{ machine, log }, plan] = await Promise.all([
        loadMachineWithLog(context, machineId),
        planId ? loadInOrganization(context, subscriptions, planId) : null,
      ]);
      if (machine.subscriptionId === planId) {
        return null;
      }
      if (plan) {
        if (!IN_SERVICE.includes(machine.state)) {
          throw new Refusal('machineArchived');
        }
        context.work.put(subscriptions, {
          ...plan,
          timesAssigned: plan.timesAssigned + 1,
        });
      }
      await recordMachine(context, log, 'machine.planChanged', {
        before: machine,
        after: { ...machine, subscriptionId: planId },
      });
      return null;
    },
  }),

  handle(setModuleFree, {
    async apply(context, { module, free }) {
      const organization = await loadOrganization(context);
      context.work.put(organizations, {
        ...organization,
        freeModules: toggleModule(organization.freeModules, module, free),
      });
      return null;
    },
  }),
];
