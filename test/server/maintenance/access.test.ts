import { union } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { organizations } from '@models/accounts/Organization';
import { recordOperatingHours } from '@models/maintenance/MaintenanceOperations';
import { linkToMedia } from '@models/media/MediaOperations';
import { assignPlan, setModuleFree } from '@models/plans/PlanOperations';
import {
  createServiceReport,
  listCustomerDueWork,
} from '@models/workOrders/WorkOrderOperations';
import { maintenance } from '@server/maintenance';
import { workOrders } from '@server/workOrders';
import { isAllowed } from '../../support/isAllowed';
import {
  addRepair,
  getUtcToday,
  loadPlan,
  recordChange,
  savePlan,
  signOff,
} from '../../support/maintenance';
import { getAdmissionRefusal } from '../../support/moduleAccess';
import { listWorkOrders } from '../../support/telemetry';
import { upload } from '../../support/tickets';
import { completeTransfer } from '../../support/transfer';
import {
  historyOf,
  openWorkshop,
  overwrite,
  refusalOf,
  type Workshop,
} from '../../support/workshop';
import { addPlan as addServicePlan } from '../plans/support';
import { openRulesWorld, OWNERS_FIELDS } from '../rules/rulesWorld';

const HANDLERS = [...maintenance.handlers, ...workOrders.handlers];

describe('admission', () => {
  let workshop: Workshop;
  beforeAll(async () => {
    workshop = await openWorkshop();
    await overwrite(organizations, workshop.orgId, { enabledModules: [] });
  });

  async function listTypesRefusedWith(actor, expectedCode: string) {
    const codes = await Promise.all(
      HANDLERS.map(({ operation }) =>
        getAdmissionRefusal(workshop, actor, operation),
      ),
    );
    return HANDLERS.filter((_, index) => codes[index] === expectedCode).map(
      ({ operation }) => operation.type,
    );
  }

  test('every operation is refused while the module is off', async () => {
    const refusedTypes = union(
      await listTypesRefusedWith(workshop.admin, 'moduleOff'),
      await listTypesRefusedWith(workshop.operator, 'moduleOff'),
    );
    expect(refusedTypes).toHaveLength(HANDLERS.length);
  });

  test("an agent's role excludes model plans and the customers' list", async () => {
    expect(await listTypesRefusedWith(workshop.agent, 'forbidden')).toEqual([
      'maintenance.saveModelPlan',
      'maintenance.deleteModelPlan',
      'workOrder.listDue',
    ]);
  });

  test("a customer's role admits only hours, reports and due work", async () => {
    expect(await listTypesRefusedWith(workshop.operator, 'moduleOff')).toEqual([
      'maintenance.recordHours',
      'workOrder.createReport',
      'workOrder.listDue',
    ]);
  });
});

/** SN-001 has one signed work order with a file, and one open work order. */
async function openServicedWorkshop() {
  const workshop = await openWorkshop();
  const { agent, machineId } = workshop;
  const [repair, key] = await Promise.all([addRepair(workshop), upload(agent)]);
  await recordChange(agent, repair, { kind: 'addFile', key });
  await signOff(agent, repair);
  const planId = await savePlan(workshop, { intervalDays: 1 });

  async function expectAccess(actor, refusalCode: string | null) {
    const refusals = await Promise.all(
      [
        actor.run(linkToMedia, { key }),
        actor.run(createServiceReport, { ...repair, language: 'en' }),
        actor.run(recordOperatingHours, {
          machineId,
          hours: 10,
          readAt: Date.now(),
        }),
      ].map(refusalOf),
    );
    expect(refusals).toEqual([refusalCode, refusalCode, refusalCode]);
    expect(
      await actor.run(listCustomerDueWork, { today: getUtcToday() }),
    ).toHaveLength(refusalCode ? 0 : 1);
  }

  return { ...workshop, planId, expectAccess };
}

test("a customer has no access to another customer's maintenance", async () => {
  const { other, expectAccess } = await openServicedWorkshop();
  await expectAccess(other.operator, 'notFound');
});

test('paid maintenance needs a service plan that covers it', async () => {
  const { admin, operator, machineId, expectAccess } =
    await openServicedWorkshop();
  await admin.run(setModuleFree, { module: 'maintenance', free: false });
  await expectAccess(operator, 'notInPlan');

  const planId = await addServicePlan(admin, {
    coveredModules: ['maintenance'],
  });
  await admin.run(assignPlan, { machineId, planId });
  await expectAccess(operator, null);
});

test('a resale moves the maintenance record from the seller to the buyer', async () => {
  const workshop = await openServicedWorkshop();
  const {
    operator: seller,
    other: buyer,
    machineId,
    planId,
    expectAccess,
  } = workshop;
  await completeTransfer(workshop);

  const events = (await historyOf(machineId)).filter(
    ({ topic }) => topic !== 'machine',
  );
  const records = [
    await loadPlan(workshop, planId),
    ...(await listWorkOrders(machineId)),
    ...events,
  ];
  expect(new Set(records.map(({ customerId }) => customerId))).toEqual(
    new Set([buyer.customerId]),
  );
  await expectAccess(buyer.operator, null);
  await expectAccess(seller, 'notFound');
});

test("another organisation's staff cannot change a plan or a work order", async () => {
  const [workshop, rival] = await Promise.all([openWorkshop(), openWorkshop()]);
  const planId = await savePlan(workshop);
  const repair = await addRepair(workshop);
  expect(await refusalOf(savePlan(rival, { planId }))).toBe('notFound');
  expect(
    await refusalOf(
      signOff(rival.agent, { ...repair, machineId: rival.machineId }),
    ),
  ).toBe('notFound');
});

test.each([
  ['maintenancePlans', 'owner', { freeModules: [] }],
  ['maintenancePlans', 'admin', { enabledModules: [] }],
  ['modelPlans', 'admin', { enabledModules: [] }],
])(
  'the rules deny %s to the %s with %o',
  async (collection, reader, organizationFields) => {
    const world = await openRulesWorld();
    await world.server.doc(`${collection}/plan`).set(OWNERS_FIELDS);
    await world.server.doc('organizations/maker').update(organizationFields);
    expect(
      await isAllowed(world.as[reader].doc(`${collection}/plan`).get()),
    ).toBe(false);
    await world.close();
  },
);
