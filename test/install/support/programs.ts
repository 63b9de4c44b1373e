import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { omit } from 'es-toolkit';

/** Copied before a test adds a running trial's emulator variables to process.env. */
export const USER_ENVIRONMENT = omit(process.env, ['SERIALWRIGHT_DATA']);

/** Returns standard output, and rejects on a non-zero exit code. */
export async function runProgram(
  cwd: string,
  program: string,
  args: string[],
  env = {},
) {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd,
    env: { ...USER_ENVIRONMENT, ...env },
    maxBuffer: Infinity,
  });
  return stdout;
}

/** `--no` keeps npx from looking in the registry if the install has failed. */
export const NPX_ARGS = ['--no', '--', 'serialwright'];

export const runSerialwright = (cwd: string, args: string[]) =>
  runProgram(cwd, 'npx', [...NPX_ARGS, ...args]);
