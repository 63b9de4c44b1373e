import { chunk } from 'es-toolkit';
import { buildEqualityQuery, type Query } from '@models/common/Query';
import { type Machine, machines } from '@models/machines/Machine';
import { addEffect } from '@server/effects/effect';
import { atomically } from '@server/pipeline/atomically';
import type { Context } from '@server/pipeline/context';
import { readPages } from '@server/pipeline/runQuery';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import {
  FOLLOWING_RECORDS,
  type FollowingRecords,
  type MachineRecord,
} from './followingRecords';

export interface RestampTask {
  kind: 'restamp';
  machineId: string;
  fromCustomerId: string | null;
}

const QUERY_PAGE_SIZE = 2500;
export const RESTAMP_BATCH_SIZE = 250;

/** Call it in the commit that changes the customer, with the machine as it was before. */
export function queueRestamp(context: Context, before: Machine): void {
  addEffect(context, {
    kind: 'restamp',
    machineId: before.id,
    fromCustomerId: before.customerId,
  });
}

/** Updates single fields, so that it overwrites no concurrent edit or erasure. */
async function restampBatch(
  work: UnitOfWork,
  { machineId, fromCustomerId }: RestampTask,
  { collection, clearedFields }: FollowingRecords,
  batch: MachineRecord[],
): Promise<void> {
  const machine = await work.get(machines, machineId);
  if (!machine || machine.customerId === fromCustomerId) {
    return;
  }
  // A batch commits before the next transfer or not at all, so that transfer's task finds its records.
  work.guard(machines, machine);
  for (const { id } of batch) {
    work.update(collection, id, {
      ...clearedFields,
      customerId: machine.customerId,
    });
  }
}

const buildQuery = (
  { machineId, fromCustomerId }: RestampTask,
  { collection, filters = [] }: FollowingRecords,
): Query<MachineRecord> =>
  buildEqualityQuery(
    collection,
    [
      ['machineId', '==', machineId],
      ['customerId', '==', fromCustomerId],
      ...filters,
    ],
    QUERY_PAGE_SIZE,
  );

/**
 * Gives the records of `task.fromCustomerId` to the machine's current customer, one batch per commit.
 * It is idempotent, and the tasks of successive transfers may run in any order.
 */
export async function restampRecords(
  { db }: Server,
  task: RestampTask,
): Promise<void> {
  for (const records of FOLLOWING_RECORDS) {
    for await (const page of readPages(db, buildQuery(task, records))) {
      const following = page.filter(record => !records.isExcluded?.(record));
      for (const batch of chunk(following, RESTAMP_BATCH_SIZE)) {
        await atomically(db, work => restampBatch(work, task, records, batch));
      }
    }
  }
}
