import { expect, onTestFinished, test, vi } from 'vitest';
import { RetryingListener } from '@services/live/retryingListener';
import type { Observer } from '@services/server/backend';

const CACHED = { records: [{ id: 'a' }], confirmed: false };
const CONFIRMED = { ...CACHED, confirmed: true };

function createListener() {
  const listen = vi.fn((_observer: Observer) => vi.fn());
  const next = vi.fn();
  const listener = new RetryingListener(listen, { next, fail: vi.fn() });
  onTestFinished(() => listener.stop());
  const [[source]] = listen.mock.calls;
  return { source, next };
}

test('after a denial, cached snapshots are dropped until the server confirms one', () => {
  const { source, next } = createListener();
  source.fail('denied');
  [CACHED, CONFIRMED, CACHED].forEach(snapshot => source.next(snapshot));
  expect(next.mock.calls).toEqual([[CONFIRMED], [CACHED]]);
});

test('after a transient failure, cached snapshots are delivered', () => {
  const { source, next } = createListener();
  source.fail('failed');
  source.next(CACHED);
  expect(next.mock.calls).toEqual([[CACHED]]);
});
