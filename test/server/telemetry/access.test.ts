import { expect, onTestFinished, test } from 'vitest';
import {
  type Module,
  MODULES,
  organizations,
} from '@models/accounts/Organization';
import { DAY } from '@models/common/Time';
import { assignPlan, setModuleFree } from '@models/plans/PlanOperations';
import {
  createAlarmTicket,
  getSensorChart,
} from '@models/telemetry/TelemetryOperations';
import type { Actor } from '../../../dev/sample/actors';
import { createApiClient, createProblem } from '../../support/api';
import { isAllowed } from '../../support/isAllowed';
import {
  listAlarms,
  openMonitoredWorkshop,
  sendValues,
  setLimit,
} from '../../support/telemetry';
import { alertsOf } from '../../support/tickets';
import {
  historyOf,
  openWorkshop,
  overwrite,
  refusalOf,
} from '../../support/workshop';
import { addPlan } from '../plans/support';
import { openRulesWorld } from '../rules/rulesWorld';

const switchModuleOff = (orgId: string, module: Module) =>
  overwrite(organizations, orgId, {
    enabledModules: MODULES.filter(other => other !== module),
  });

const getChartRefusal = (actor: Actor, machineId: string) =>
  refusalOf(
    actor.run(getSensorChart, {
      machineId,
      sensor: 'temperature',
      spanMs: DAY,
      endAt: null,
    }),
  );

async function openWorkshopWithPaidIot() {
  const workshop = await openMonitoredWorkshop();
  await workshop.admin.run(setModuleFree, { module: 'iot', free: false });
  await sendValues(workshop.api, { 0: 40 });
  return workshop;
}

test('readings are refused while the module is off', async () => {
  const { api, orgId } = await openMonitoredWorkshop();
  await switchModuleOff(orgId, 'iot');

  expect(await sendValues(api, { 0: 40 })).toMatchObject(
    createProblem(403, 'moduleOff'),
  );
});

test('an alarm has no work order while maintenance is off', async () => {
  const { api, orgId, machineId } = await openMonitoredWorkshop();
  await switchModuleOff(orgId, 'maintenance');

  await sendValues(api, { 0: 40 });

  expect(await listAlarms(machineId)).toMatchObject([{ workOrderId: null }]);
});

test("a customer sees the chart only if the machine's plan covers the module", async () => {
  const { admin, operator, machineId } = await openWorkshopWithPaidIot();
  expect(await getChartRefusal(operator, machineId)).toBe('notInPlan');

  const planId = await addPlan(admin, { coveredModules: ['iot'] });
  await admin.run(assignPlan, { machineId, planId });

  expect(await getChartRefusal(operator, machineId)).toBeNull();
});

test('an alarm outside the plan is kept from the customer', async () => {
  const { operator, machineId } = await openWorkshopWithPaidIot();

  const events = await historyOf(machineId);

  expect(events.find(({ topic }) => topic === 'alarm')?.audience).toBe('staff');
  expect(await alertsOf(operator)).toEqual([]);
});

test("a customer's key cannot send readings outside the plan", async () => {
  const workshop = await openWorkshopWithPaidIot();
  const { customerId } = workshop;
  const api = await createApiClient(workshop, { customerId });

  expect(await sendValues(api, { 5: 40 })).toMatchObject(
    createProblem(403, 'notInPlan'),
  );
});

test("acceptance 11: a customer reaches neither another customer's chart nor their alarm", async () => {
  const { api, other, machineId } = await openMonitoredWorkshop();
  await sendValues(api, { 0: 40 });
  const [{ id: alarmId }] = await listAlarms(machineId);

  const ticketCreation = other.operator.run(createAlarmTicket, {
    machineId: other.machineId,
    alarmId,
    priority: 'high',
  });

  expect(await refusalOf(ticketCreation)).toBe('notFound');
  expect(await getChartRefusal(other.operator, machineId)).toBe('notFound');
});

test("a limit cannot be set on another organisation's model", async () => {
  const [ours, theirs] = await Promise.all([openWorkshop(), openWorkshop()]);

  const saving = setLimit(ours, { targetId: theirs.modelId });

  expect(await refusalOf(saving)).toBe('notFound');
});

test.each([
  ['machineTelemetry/machine', 'iot'],
  ['alarms/record', 'iot'],
  ['workOrders/record', 'maintenance'],
])(
  'the rule for %s follows the plan and the %s module',
  async (path, module) => {
    const { server, as, close } = await openRulesWorld();
    onTestFinished(close);
    const organization = server.doc('organizations/maker');
    const getReaders = async () => ({
      customer: await isAllowed(as.owner.doc(path).get()),
      staff: await isAllowed(as.agent.doc(path).get()),
    });
    await server
      .doc(path)
      .set({ orgId: 'maker', customerId: 'north', machineId: 'machine' });

    await organization.update({
      freeModules: [],
      plansByModule: { [module]: ['care'] },
    });
    expect(await getReaders()).toEqual({ customer: false, staff: true });

    await server.doc('machines/machine').update({ subscriptionId: 'care' });
    expect(await getReaders()).toEqual({ customer: true, staff: true });

    await organization.update({ enabledModules: [] });
    expect(await getReaders()).toEqual({ customer: false, staff: false });
  },
);
