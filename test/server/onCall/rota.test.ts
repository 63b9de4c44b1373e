import { DateTime } from 'luxon';
import { beforeEach, describe, expect, test } from 'vitest';
import { organizations } from '@models/accounts/Organization';
import { profiles } from '@models/accounts/User';
import {
  addShifts,
  deleteShift,
  getOnCallStatus,
  updateShift,
} from '@models/onCall/OnCallOperations';
import { shiftsByEnd } from '@models/onCall/OnCallShift';
import { assignPlan, setModuleFree } from '@models/plans/PlanOperations';
import { addOwnShift, buildSchedule, HOTLINE } from '../../support/onCall';
import {
  openWorkshop,
  overwrite,
  refusalOf,
  storedAll,
} from '../../support/workshop';
import { addPlan } from '../plans/support';
import { anotherMachine, at, DAY } from '../tickets/support';

let workshop, admin, agent, operator;
beforeEach(async () => {
  workshop = await openWorkshop();
  ({ admin, agent, operator } = workshop);
});

const listShifts = () => storedAll(shiftsByEnd({ orgId: workshop.orgId }));

const tryAddShift = (user, agentId, start = at(0), end = at(60)) =>
  refusalOf(
    user.run(addShifts, { schedule: buildSchedule(agentId, start, end) }),
  );

const getPublishedShifts = async minute =>
  (await operator.run(getOnCallStatus, {}, { at: at(minute) })).shifts;

describe('editing', () => {
  test("an agent adds their own shift, and an admin anyone's", async () => {
    expect(await tryAddShift(agent, agent.id)).toBeNull();
    expect(await tryAddShift(admin, agent.id)).toBeNull();
    expect(await tryAddShift(agent, admin.id)).toBe('notOwnShift');
    expect(await tryAddShift(operator, operator.id)).toBe('forbidden');
  });

  test('only staff can be on call', async () => {
    expect(await tryAddShift(admin, operator.id)).toBe('notAnAgent');
  });

  test('a shift that is already over is refused', async () => {
    const [start, end] = [at(-31 * DAY), at(-30 * DAY)];
    expect(await tryAddShift(agent, agent.id, start, end)).toBe('shiftInPast');
  });

  test("an agent can neither take over nor delete a colleague's shift", async () => {
    const shiftId = await addOwnShift(admin, at(0), at(60));
    const schedule = buildSchedule(agent.id, at(0), at(60));
    for (const operation of [updateShift, deleteShift]) {
      expect(await refusalOf(agent.run(operation, { shiftId, schedule }))).toBe(
        'notOwnShift',
      );
    }
  });

  test("another organisation's shift is not found", async () => {
    const shiftId = await addOwnShift(agent, at(0), at(60));
    const otherAdmin = (await openWorkshop()).admin;
    expect(await refusalOf(otherAdmin.run(deleteShift, { shiftId }))).toBe(
      'notFound',
    );
  });

  test('a moved shift is published at its new time only', async () => {
    const shiftId = await addOwnShift(agent, at(0), at(60));
    const schedule = buildSchedule(admin.id, at(5 * DAY), at(6 * DAY));
    await admin.run(updateShift, { shiftId, schedule });
    expect(await getPublishedShifts(30)).toEqual([]);
    expect(await getPublishedShifts(5 * DAY)).toMatchObject([
      { agentId: admin.id },
    ]);
  });

  test('deleting the rest of a series keeps earlier and unrelated shifts', async () => {
    const schedule = {
      ...buildSchedule(agent.id, at(0), at(60)),
      recurrence: 'daily',
      repeatUntil: DateTime.fromMillis(at(3 * DAY))
        .toUTC()
        .toISODate(),
    };
    const { shiftIds } = await agent.run(addShifts, { schedule });
    const unrelatedId = await addOwnShift(agent, at(9 * DAY), at(10 * DAY));
    await agent.run(deleteShift, {
      shiftId: shiftIds[1],
      includeFollowing: true,
    });
    expect((await listShifts()).map(({ id }) => id)).toEqual([
      shiftIds[0],
      unrelatedId,
    ]);
  });
});

describe('status', () => {
  test('a customer gets the current shift and those of the next 24 hours', async () => {
    await addOwnShift(agent, at(0), at(10 * DAY));
    await addOwnShift(admin, at(10 * DAY), at(11 * DAY));
    expect(await getPublishedShifts(9 * DAY)).toEqual([
      {
        agentId: agent.id,
        agentName: 'Field Technician',
        phone: HOTLINE,
        start: at(0),
        end: at(10 * DAY),
      },
    ]);
    expect(await getPublishedShifts(9 * DAY + 1)).toHaveLength(2);
    expect(await getPublishedShifts(11 * DAY)).toEqual([]);
  });

  test("a deactivated agent's number is not published", async () => {
    await addOwnShift(agent, at(0), at(60));
    await overwrite(profiles, agent.id, { active: false });
    expect(await getPublishedShifts(30)).toEqual([]);
  });

  test('when on-call is sold, only machines on such a plan get the status', async () => {
    const { machineId, other } = workshop;
    const uncoveredId = await anotherMachine(workshop, 'SN-003');
    const planId = await addPlan(admin, { coveredModules: ['onCall'] });
    await admin.run(assignPlan, { machineId, planId });
    await admin.run(setModuleFree, { module: 'onCall', free: false });
    const tryGetStatus = (user, id = null) =>
      refusalOf(user.run(getOnCallStatus, { machineId: id }));

    expect(await tryGetStatus(operator)).toBeNull();
    expect(await tryGetStatus(operator, machineId)).toBeNull();
    expect(await tryGetStatus(operator, uncoveredId)).toBe('notInPlan');
    expect(await tryGetStatus(other.operator)).toBe('notInPlan');
    expect(await tryGetStatus(other.operator, machineId)).toBe('notFound');
  });

  test('with the module off, the rota and the status are refused', async () => {
    await overwrite(organizations, workshop.orgId, { enabledModules: [] });
    expect(await tryAddShift(agent, agent.id)).toBe('moduleOff');
    expect(await refusalOf(admin.run(getOnCallStatus, {}))).toBe('moduleOff');
  });
});
