// A process that runs one task of the real server, and sends itself SIGKILL at a given commit.
import { WriteBatch } from 'firebase-admin/firestore';
import { openServer } from '@server/openServer';
import type { WorkerPlan } from './killedWorker';

const { task, argument, killPoint, clockOffset }: WorkerPlan = JSON.parse(
  process.argv[2],
);
const server = openServer({ now: () => Date.now() + clockOffset });

const TASKS = {
  async command({ userId, ...envelope }) {
    const { perform } = await import('@server/pipeline/perform');
    const { handlerFor } = await import('@server/subjects');
    const sender = { type: 'user', id: userId };
    await perform(server, await handlerFor(envelope.type), sender, envelope);
  },
  async deliverNewEffect(id) {
    const { deliverEffect } = await import('@server/effects/deliverEffect');
    await deliverEffect(server, id);
  },
  async runCadJob(id) {
    const { processCadJob } = await import('@server/catalogues/processCadJob');
    await processCadJob(server, id);
  },
  async runImportJob(id) {
    const { processImportJob } = await import(
      '@server/imports/processImportJob'
    );
    await processImportJob(server, id);
  },
  async runIndexJob(id) {
    const { runJob } = await import('@server/manuals/library/indexing/runJob');
    await runJob(server, id);
  },
  async sweep() {
    const { runSweep } = await import('@server/sweep/runSweep');
    await runSweep(server);
  },
};

/** The batches that write to `killPoint.collection`. */
const matchingBatches = new WeakSet();
for (const method of ['create', 'set', 'update', 'delete']) {
  const addWrite = WriteBatch.prototype[method];
  WriteBatch.prototype[method] = function (reference, ...rest) {
    if (reference.parent.id === killPoint.collection) {
      matchingBatches.add(this);
    }
    return addWrite.call(this, reference, ...rest);
  };
}

let commitCount = 0;
const { commit } = WriteBatch.prototype;
WriteBatch.prototype.commit = async function () {
  commitCount += Number(matchingBatches.has(this));
  if (!matchingBatches.has(this) || commitCount !== killPoint.commitNumber) {
    return commit.call(this);
  }
  if (killPoint.phase === 'after') {
    await commit.call(this);
  }
  process.kill(process.pid, 'SIGKILL');
};

await TASKS[task](argument);
process.exit(0);
