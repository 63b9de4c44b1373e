import { type Firestore, GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { Refusal } from '@models/common/Refusal';
import { SECOND } from '@models/common/Time';
import { UnitOfWork } from './unitOfWork';

// NOT_FOUND is a record that was deleted after it was read.
const CONFLICTS: unknown[] = [
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

class Conflict extends Refusal {
  constructor() {
    super('busy');
  }
}

/**
 * Runs `change` and commits it, starting over if someone else changed the same records first.
 * The first attempt uses `prefetchedWork`, which may hold reads but no writes.
 */
export function atomically<Result>(
  db: Firestore,
  change: (work: UnitOfWork) => Promise<Result>,
  prefetchedWork = new UnitOfWork(db),
): Promise<Result> {
  const attempt = async (attemptNumber: number): Promise<Result> => {
    const work = attemptNumber === 1 ? prefetchedWork : new UnitOfWork(db);
    const result = await change(work);
    await work.commit().catch((error: { code?: unknown }) => {
      throw CONFLICTS.includes(error.code) ? new Conflict() : error;
    });
    return result;
  };
  return pRetry(attempt, {
    retries: Infinity,
    maxRetryTime: 20 * SECOND,
    minTimeout: 10,
    maxTimeout: SECOND,
    factor: 1.5,
    randomize: true,
    shouldRetry: ({ error }) => error instanceof Conflict,
  });
}
