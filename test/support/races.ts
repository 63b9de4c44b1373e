import { onTestFinished, vi } from 'vitest';
import { UnitOfWork } from '@server/pipeline/unitOfWork';

/** Runs `rival` to its end between the next unit of work's reads and its commit. */
export function runBeforeNextCommit(rival: () => Promise<unknown>) {
  const { commit } = UnitOfWork.prototype;
  const spy = vi
    .spyOn(UnitOfWork.prototype, 'commit')
    .mockImplementationOnce(async function (this: UnitOfWork) {
      await rival();
      return commit.call(this);
    });
  onTestFinished(() => spy.mockRestore());
}
