import { noop } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { machinesBySerial } from '@models/machines/MachineQueries';
import { LiveData } from '@services/live/liveData';

const QUERY = { ...machinesBySerial({}), pageSize: 2 };

const createMachines = (...serials: string[]) =>
  serials.map(serial => ({ id: serial, serial }));

function createLiveData(...cachedSerials: string[]) {
  const cache = new Map(
    createMachines(...cachedSerials).map(record => [record.id, record]),
  );
  const observers = [];
  const database = {
    listenToList(_query, _window, observer) {
      observers.push(observer);
      return noop;
    },
  };
  const live = new LiveData(database, {
    cached: () => Object.fromEntries(cache),
    updated({ changed, goneIds }) {
      goneIds.forEach(id => cache.delete(id));
      changed.forEach(record => cache.set(record.id, record));
    },
    closed: noop,
  });
  onTestFinished(() => live.stop());
  return { live, observers, listCached: () => [...cache.keys()].sort() };
}

test('a page replaces the cached records up to its end, and keeps later ones', () => {
  const { live, listCached } = createLiveData('B', 'D');

  live.cachePage(QUERY, createMachines('A', 'C'));

  expect(listCached()).toEqual(['A', 'C', 'D']);
});

test('a page does not restore a record that a listener has seen removed', () => {
  const { live, observers, listCached } = createLiveData();
  live.followList(QUERY);
  observers[0].next({ records: createMachines('B'), confirmed: true });

  live.cachePage(QUERY, createMachines('A', 'B'));

  expect(listCached()).toEqual(['B']);
});

test('a page does not remove a record that a listener holds', () => {
  const { live, observers, listCached } = createLiveData();
  live.followList(QUERY);
  observers[0].next({ records: createMachines('A'), confirmed: true });

  live.cachePage(QUERY, []);

  expect(listCached()).toEqual(['A']);
});
