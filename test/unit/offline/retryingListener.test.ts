import {
  afterEach,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { SECOND } from '@models/common/Time';
import { RetryingListener } from '@services/live/retryingListener';
import type { Observer } from '@services/server/backend';

const CACHED = { records: [{ id: 'a' }], confirmed: false };
const CONFIRMED = { ...CACHED, confirmed: true };

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function createListener() {
  const listen = vi.fn((_observer: Observer) => vi.fn());
  const next = vi.fn();
  const listener = new RetryingListener(listen, { next, fail: vi.fn() });
  onTestFinished(() => listener.stop());
  const [[source]] = listen.mock.calls;
  return { source, next };
}

test.each([
  ['a cached snapshot does not reset', CACHED, 2 * SECOND],
  ['a confirmed snapshot resets', CONFIRMED, SECOND],
])('%s the backoff', (_name, snapshot, expectedDelay) => {
  // Removes the jitter.
  vi.spyOn(Math, 'random').mockReturnValue(1);
  const { source } = createListener();
  source.fail('denied');
  vi.advanceTimersToNextTimer();

  source.next(snapshot);
  source.fail('denied');
  const failedAt = Date.now();
  vi.advanceTimersToNextTimer();

  expect(Date.now() - failedAt).toBe(expectedDelay);
});

test('after a transient failure, cached snapshots are delivered', () => {
  const { source, next } = createListener();
  source.fail('failed');
  source.next(CACHED);
  expect(next.mock.calls).toEqual([[CACHED]]);
});
