import { sortBy } from 'es-toolkit';
import { expect, onTestFinished, vi } from 'vitest';
import * as functions from '@server/index';
import { openServer } from '@server/openServer';
import { runningServer } from '@server/runtime';
import {
  clearDatabase,
  isolatedDatabase,
} from '../../support/isolatedDatabase';
import { openWorkshop } from '../../support/workshop';
import { verifyAs } from '../history/support';

vi.mock('@server/runtime', () => ({ runningServer: vi.fn() }));
// The conversion thread's script exists only in a bundle.
vi.mock('@server/catalogues/cad/convertInThread', async () => ({
  convertInThread: (await import('@server/catalogues/cad/convertCad'))
    .convertCad,
}));

export const FUNCTION_NAMES = Object.keys(functions);

/** By the name of the Function that a new document triggers. */
export const TRIGGER_COLLECTIONS = {
  deliverNewEffect: 'effects',
  runCadJob: 'cadJobs',
  runImportJob: 'importJobs',
  runIndexJob: 'indexJobs',
};

/** A workshop in a database without triggers. The test invokes the exported Functions, and moves their clock. */
export async function openScenario() {
  let clockOffset = 0;
  const db = isolatedDatabase();
  const server = openServer({ db, now: () => Date.now() + clockOffset });
  vi.mocked(runningServer).mockReturnValue(server);
  onTestFinished(() => clearDatabase(db));
  const workshop = await openWorkshop(server);

  /** Oldest first. */
  async function listDocuments(collection: string) {
    const { docs } = await db.collection(collection).get();
    return sortBy(docs, [({ createTime }) => createTime.valueOf()]).map(
      snapshot => snapshot.data(),
    );
  }

  return {
    ...workshop,
    listDocuments,
    listTriggerIds: async (functionName: string) =>
      (await listDocuments(TRIGGER_COLLECTIONS[functionName])).map(
        ({ id }) => id,
      ),
    /** Skips the jobs that only clear a replaced manual. */
    getLatestJobId: async (functionName: string) =>
      (await listDocuments(TRIGGER_COLLECTIONS[functionName])).findLast(
        ({ task }) => task?.kind !== 'clear',
      ).id,
    deliverTrigger: (functionName: string, id: string) =>
      functions[functionName].run({ params: { id }, data: { id } }),
    deliverSweep: () => functions.sweep.run({}),
    advanceClock(milliseconds: number) {
      clockOffset += milliseconds;
    },
    expectValidHistory: async (machineId = workshop.machineId) =>
      expect(await verifyAs(workshop.admin, machineId)).toMatchObject({
        valid: true,
      }),
  };
}

export type Scenario = Awaited<ReturnType<typeof openScenario>>;

/** Queues two tasks, and returns the assertion that each was applied exactly once. */
export type QueueTasks = (scenario: Scenario) => Promise<() => Promise<void>>;
