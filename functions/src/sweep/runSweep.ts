import pMap from 'p-map';
import type { Server } from '@server/server';
import { subjects } from '@server/subjects';

/** Runs every subject's due work. One failure holds up none of the rest, and is thrown at the end. */
export async function runSweep(server: Server): Promise<void> {
  const sweeps = subjects.flatMap(subject => subject.sweeps ?? []);
  await pMap(sweeps, sweep => sweep(server), { stopOnError: false });
}
