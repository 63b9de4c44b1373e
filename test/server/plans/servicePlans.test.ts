import { beforeAll, describe, expect, test } from 'vitest';
import { organizations } from '@models/accounts/Organization';
import type { Operation } from '@models/common/Operation';
import { machines } from '@models/machines/Machine';
import { deleteMachine } from '@models/machines/MachineOperations';
import {
  entitlementId,
  entitlements,
  moduleBarrier,
} from '@models/plans/Entitlement';
import {
  assignPlan,
  deletePlan,
  listCalendarChoices,
  listCurrencies,
  listHolidays,
  savePlan,
  savePolicy,
  setModuleFree,
} from '@models/plans/PlanOperations';
import { MOST_PLANS } from '@models/plans/PlanQueries';
import { slaPolicies, subscriptions } from '@models/plans/Subscription';
import { DEFAULT_SLA_RULES } from '@models/sla/SlaPolicy';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import { handlerFor } from '@server/subjects';
import {
  historyOf,
  openWorkshop,
  refusalOf,
  stored,
  type Workshop,
} from '../../support/workshop';
import { addPlan, PREMIUM } from './support';

const revisionOf = async (planId: string) =>
  (await stored(subscriptions, planId))!.revision;

test('a sold module is open only to machines on the plan, until it is free again', async () => {
  const { admin, operator, orgId, machineId, customerId, modelId } =
    await openWorkshop();
  const barrier = async (module: 'manuals' | 'knowledge') =>
    moduleBarrier(
      operator,
      (await stored(organizations, orgId))!,
      (await stored(machines, machineId))!,
      module,
    );

  const planId = await addPlan(admin, { withdrawn: ['manuals', 'knowledge'] });
  expect(await barrier('manuals')).toBe('notInPlan');
  expect(await barrier('knowledge')).toBeNull();

  await admin.run(assignPlan, { machineId, planId });
  expect(await barrier('manuals')).toBeNull();
  expect(
    (await stored(entitlements, entitlementId(customerId, modelId)))
      ?.machinesByPlan,
  ).toEqual({ [planId]: 1 });

  await admin.run(assignPlan, { machineId, planId: null });
  expect(await barrier('manuals')).toBe('notInPlan');

  await admin.run(setModuleFree, { module: 'manuals', free: true });
  await admin.run(setModuleFree, { module: 'knowledge', free: false });
  expect(await barrier('manuals')).toBeNull();
  expect(await barrier('knowledge')).toBe('notInPlan');
});

test("each change of a machine's plan is in its history once", async () => {
  const { admin, machineId } = await openWorkshop();
  const premium = await addPlan(admin);
  const basic = await addPlan(admin, { name: 'Basic' });
  for (const planId of [premium, premium, basic, null, null]) {
    await admin.run(assignPlan, { machineId, planId });
  }

  expect((await historyOf(machineId)).slice(1)).toMatchObject(
    [
      { from: null, to: 'Premium' },
      { from: 'Premium', to: 'Basic' },
      { from: 'Basic', to: null },
    ].map(plan => ({ kind: 'machine.planChanged', changes: { plan } })),
  );
});

test("the organisation's list of plans by module follows additions at once, edits and deletions", async () => {
  const { admin, orgId } = await openWorkshop();
  const listed = async () =>
    (await stored(organizations, orgId))!.plansByModule;
  const ids = await Promise.all(
    ['A', 'B', 'C'].map(name => addPlan(admin, { name, ownPolicy: true })),
  );
  expect(new Set((await listed()).manuals)).toEqual(new Set(ids));

  const [kept, planId, deleted] = ids;
  await admin.run(savePlan, {
    ...PREMIUM,
    planId,
    revision: await revisionOf(planId),
    coveredModules: ['knowledge'],
  });
  await admin.run(deletePlan, { planId: deleted });

  expect(await listed()).toEqual({ manuals: [kept], knowledge: [planId] });
  expect(await stored(slaPolicies, deleted)).toBeNull();
});

test('an edit from an outdated revision is refused, but an assignment meanwhile is no obstacle', async () => {
  const { admin, machineId } = await openWorkshop();
  const planId = await addPlan(admin);
  const edit = { ...PREMIUM, planId, revision: await revisionOf(planId) };
  await admin.run(assignPlan, { machineId, planId });

  await admin.run(savePlan, { ...edit, monthlyFee: '19,9' });

  expect(await refusalOf(admin.run(savePlan, edit))).toBe('editedMeanwhile');
  expect((await stored(subscriptions, planId))?.monthlyFee).toBe('19.90');
});

test('a name is held by one plan, until that is renamed or deleted', async () => {
  const { admin } = await openWorkshop();
  const planId = await addPlan(admin);
  expect(await refusalOf(addPlan(admin, { name: ' premium ' }))).toBe(
    'planNameTaken',
  );

  await admin.run(savePlan, {
    ...PREMIUM,
    planId,
    revision: await revisionOf(planId),
    name: 'Gold',
  });
  expect(await refusalOf(addPlan(admin))).toBeNull();
  await admin.run(deletePlan, { planId });
  expect(await refusalOf(addPlan(admin, { name: 'Gold' }))).toBeNull();
});

test('at the limit of plans, none is added and each can still be edited', async () => {
  const { admin, server } = await openWorkshop();
  const plan = (await stored(subscriptions, await addPlan(admin)))!;
  const work = new UnitOfWork(server.db);
  for (let copy = 1; copy < MOST_PLANS; copy++) {
    work.put(subscriptions, { ...plan, id: `${plan.id}-${copy}` });
  }
  await work.commit();

  expect(await refusalOf(addPlan(admin, { name: 'More' }))).toBe(
    'tooManyPlans',
  );
  expect(
    await refusalOf(
      admin.run(savePlan, {
        ...PREMIUM,
        planId: plan.id,
        revision: plan.revision,
      }),
    ),
  ).toBeNull();
});

describe('deleting a plan', () => {
  /** Runs a handler up to its commit, so that another command can get in between. */
  async function halfway(
    { server, admin }: Workshop,
    operation: Operation,
    payload: object,
  ) {
    const work = new UnitOfWork(server.db);
    await handlerFor(operation.type)!.run(
      { server, work, now: server.now() },
      { type: 'user', id: admin.id },
      payload,
    );
    return work;
  }

  test('is refused while a machine has it, even an archived one', async () => {
    const { admin, machineId } = await openWorkshop();
    const planId = await addPlan(admin);
    await admin.run(assignPlan, { machineId, planId });
    await admin.run(deleteMachine, { machineId });
    expect(await refusalOf(admin.run(deletePlan, { planId }))).toBe(
      'planInUse',
    );

    await admin.run(assignPlan, { machineId, planId: null });
    expect(await refusalOf(admin.run(assignPlan, { machineId, planId }))).toBe(
      'machineArchived',
    );
    await admin.run(deletePlan, { planId });
    expect(await stored(subscriptions, planId)).toBeNull();
  });

  test('does not commit over an assignment made after its check', async () => {
    const shop = await openWorkshop();
    const planId = await addPlan(shop.admin);
    const deletion = await halfway(shop, deletePlan, { planId });
    await shop.admin.run(assignPlan, { machineId: shop.machineId, planId });

    await expect(deletion.commit()).rejects.toThrow('FAILED_PRECONDITION');
    expect(await stored(subscriptions, planId)).not.toBeNull();
  });

  test('stops an assignment that had already read the plan', async () => {
    const shop = await openWorkshop();
    const { admin, machineId } = shop;
    const planId = await addPlan(admin);
    const assignment = await halfway(shop, assignPlan, { machineId, planId });
    await admin.run(deletePlan, { planId });

    await expect(assignment.commit()).rejects.toThrow(
      /FAILED_PRECONDITION|NOT_FOUND/,
    );
    expect((await stored(machines, machineId))?.subscriptionId).toBeNull();
  });
});

describe('refusals', () => {
  let shop: Workshop;
  let rival: Workshop;
  let planId: string;
  beforeAll(async () => {
    [shop, rival] = await Promise.all([openWorkshop(), openWorkshop()]);
    planId = await addPlan(shop.admin, { name: 'Gold', ownPolicy: true });
  });

  const onOurRecords = async (): Promise<[Operation, object][]> => {
    const policy = {
      revision: (await stored(slaPolicies, planId))!.revision,
      rules: DEFAULT_SLA_RULES,
    };
    return [
      [savePolicy, { ...policy, policyId: shop.orgId }],
      [savePolicy, { ...policy, policyId: planId }],
      [savePlan, { ...PREMIUM, planId, revision: await revisionOf(planId) }],
      [deletePlan, { planId }],
      [assignPlan, { machineId: shop.machineId, planId: null }],
      [assignPlan, { machineId: rival.machineId, planId }],
    ];
  };

  test.each(['agent', 'operator'] as const)(
    'an %s may do none of it',
    async role => {
      const attempts: [Operation, object][] = [
        ...(await onOurRecords()),
        [setModuleFree, { module: 'manuals', free: true }],
        [listCalendarChoices, {}],
        [listHolidays, { place: 'DE' }],
      ];
      for (const [operation, payload] of attempts) {
        expect(
          await refusalOf(shop[role].run(operation, payload)),
          operation.type,
        ).toBe('forbidden');
      }
    },
  );

  test('a customer may not list currencies', async () => {
    expect(await refusalOf(shop.operator.run(listCurrencies, {}))).toBe(
      'forbidden',
    );
  });

  test("another organisation's admin finds none of our records", async () => {
    for (const [operation, payload] of await onOurRecords()) {
      expect(
        await refusalOf(rival.admin.run(operation, payload)),
        operation.type,
      ).toBe('notFound');
    }
  });

  test.each<object>([
    { name: ' ' },
    { monthlyFee: '-5' },
    { monthlyFee: '1,200' },
    { currency: 'ABC' },
    { currency: '€' },
    { coveredModules: ['tickets'] },
  ])('a plan with %j is invalid', async fields => {
    expect(await refusalOf(addPlan(shop.admin, fields))).toBe('invalid');
  });
});
