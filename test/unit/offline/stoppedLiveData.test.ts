import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { LINGER_MS, recordKey } from '@services/live/liveData';
import { selectTable } from '@store/selectors';
import { memoryDisk } from '../../support/memoryStorage';
import { startOfflineApp } from '../../support/offlineApp';

const MACHINE_KEY = recordKey('machines', 'press');

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

async function restartSession() {
  const { store, sessions } = await startOfflineApp(memoryDisk(), 'user', {
    records: { [MACHINE_KEY]: { id: 'press' } },
  });
  const previous = sessions.latest;
  await sessions.clearCache();
  return { store, previous, current: sessions.latest };
}

test('a stopped session adds no record to the next session', async () => {
  const { store, previous } = await restartSession();

  previous.live.followRecord('machines', 'press');
  await vi.runOnlyPendingTimersAsync();

  expect(selectTable(store.getState(), 'machines')).toEqual({});
});

test("a stopped session does not reset the next session's watch", async () => {
  const { store, previous, current } = await restartSession();
  current.live.followRecord('machines', 'press');

  const unsubscribe = previous.live.followRecord('machines', 'press');
  unsubscribe();
  await vi.advanceTimersByTimeAsync(LINGER_MS);

  expect(store.getState().records.watches[MACHINE_KEY]?.answer).toBe('given');
});
