import { randomUUID } from 'node:crypto';
import { type Module, organizations } from '@models/accounts/Organization';
import { Refusal } from '@models/common/Refusal';
import { machinesBySerial } from '@models/machines/MachineQueries';
import { nameKeyOf } from '@models/machines/Named';
import { deletePlan, savePlan } from '@models/plans/PlanOperations';
import { MOST_PLANS, plansByName } from '@models/plans/PlanQueries';
import {
  slaPolicies,
  type Subscription,
  subscriptions,
} from '@models/plans/Subscription';
import { requireKnownCurrency } from '@server/currencies';
import {
  type Context,
  loadInOrganization,
  loadOrganization,
} from '@server/pipeline/context';
import { handle, type Read } from '@server/pipeline/handler';
import { uniqueKeyId, uniqueKeys } from '@server/pipeline/uniqueKeys';
import { withCoverage } from './coverage';
import { nextRevision } from './revisions';

const planReads = ({ planId }: { planId: string | null }): Read[] =>
  planId ? [[subscriptions, planId]] : [];

const nameHoldOf = ({ orgId, nameKey }: Subscription): string =>
  uniqueKeyId(orgId, subscriptions, nameKey);

/** History and tickets know a plan by its name, so no two may share one. */
async function holdName(
  { work }: Context,
  before: Subscription | null,
  plan: Subscription,
): Promise<void> {
  if (before?.nameKey === plan.nameKey) {
    return;
  }
  const id = nameHoldOf(plan);
  if (await work.get(uniqueKeys, id)) {
    throw new Refusal('planNameTaken', { name: plan.name });
  }
  work.put(uniqueKeys, { id, orgId: plan.orgId, recordId: plan.id });
  if (before) {
    work.remove(uniqueKeys, nameHoldOf(before));
  }
}

/** A plan's own policy begins as a copy of the organisation's. */
async function settlePolicy(
  context: Context,
  before: Subscription | null,
  plan: Subscription,
): Promise<void> {
  if (plan.slaPolicyId && !before?.slaPolicyId) {
    const standard = await loadInOrganization(context, slaPolicies, plan.orgId);
    context.work.put(slaPolicies, { ...standard, id: plan.id });
  } else if (before?.slaPolicyId && !plan.slaPolicyId) {
    context.work.remove(slaPolicies, plan.id);
  }
}

async function requireRoom({
  work,
  caller: { orgId },
}: Context): Promise<void> {
  if ((await work.query(plansByName({ orgId }))).length >= MOST_PLANS) {
    throw new Refusal('tooManyPlans', { limit: MOST_PLANS });
  }
}

export const servicePlanHandlers = [
  handle(savePlan, {
    reads: planReads,
    async apply(
      context,
      { planId, revision, ownPolicy, withdrawn, ...fields },
    ) {
      requireKnownCurrency(fields.currency);
      const [organization, before] = await Promise.all([
        loadOrganization(context),
        planId ? loadInOrganization(context, subscriptions, planId) : null,
      ]);
      const id = planId ?? randomUUID();
      const plan: Subscription = {
        ...fields,
        id,
        orgId: organization.id,
        nameKey: nameKeyOf(fields.name),
        slaPolicyId: ownPolicy ? id : null,
        revision: nextRevision(before, revision),
        timesAssigned: before?.timesAssigned ?? 0,
      };
      await Promise.all([
        before ?? requireRoom(context),
        holdName(context, before, plan),
        settlePolicy(context, before, plan),
      ]);
      const sold: Module[] = withdrawn.filter(module =>
        plan.coveredModules.includes(module),
      );
      context.work.put(subscriptions, plan);
      context.work.put(organizations, {
        ...withCoverage(organization, id, plan.coveredModules),
        freeModules: organization.freeModules.filter(
          module => !sold.includes(module),
        ),
      });
      return { planId: id };
    },
  }),

  handle(deletePlan, {
    reads: planReads,
    async apply(context, { planId }) {
      const { work } = context;
      const [organization, plan] = await Promise.all([
        loadOrganization(context),
        loadInOrganization(context, subscriptions, planId),
      ]);
      // Asked after the plan was read: an assignment that this misses has changed the plan since.
      const [machine] = await work.query(
        machinesBySerial({ orgId: plan.orgId, subscriptionId: planId }),
      );
      if (machine) {
        throw new Refusal('planInUse', { serial: machine.serial });
      }
      work.remove(subscriptions, planId);
      work.remove(slaPolicies, planId);
      work.remove(uniqueKeys, nameHoldOf(plan));
      work.put(organizations, withCoverage(organization, planId, []));
      return null;
    },
  }),
];
