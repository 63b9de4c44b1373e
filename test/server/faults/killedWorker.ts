import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, expect } from 'vitest';
import type { Server } from '@server/server';
import { openFunctionsBundle } from '../../../scripts/functionsBundle';
import { projectPath } from '../../../scripts/projectPath';

/** `commitNumber` counts the worker's commits that write to `collection`, from 1. */
interface KillPoint {
  phase: 'before' | 'after';
  commitNumber: number;
  collection: string;
}

export interface WorkerPlan {
  /** The name of the Function whose work the process does. */
  task: string;
  argument?: unknown;
  killPoint: KillPoint;
  clockOffset: number;
}

/** Bundles the worker for this test file. The returned function resolves once a worker has died at `killPoint`. */
export function prepareKilledWorker() {
  // Inside the project, so that the bundle finds node_modules.
  const outputDirectory = projectPath(`.cache/worker-${randomUUID()}`);
  beforeAll(async () => {
    const entry = projectPath('test/server/faults/workerEntry.ts');
    const bundle = await openFunctionsBundle(outputDirectory, entry);
    await bundle.rebuild().finally(bundle.dispose);
  });
  afterAll(() => rm(outputDirectory, { recursive: true }));

  return async (server: Server, plan: Omit<WorkerPlan, 'clockOffset'>) => {
    const clockOffset = server.now() - Date.now();
    const { projectId } = server.db.toJSON() as { projectId: string };
    const worker = spawn(
      process.execPath,
      [
        path.join(outputDirectory, 'index.js'),
        JSON.stringify({ ...plan, clockOffset }),
      ],
      { env: { ...process.env, GCLOUD_PROJECT: projectId }, stdio: 'inherit' },
    );
    expect(await once(worker, 'exit')).toEqual([null, 'SIGKILL']);
  };
}
