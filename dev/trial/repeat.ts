import type { Stop } from '../stack/cleanup';

/** Runs `task` again and again, never twice at once. Stopping awaits a run. */
export function repeat(everyMs: number, task: () => Promise<unknown>): Stop {
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    running ??= task()
      .catch(console.error)
      .finally(() => (running = undefined));
  }, everyMs);

  return async () => {
    clearInterval(timer);
    await running;
  };
}
