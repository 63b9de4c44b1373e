import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { scopeOf } from '@models/accounts/Access';
import { users } from '@models/accounts/User';
import { matching } from '@models/common/QueryMatch';
import { machines } from '@models/machines/Machine';
import { addMachine } from '@models/machines/MachineOperations';
import { machinesBySerial } from '@models/machines/MachineQueries';
import { readPage } from '@server/pipeline/runQuery';
import { listKey, recordKey } from '@services/live/liveData';
import { valueKept } from '@store/keptSlice';
import {
  selectIsOnline,
  selectMember,
  selectStage,
  selectTable,
  selectUser,
} from '@store/selectors';
import { connectDevice, until } from '../../support/headlessApp';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import { unreliableLink } from '../../support/unreliableLink';
import { openWorkshop, overwrite } from '../../support/workshop';

async function launchFor(user, options?) {
  const device = await connectDevice(user, options);
  const app = await device.launch();
  onTestFinished(() => app.sessions.close().then(device.disconnect));
  return { device, ...app };
}

const cachedSerials = store =>
  Object.values(selectTable(store.getState(), machines.name))
    .map(({ serial }) => serial)
    .sort();

test('the cache runs a query with the result that Firestore gives', async () => {
  const db = isolatedDatabase();
  const value = fc.constantFrom(
    null,
    true,
    false,
    -1,
    0,
    2,
    10,
    '',
    'A',
    'a',
    'ä',
    '10',
  );
  const records = fc
    .sample(
      fc.record({
        id: fc.uuid(),
        kind: value,
        rank: value,
        tags: fc.subarray(['x', 'y']),
      }),
      { seed: 1, numRuns: 60 },
    )
    .map(record => ({ ...record }));
  await Promise.all(
    records.map(record => db.doc(`things/${record.id}`).set(record)),
  );
  const bound = fc.constantFrom(0, 2, 'a');
  const filter = (field, operator, wanted) =>
    fc.option(fc.tuple(fc.constant(field), fc.constant(operator), wanted), {
      freq: 2,
    });
  const queries = fc.record({
    filters: fc
      .tuple(
        fc.oneof(
          filter('kind', '==', value),
          filter('kind', 'in', fc.uniqueArray(bound, { minLength: 1 })),
        ),
        filter('tags', 'array-contains', fc.constant('x')),
        fc.oneof(filter('rank', '>=', bound), filter('rank', '<=', bound)),
      )
      .map(filters => filters.filter(Boolean)),
    direction: fc.constantFrom('asc', 'desc'),
  });

  await fc.assert(
    fc.asyncProperty(queries, async parts => {
      const query = {
        ...parts,
        collection: 'things',
        orderBy: 'rank',
        pageSize: 100,
      };
      expect(matching(query, records)).toEqual(await readPage(db, query));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a list pages to its end, and stays whole while records move between pages', async () => {
  const { admin, modelId, machineId } = await openWorkshop();
  await Promise.all(
    ['A', 'B', 'C'].map(serial => admin.run(addMachine, { serial, modelId })),
  );
  const { store, sessions } = await launchFor(admin);
  const query = { ...machinesBySerial(scopeOf(admin)), pageSize: 2 };
  const through = () =>
    store.getState().records.watches[listKey(query)]?.through;
  const { live } = sessions.latest;

  live.followList(query);
  await expect.poll(() => cachedSerials(store)).toEqual(['A', 'B']);
  live.loadMore(query);
  await expect
    .poll(() => cachedSerials(store))
    .toEqual(['A', 'B', 'C', 'SN-001']);
  live.loadMore(query);
  await expect.poll(through).toBeNull();

  await overwrite(machines, machineId, { serial: 'AA' });
  await admin.run(addMachine, { serial: '0', modelId });
  await expect
    .poll(() => cachedSerials(store))
    .toEqual(['0', 'A', 'AA', 'B', 'C', 'SN-002']);
});

test('a cold start with no network shows the cache, and a record lost meanwhile is dropped on reconnecting', async () => {
  const { operator, machineId, other } = await openWorkshop();
  const link = await unreliableLink();
  onTestFinished(link.close);
  const first = await launchFor(operator, { addresses: link.addresses });
  const query = machinesBySerial(scopeOf(operator));
  first.sessions.latest.live.followList(query);
  await expect.poll(() => cachedSerials(first.store)).toEqual(['SN-001']);
  await first.sessions.close();

  link.cut();
  const { store, sessions } = await first.device.launch();
  sessions.latest.live.followList(query);
  await until(store, state => !selectIsOnline(state));
  await overwrite(machines, machineId, { customerId: other.customerId });
  expect(cachedSerials(store)).toEqual(['SN-001']);

  link.mend();
  sessions.latest.reconnect();
  await expect.poll(() => cachedSerials(store)).toEqual([]);
  await sessions.close();
  expect([...first.device.disk.textAt.values()].join()).not.toContain('SN-001');
});

test('nothing cached as an agent stays after becoming a customer, or after deactivation', async () => {
  const { agent, customerId } = await openWorkshop();
  const { store, sessions } = await launchFor(agent);
  sessions.latest.live.followList(machinesBySerial(scopeOf(agent)));
  await expect.poll(() => cachedSerials(store)).toHaveLength(2);

  await overwrite(users, agent.id, { role: 'customer', customerId });
  await expect
    .poll(() => [selectMember(store.getState())?.role, cachedSerials(store)])
    .toEqual(['customer', []]);
  sessions.latest.live.followList(
    machinesBySerial(scopeOf(selectMember(store.getState()))),
  );
  await expect.poll(() => cachedSerials(store)).toEqual(['SN-001']);

  await overwrite(users, agent.id, { active: false });
  await expect
    .poll(() => [selectStage(store.getState()), cachedSerials(store)])
    .toEqual(['deactivated', []]);
});

test("the next user of a device is not shown the previous user's records", async () => {
  const { agent, operator, other } = await openWorkshop();
  const { device, store, sessions } = await launchFor(agent);
  const machineKey = recordKey(machines.name, other.machineId);
  const readMachine = async () => {
    sessions.latest.live.followRecord(machines.name, other.machineId);
    await until(store, state => state.records.watches[machineKey]);
  };
  await readMachine();
  expect(cachedSerials(store)).toEqual(['SN-002']);
  await sessions.signOut({ discardUnsent: false });
  await device.signIn(operator);
  await until(store, state => selectMember(state)?.id === operator.id);
  const shownSerials = [];
  store.subscribe(() => shownSerials.push(...cachedSerials(store)));

  await readMachine();

  expect(shownSerials).toEqual([]);
});

test("a user's own write is shown while offline", async () => {
  const { operator } = await openWorkshop();
  const link = await unreliableLink();
  onTestFinished(link.close);
  const { device, store, sessions } = await launchFor(operator, {
    addresses: link.addresses,
  });
  link.cut();
  sessions.latest.reconnect();
  await until(store, state => !selectIsOnline(state));

  void device.database.writeOwn([
    { collection: users.name, id: operator.id, fields: { language: 'it' } },
  ]);

  await expect.poll(() => selectUser(store.getState()).language).toBe('it');
});

test.each([
  [
    'signing out keeps what is unsent',
    app => app.sessions.signOut({ discardUnsent: false }),
    'signedOut',
    1,
  ],
  [
    'signing out can discard it',
    app => app.sessions.signOut({ discardUnsent: true }),
    'signedOut',
    0,
  ],
  [
    'an expired sign-in keeps it',
    app => app.device.identity.signOut(),
    'expired',
    1,
  ],
])(
  'the cache is cleared when a session ends; %s',
  async (_name, end, phase, filesLeft) => {
    const { operator } = await openWorkshop();
    const app = await launchFor(operator);
    app.store.dispatch(
      valueKept({ shelf: 'drafts', key: 'reply', value: 'Half a sentence' }),
    );
    await end(app);

    await expect.poll(() => app.store.getState().session.phase).toBe(phase);
    await expect
      .poll(() =>
        [...app.device.disk.textAt.keys()].filter(path =>
          path.includes(operator.id),
        ),
      )
      .toEqual([`unsent/${operator.id}/drafts.json`].slice(0, filesLeft));
    expect(app.store.getState().records.tables).toEqual({});
    expect(app.store.getState().kept.drafts).toEqual({});
  },
);
