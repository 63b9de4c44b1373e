import { afterEach, expect, test, vi } from 'vitest';
import { HOUR, SECOND } from '@models/common/Time';
import { ServerClock } from '@services/server/serverClock';
import { memoryDisk } from '../../support/memoryStorage';

afterEach(() => {
  vi.useRealTimers();
});

test('a phone that is an hour off shows server time, also after a restart with no network', async () => {
  vi.useFakeTimers({ now: 10 * HOUR });
  const { texts } = memoryDisk();
  new ServerClock(texts).correct(Date.now() - 200, 9 * HOUR);

  const restarted = new ServerClock(texts);
  await restarted.restore();
  expect(restarted.now()).toBe(9 * HOUR);
});

test('a slow answer does not put a right clock wrong', () => {
  vi.useFakeTimers({ now: HOUR });
  const clock = new ServerClock(memoryDisk().texts);
  clock.correct(HOUR - 25 * SECOND, HOUR - 20 * SECOND);

  expect(clock.now()).toBe(HOUR);
});
