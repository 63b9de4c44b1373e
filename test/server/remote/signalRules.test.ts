import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { isAllowed } from '../../support/isAllowed';
import { ACCESS } from '../rules/accessTable';
import { openRulesWorld } from '../rules/rulesWorld';

const SIGNAL = { id: 'call_owner', ...ACCESS.arSignals.fields };

let world;
beforeAll(async () => {
  world = await openRulesWorld();
});
beforeEach(() => world.reset());
afterAll(() => world.close());

const canWrite = (userId, fields = {}) => {
  const signal = { ...SIGNAL, id: `call_${userId}`, userId, ...fields };
  return isAllowed(world.as[userId].doc(`arSignals/${signal.id}`).set(signal));
};

const canList = (userId, collection) =>
  isAllowed(
    world.as[userId]
      .collection(collection)
      .where('sessionId', '==', 'call')
      .get(),
  );

async function listPermissions(userId) {
  const permissions = await Promise.all([
    canWrite(userId),
    canList(userId, 'arSignals'),
    canList(userId, 'arCaptions'),
  ]);
  return [...new Set(permissions)];
}

test.each(['owner', 'agent'])(
  'the participant "%s" signals and reads',
  async userId => {
    expect(await listPermissions(userId)).toEqual([true]);
  },
);

test('a colleague at the same customer has no access', async () => {
  await world.server.doc('users/otherCustomer').update({ customerId: 'north' });
  expect(await listPermissions('otherCustomer')).toEqual([false]);
});

test('an admin cannot add a signal of their own', async () => {
  expect(await listPermissions('admin')).toEqual([false]);
});

test.each([
  ['the plan lacks the module', 'organizations/maker', { freeModules: [] }],
  ['the module is off', 'organizations/maker', { enabledModules: [] }],
  ['the machine was sold', 'machines/machine', { customerId: 'south' }],
  ['the call still rings', 'arSessions/call', { status: 'ringing' }],
  ['the call has ended', 'arSessions/call', { status: 'ended' }],
])('neither participant has access when %s', async (_, path, fields) => {
  await world.server.doc(path).update(fields);
  expect(await listPermissions('owner')).toEqual([false]);
  expect(await listPermissions('agent')).toEqual([false]);
});

test.each([
  ["the peer's id", { id: 'call_agent' }],
  ['an unknown field', { note: '' }],
  ['an oversized sdp', { sdp: 'a'.repeat(32_001) }],
  ['oversized candidates', { candidates: 'a'.repeat(20_001) }],
  ['candidates as a list', { candidates: ['a'] }],
  ['an oversized connectionId', { connectionId: 'a'.repeat(65) }],
  ['a heartbeat in the future', { seenAt: Number.MAX_SAFE_INTEGER }],
])('a signal with %s is denied', async (_, fields) => {
  expect(await canWrite('owner', fields)).toBe(false);
});
