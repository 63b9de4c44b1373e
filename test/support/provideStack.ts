import { readFile } from 'node:fs/promises';
import type { Stop } from '../../dev/stack/cleanup';
import type { Stack } from '../../dev/stack/startStack';
import { shareStack } from './stack';

/**
 * Shares the running stack whose stack.json SERIALWRIGHT_STACK names, or else
 * one started for this run. Returns the run's teardown.
 */
export async function provideStack(start: () => Promise<Stack>): Promise<Stop> {
  const running = process.env.SERIALWRIGHT_STACK;
  if (running) {
    shareStack(JSON.parse(await readFile(running, 'utf8')));
    return async () => {};
  }
  const { addresses, stop } = await start();
  shareStack(addresses);
  return stop;
}
