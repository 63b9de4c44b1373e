import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { shareStack } from '../../support/stack';
import { NPX_ARGS, runProgram, USER_ENVIRONMENT } from './programs';

export async function listProcesses() {
  const listing = await runProgram('.', 'ps', ['-A', '-o', 'pid=,ppid=,stat=']);
  return listing
    .trim()
    .split('\n')
    .map(line => line.trim().split(/\s+/))
    .filter(([, , state]) => !state.startsWith('Z'))
    .map(([pid, parentPid]) => ({
      pid: Number(pid),
      parentPid: Number(parentPid),
    }));
}

async function listProcessTree(rootPid: number) {
  const processes = await listProcesses();
  const listSubtree = (pid: number): number[] => [
    pid,
    ...processes
      .filter(({ parentPid }) => parentPid === pid)
      .flatMap(child => listSubtree(child.pid)),
  ];
  return listSubtree(rootPid);
}

/** Runs `npx serialwright start` in `directory` until it is ready, and shares its stack with the test helpers. */
export async function startInstalledTrial(
  directory: string,
  flags: string[] = [],
) {
  const npx = spawn('npx', [...NPX_ARGS, 'start', ...flags], {
    cwd: directory,
    env: { ...USER_ENVIRONMENT, PORT: '0' },
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(npx, 'close');
  const [firstOutput] = await Promise.race([once(npx.stdout, 'data'), closed]);
  const appUrl = String(firstOutput).match(/is ready at (\S+)/)?.[1];
  if (!appUrl) {
    throw new Error(`serialwright start did not get ready: ${firstOutput}`);
  }
  const stackFile = path.join(directory, 'serialwright-data/stack.json');
  shareStack(JSON.parse(await readFile(stackFile, 'utf8')));

  return {
    appUrl,
    listPids: () => listProcessTree(npx.pid),
    /** Signals the process group, as a terminal does. */
    async pressCtrlC() {
      if (npx.exitCode === null && npx.signalCode === null) {
        process.kill(-npx.pid, 'SIGINT');
      }
      await closed;
    },
  };
}
