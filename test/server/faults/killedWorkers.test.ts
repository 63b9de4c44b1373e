import { randomUUID } from 'node:crypto';
import { range, uniq } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '@models/common/Time';
import { submitOrder } from '@models/orders/OrderOperations';
import { IMPORT_TARGETS } from '@server/imports/compareWithStored';
import { ask, TORQUE_QUESTION } from '../../support/askManuals';
import { connectErp } from '../../support/erp';
import { mailsTo } from '../../support/mailbox';
import { submitManual } from '../../support/manuals';
import { addTestPart, createSubmission } from '../../support/orders';
import {
  createNoisePages,
  torqueManual,
} from '../../support/pdfs/torqueManual';
import { raise } from '../../support/tickets';
import { prepareKilledWorker } from './killedWorker';
import { QUEUED_EFFECTS } from './queuedEffects';
import { FLEET_SIZE, QUEUED_JOBS, queueRollout } from './queuedJobs';
import { openScenario } from './scenario';

const killWorker = prepareKilledWorker();

/** Longer than every first lease. */
const RECOVERY_DELAY = 4 * MINUTE;

/** Lets the sweep replace what the killed worker held, and delivers the triggers that follow. */
async function recoverFromKill(scenario, functionName) {
  scenario.advanceClock(RECOVERY_DELAY);
  await scenario.deliverSweep();
  for (const id of await scenario.listTriggerIds(functionName)) {
    await scenario.deliverTrigger(functionName, id);
  }
}

describe.each([
  { phase: 'before', orderCount: 0 },
  { phase: 'after', orderCount: 1 },
])('a command killed $phase its commit', ({ phase, orderCount }) => {
  test('is applied once when the app repeats it', async () => {
    const { server, operator, ...scenario } = await openScenario();
    const partId = await addTestPart(scenario, { onHand: 10 });
    const payload = createSubmission({ ...scenario, partId }, 3);
    const id = randomUUID();
    await killWorker(server, {
      task: 'command',
      argument: { userId: operator.id, id, type: submitOrder.type, payload },
      killPoint: { phase, commitNumber: 1, collection: 'orders' },
    });
    expect(await scenario.listDocuments('orders')).toHaveLength(orderCount);

    const { orderId } = await operator.run(submitOrder, payload, { id });

    expect(await scenario.listDocuments('orders')).toMatchObject([
      { id: orderId },
    ]);
    expect(await scenario.listDocuments('parts')).toMatchObject([{ stock: 7 }]);
    await scenario.expectValidHistory();
  });
});

test.each([
  ['runIndexJob', 'before', 'docChunks'],
  ['runIndexJob', 'after', 'docChunks'],
  ['runImportJob', 'before', 'machines'],
  ['runCadJob', 'before', 'catalogueDrafts'],
])(
  '%s completes once after a kill %s its first commit to %s',
  async (task, phase, collection) => {
    const scenario = await openScenario();
    const expectAppliedOnce = await QUEUED_JOBS[task](scenario);
    await killWorker(scenario.server, {
      task,
      argument: await scenario.getLatestJobId(task),
      killPoint: { phase, commitNumber: 1, collection },
    });
    await recoverFromKill(scenario, task);
    await expectAppliedOnce();
  },
);

test('an import adds each machine once after a kill between two batches', async () => {
  const scenario = await openScenario();
  const lineCount = IMPORT_TARGETS.machines.batchSize + 1;
  const expectAppliedOnce = await QUEUED_JOBS.runImportJob(scenario, lineCount);
  await killWorker(scenario.server, {
    task: 'runImportJob',
    argument: await scenario.getLatestJobId('runImportJob'),
    killPoint: { phase: 'after', commitNumber: 1, collection: 'machines' },
  });
  await recoverFromKill(scenario, 'runImportJob');
  await expectAppliedOnce();
});

test('an index is published after a kill between two of its parts', async () => {
  const scenario = await openScenario();
  await submitManual(scenario, [...createNoisePages(), ...torqueManual(45)]);
  await killWorker(scenario.server, {
    task: 'runIndexJob',
    argument: await scenario.getLatestJobId('runIndexJob'),
    killPoint: { phase: 'before', commitNumber: 2, collection: 'indexParts' },
  });
  await recoverFromKill(scenario, 'runIndexJob');

  expect(
    (await ask(scenario.operator, scenario, TORQUE_QUESTION, scenario.server))
      .text,
  ).toContain('45 Nm');
});

async function killFirstEffect(scenario, killPoint) {
  const task = 'deliverNewEffect';
  const [argument] = await scenario.listTriggerIds(task);
  await killWorker(scenario.server, { task, argument, killPoint });
  await recoverFromKill(scenario, task);
}

test.each([
  ['erasure', 'tickets'],
  ['restamp', 'workOrders'],
])(
  'the %s effect completes once after a kill after its first commit to %s',
  async (kind, collection) => {
    const scenario = await openScenario();
    const expectAppliedOnce = await QUEUED_EFFECTS[kind](scenario);
    await killFirstEffect(scenario, {
      phase: 'after',
      commitNumber: 1,
      collection,
    });
    await expectAppliedOnce();
  },
);

test('an export has one volume after a kill between storing and listing it', async () => {
  const scenario = await openScenario();
  const expectAppliedOnce = await QUEUED_EFFECTS.dataExport(scenario);
  await killWorker(scenario.server, {
    task: 'deliverNewEffect',
    argument: await scenario.getLatestJobId('deliverNewEffect'),
    killPoint: { phase: 'before', commitNumber: 1, collection: 'dataExports' },
  });
  await recoverFromKill(scenario, 'deliverNewEffect');
  await expectAppliedOnce();
});

test('a rollout gives each machine one work order after a kill between two batches', async () => {
  const scenario = await openScenario();
  await queueRollout(scenario);
  await killWorker(scenario.server, {
    task: 'sweep',
    killPoint: { phase: 'before', commitNumber: 1, collection: 'workOrders' },
  });
  scenario.advanceClock(RECOVERY_DELAY);
  await scenario.deliverSweep();

  const workOrders = await scenario.listDocuments('workOrders');
  expect(workOrders.map(({ number }) => number).sort((a, b) => a - b)).toEqual(
    range(1, FLEET_SIZE + 1),
  );
  expect(uniq(workOrders.map(({ machineId }) => machineId))).toHaveLength(
    FLEET_SIZE,
  );
});

describe('after a kill between sending and recording it', () => {
  test('a mail is repeated with the same Message-ID', async () => {
    const scenario = await openScenario();
    await QUEUED_EFFECTS.mail(scenario);
    await killFirstEffect(scenario, {
      phase: 'before',
      commitNumber: 2,
      collection: 'effects',
    });

    const listMessageIds = async () =>
      (await mailsTo(scenario.operator.email))
        .filter(({ subject }) => subject === 'First')
        .map(({ headers }) => headers['message-id']);
    await expect.poll(listMessageIds).toHaveLength(2);
    expect(uniq(await listMessageIds())).toEqual([expect.any(String)]);
  });

  test('a webhook is repeated with the same id', async () => {
    const scenario = await openScenario();
    const erp = await connectErp(scenario);
    onTestFinished(erp.stop);
    await raise(scenario.agent, scenario.machineId);
    await killFirstEffect(scenario, {
      phase: 'before',
      commitNumber: 1,
      collection: 'webhookDeliveries',
    });

    const [{ id, state }] = await scenario.listDocuments('webhookDeliveries');
    expect(state).toBe('delivered');
    expect(erp.attemptIds).toEqual([id, id]);
  });
});
