import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { projectPath } from '../../scripts/projectPath';
import { PROJECT_ID } from './addresses';

export interface EmulatorOptions {
  firebaseCli: string;
  /** The Firebase project to run. It is removed when the emulators end. */
  folder: string;
  env: Record<string, string>;
  logFile: string;
  importFrom?: string;
}

export interface Emulators {
  ready: Promise<void>;
  /** Settles when the emulators have gone, for whatever reason. */
  ended: Promise<unknown>;
  stop: () => Promise<unknown>;
}

export class PortTakenError extends Error {}

const LIMITS = {
  // Each call in flight takes a worker of about 125 MB.
  FUNCTIONS_EMULATOR_PARALLEL: '6',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  JAVA_TOOL_OPTIONS: '-Xmx2g',
};

/** Returns at once; `ready` settles when the emulators answer or have failed. */
export function launchEmulators(options: EmulatorOptions): Emulators {
  const { firebaseCli, folder, env, logFile, importFrom } = options;
  const supervisor = spawn(
    process.execPath,
    [
      projectPath('dev/stack/supervisor.mjs'),
      folder,
      firebaseCli,
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      '--non-interactive',
      ...(importFrom ? [`--import=${importFrom}`] : []),
    ],
    // Detached, so that Ctrl-C leaves the launcher time to save the data.
    { detached: true, env: { ...LIMITS, ...process.env, ...env } },
  );
  const ended = once(supervisor, 'close');

  mkdirSync(path.dirname(logFile), { recursive: true });
  const log = createWriteStream(logFile);

  const ready = new Promise<void>((resolve, reject) => {
    const read = (line: string) => {
      log.write(`${line}\n`);
      if (line.includes('All emulators ready')) {
        resolve();
      } else if (/port taken|EADDRINUSE/.test(line)) {
        reject(new PortTakenError(line));
      } else if (/error|downloading/i.test(line)) {
        console.error(line);
      }
    };
    createInterface(supervisor.stdout).on('line', read);
    createInterface(supervisor.stderr).on('line', read);
    supervisor.on('close', () => {
      log.end();
      reject(new Error(`The emulators did not start. See ${logFile}.`));
    });
  });

  return {
    ready,
    ended,
    stop: () => {
      supervisor.stdin.destroy();
      return ended;
    },
  };
}

export async function exportData(
  hubUrl: string,
  folder: string,
): Promise<void> {
  const response = await fetch(`${hubUrl}/_admin/export`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ path: folder }),
  });
  if (!response.ok) {
    throw new Error(`The data could not be saved: ${await response.text()}`);
  }
}
