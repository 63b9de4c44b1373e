import {
  spawnSync,
  type SpawnSyncOptions,
  type SpawnSyncReturns,
} from 'node:child_process';
import { SECRET_NAMES } from '@server/settings';
import type { Secrets } from '../functionsDirectory';

export interface FirebaseTarget {
  firebaseCli: string;
  projectId: string;
  /** Holds firebase.json. */
  projectDirectory: string;
}

type SecretState = 'missing' | 'current' | 'different';

function runFirebase(
  { firebaseCli, projectId, projectDirectory }: FirebaseTarget,
  args: string[],
  options: Pick<SpawnSyncOptions, 'input' | 'stdio'> = {},
): SpawnSyncReturns<string> {
  return spawnSync(firebaseCli, [...args, `--project=${projectId}`], {
    ...options,
    cwd: projectDirectory,
    // With DEBUG set, the Firebase CLI prints its requests, secrets included.
    env: { ...process.env, DEBUG: undefined },
    encoding: 'utf8',
  });
}

/** The Firebase CLI's output goes to standard error, since standard output is for the JSON result. */
function runFirebaseVisibly(
  target: FirebaseTarget,
  args: string[],
  input?: string,
): void {
  const { status } = runFirebase(target, args, {
    input,
    stdio: [input === undefined ? 'inherit' : 'pipe', 2, 2],
  });
  if (status !== 0) {
    throw new Error(`firebase ${args[0]} failed; its message is above.`);
  }
}

function getSecretState(
  target: FirebaseTarget,
  name: string,
  expectedValue: string,
): SecretState {
  const { status, stdout, stderr } = runFirebase(target, [
    'functions:secrets:access',
    name,
  ]);
  // The Firebase CLI prints its warnings and errors on standard output too.
  if (status === 0) {
    return stdout.split('\n').includes(expectedValue) ? 'current' : 'different';
  }
  if (stdout.includes('HTTP Error: 404')) {
    return 'missing';
  }
  throw new Error(
    `Could not read the secret ${name}.\n${(stdout + stderr).trim()}`,
  );
}

/** Adds a version of each secret that has changed. Running Functions keep theirs until the deploy. */
export function storeSecrets(
  target: FirebaseTarget,
  secrets: Secrets,
  { replaceSigningSecret }: { replaceSigningSecret?: boolean },
): void {
  for (const name of SECRET_NAMES) {
    const state = getSecretState(target, name, secrets[name]);
    if (
      name === 'SIGNING_SECRET' &&
      state === 'different' &&
      !replaceSigningSecret
    ) {
      throw new Error(
        'SIGNING_SECRET in .env differs from the deployed one, which encrypts the stored mailbox passwords and webhook keys. ' +
          `Copy it from "firebase functions:secrets:access SIGNING_SECRET --project ${target.projectId}", or pass --replace-signing-secret.`,
      );
    }
    if (state !== 'current') {
      // Sent on standard input, because other users can list a process's arguments.
      runFirebaseVisibly(
        target,
        ['functions:secrets:set', name, '--data-file=-'],
        secrets[name],
      );
    }
  }
}

export function runFirebaseDeploy(
  target: FirebaseTarget,
  { force }: { force?: boolean },
): void {
  runFirebaseVisibly(target, [
    'deploy',
    '--only=firestore,functions',
    ...(force ? ['--force'] : []),
  ]);
}
