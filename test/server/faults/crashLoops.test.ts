import { describe, expect, test, vi, onTestFinished } from 'vitest';
import { DAY, MINUTE } from '@models/common/Time';
import { MAX_ATTEMPTS } from '@server/effects/deliverEffect';
import { MAX_LOST_JOBS } from '@server/pipeline/jobQueue';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import { prepareKilledWorker } from './killedWorker';
import { QUEUED_EFFECTS } from './queuedEffects';
import { QUEUED_JOBS, queueRollout } from './queuedJobs';
import { openScenario, TRIGGER_COLLECTIONS } from './scenario';

const killWorker = prepareKilledWorker();

/** Longer than every lease of a task's first MAX_LOST_JOBS attempts. */
const RECOVERY_DELAY = 10 * MINUTE;

const killAfterClaim = async (scenario, task, id?: string) =>
  killWorker(scenario.server, {
    task,
    argument: id ?? (await scenario.getLatestJobId(task)),
    killPoint: {
      phase: 'after',
      commitNumber: 1,
      collection: TRIGGER_COLLECTIONS[task],
    },
  });

test.each([
  {
    collection: 'documents',
    task: 'runIndexJob',
    expected: { indexState: 'failed', failure: { reason: 'stuck', page: 1 } },
  },
  {
    collection: 'importRuns',
    task: 'runImportJob',
    expected: { state: 'failed', failure: { code: 'importInterrupted' } },
  },
  {
    collection: 'cadConversions',
    task: 'runCadJob',
    expected: { state: 'failed', failure: { code: 'cadInterrupted' } },
  },
])(
  'a job that kills $task every time fails with a reason in $collection',
  async ({ collection, task, expected }) => {
    const scenario = await openScenario();
    await QUEUED_JOBS[task](scenario);
    const [earlierJobId] = await scenario.listTriggerIds(task);
    await scenario.deliverTrigger(task, earlierJobId);
    for (let killCount = 0; killCount < MAX_LOST_JOBS; killCount++) {
      await killAfterClaim(scenario, task);
      scenario.advanceClock(RECOVERY_DELAY);
      await scenario.deliverSweep();
    }

    expect((await scenario.listDocuments(collection)).at(-1)).toMatchObject(
      expected,
    );
  },
);

test('an export that kills its worker every time fails', async () => {
  const scenario = await openScenario();
  await QUEUED_EFFECTS.dataExport(scenario);
  for (let killCount = 0; killCount < MAX_LOST_JOBS; killCount++) {
    await killAfterClaim(scenario, 'deliverNewEffect');
    scenario.advanceClock(RECOVERY_DELAY);
  }
  await scenario.deliverSweep();

  expect(await scenario.listDocuments('dataExports')).toMatchObject([
    { completedAt: null, failedAt: expect.any(Number) },
  ]);
});

test('a rollout that kills the sweep every time is interrupted', async () => {
  const scenario = await openScenario();
  await queueRollout(scenario);
  for (let killCount = 0; killCount < MAX_LOST_JOBS; killCount++) {
    await killWorker(scenario.server, {
      task: 'sweep',
      killPoint: { phase: 'before', commitNumber: 1, collection: 'workOrders' },
    });
    scenario.advanceClock(RECOVERY_DELAY);
  }
  await scenario.deliverSweep();

  expect(await scenario.listDocuments('modelPlans')).toMatchObject([
    { status: 'interrupted', resumeAt: null },
  ]);
});

describe('an effect at its last regular attempt', () => {
  async function queueLastAttempt(kind) {
    const scenario = await openScenario();
    const expectAppliedOnce = await QUEUED_EFFECTS[kind](scenario);
    for (const id of await scenario.listTriggerIds('deliverNewEffect')) {
      const effect = scenario.server.db.doc(`effects/${id}`);
      await effect.update({ attempts: MAX_ATTEMPTS - 1 });
    }
    return { ...scenario, expectAppliedOnce };
  }

  test.each([
    ['webhook', 'webhookDeliveries', { state: 'failed', nextAttemptAt: null }],
    ['ticketMail', 'ticketMessages', { undeliveredTo: [expect.any(String)] }],
  ])(
    'of kind %s is reported in %s after a kill',
    async (kind, collection, expected) => {
      const scenario = await queueLastAttempt(kind);
      const [id] = await scenario.listTriggerIds('deliverNewEffect');
      await killAfterClaim(scenario, 'deliverNewEffect', id);
      scenario.advanceClock(DAY);
      await scenario.deliverSweep();

      expect((await scenario.listDocuments(collection))[0]).toMatchObject(
        expected,
      );
    },
  );

  test.each([
    ['restamp', 'guard'],
    ['offboarding', 'query'],
  ])(
    'of kind %s is retried after one more failure',
    async (kind, failingMethod) => {
      const scenario = await queueLastAttempt(kind);
      const failure = vi
        .spyOn(UnitOfWork.prototype, failingMethod)
        .mockImplementation(() => {
          throw new Error('Connection reset');
        });
      onTestFinished(() => failure.mockRestore());
      for (const id of await scenario.listTriggerIds('deliverNewEffect')) {
        await scenario.deliverTrigger('deliverNewEffect', id);
      }
      expect(failure).toHaveBeenCalled();
      failure.mockRestore();
      scenario.advanceClock(DAY);
      await scenario.deliverSweep();

      await scenario.expectAppliedOnce();
    },
  );
});
