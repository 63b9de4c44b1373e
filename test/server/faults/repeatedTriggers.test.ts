import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY } from '@models/common/Time';
import { MAX_ATTEMPTS_BY_KIND } from '@server/effects/deliverEffect';
import { connectDevice } from '../../support/headlessApp';
import { raise, resolve } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { QUEUED_EFFECTS } from './queuedEffects';
import { QUEUED_JOBS } from './queuedJobs';
import { REPEATED_REQUESTS } from './repeatedRequests';
import { FUNCTION_NAMES, openScenario } from './scenario';

test('every exported Function has a case', () => {
  const testedNames = [
    ...Object.keys(REPEATED_REQUESTS),
    ...Object.keys(QUEUED_JOBS),
    'deliverNewEffect',
    'sweep',
  ];
  expect(testedNames.sort()).toEqual(FUNCTION_NAMES.toSorted());
});

test('every kind of effect has a case', () => {
  expect(Object.keys(QUEUED_EFFECTS).sort()).toEqual(
    Object.keys(MAX_ATTEMPTS_BY_KIND).sort(),
  );
});

describe.each([
  ...Object.keys(QUEUED_JOBS).map(name => [name, name, QUEUED_JOBS[name]]),
  ...Object.keys(QUEUED_EFFECTS).map(kind => [
    `the ${kind} effect`,
    'deliverNewEffect',
    QUEUED_EFFECTS[kind],
  ]),
])('%s', (_title, functionName, queueTasks) => {
  test('applies once when each trigger is delivered twice at once', async () => {
    const scenario = await openScenario();
    const expectAppliedOnce = await queueTasks(scenario);
    const ids = await scenario.listTriggerIds(functionName);
    await Promise.all(
      [...ids, ...ids].map(id => scenario.deliverTrigger(functionName, id)),
    );
    await expectAppliedOnce();
  });

  test('applies once when the triggers are delivered in reverse order, and then again', async () => {
    const scenario = await openScenario();
    const expectAppliedOnce = await queueTasks(scenario);
    const ids = await scenario.listTriggerIds(functionName);
    expect(ids.length).toBeGreaterThan(1);
    for (const id of [...ids.toReversed(), ...ids]) {
      await scenario.deliverTrigger(functionName, id);
    }
    await expectAppliedOnce();
  });
});

test('sweep applies once when it is delivered twice at once, and then again', async () => {
  const { agent, machineId, ...scenario } = await openScenario();
  await resolve(agent, await raise(agent, machineId));
  scenario.advanceClock(8 * DAY);
  await Promise.all([scenario.deliverSweep(), scenario.deliverSweep()]);
  await scenario.deliverSweep();

  const events = await scenario.listDocuments('historyEvents');
  expect(
    events.filter(({ changes }) => changes.status?.to === 'closed'),
  ).toHaveLength(1);
});

describe('a request that is sent twice at once, and then again', () => {
  let workshop, device;
  beforeAll(async () => {
    workshop = await openWorkshop();
    device = await connectDevice(workshop.operator);
  });
  afterAll(() => device.disconnect());

  test.each(Object.keys(REPEATED_REQUESTS))(
    'is applied once by %s',
    async functionName => {
      const prepareRequest = REPEATED_REQUESTS[functionName];
      const { sendRequest, expectAppliedOnce } = await prepareRequest(
        workshop,
        device,
      );
      await Promise.all([sendRequest(), sendRequest()]);
      await sendRequest();
      await expectAppliedOnce();
    },
  );
});
