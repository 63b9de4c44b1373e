import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { lock } from 'proper-lockfile';
import type { Stop } from '../stack/cleanup';

/** Keeps a second launcher from saving over this one's data. */
export async function claimDataFolder(folder: string): Promise<Stop> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    return await lock(folder, {
      lockfilePath: path.join(folder, 'lock'),
      // The retries outlast the lock that a killed launcher leaves.
      stale: 5000,
      update: 1000,
      retries: { retries: 14, factor: 1, minTimeout: 500 },
    });
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ELOCKED'
      ? new Error(
          `Serialwright is already running on ${folder}. Stop it, or set SERIALWRIGHT_DATA to another folder.`,
        )
      : error;
  }
}

/** Made once, so that what the server signed stays valid after a restart. */
export async function signingSecretOf(folder: string): Promise<string> {
  const file = path.join(folder, 'signing-secret');
  if (!existsSync(file)) {
    await writeFile(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFile(file, 'utf8');
}
