import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/app';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { MODULES } from '@models/accounts/Organization';
import { stack } from '../../support/stack';
import { PEOPLE } from './accessTable';

const user = (role, customerId = null, more = {}) => ({
  orgId: 'maker',
  role,
  customerId,
  active: true,
  displayName: 'Name',
  language: 'en',
  ...more,
});

/** Every access field, as it would be on something of the owner's. */
export const OWNERS_FIELDS = {
  orgId: 'maker',
  customerId: 'north',
  userId: 'owner',
  role: 'customer',
  audience: 'everyone',
  module: 'manuals',
  modelId: 'press',
  machineId: 'machine',
  partId: 'part',
  reader: 'everyone',
  sessionId: 'call',
};

export const WORLD = {
  'users/noOrganization': user(null, null, { orgId: null }),
  'users/otherOrganization': user('admin', null, { orgId: 'rival' }),
  'users/otherCustomer': user('customer', 'south'),
  'users/deactivated': user('admin', null, { active: false }),
  'users/owner': user('customer', 'north'),
  'users/agent': user('agent'),
  'users/admin': user('admin'),
  'organizations/maker': {
    enabledModules: MODULES,
    freeModules: MODULES,
    plansByModule: {},
  },
  'organizations/rival': {
    enabledModules: MODULES,
    freeModules: MODULES,
    plansByModule: {},
  },
  'entitlements/north_press': { machinesByPlan: { none: 1 } },
  'machines/machine': {
    orgId: 'maker',
    customerId: 'north',
    state: 'active',
    subscriptionId: null,
  },
  'parts/part': { orgId: 'maker' },
  'arSessions/call': {
    orgId: 'maker',
    customerId: 'north',
    machineId: 'machine',
    status: 'active',
    userIds: ['owner', 'agent'],
  },
  'tickets/ticket': { orgId: 'maker', customerId: 'north' },
};

/** The real rules in a project of their own, where no trigger fires. */
export async function openRulesWorld() {
  setLogLevel('silent');
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: {
      ...stack().firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  const server = getFirestore(initializeApp({ projectId }, projectId));
  const contextOf = who =>
    who === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(who);
  const reset = () =>
    Promise.all(
      Object.entries(WORLD).map(([path, fields]) =>
        server.doc(path).set(fields),
      ),
    );
  await reset();
  return {
    server,
    as: Object.fromEntries(
      PEOPLE.map(who => [who, contextOf(who).firestore()]),
    ),
    reset,
    close: () => environment.cleanup(),
  };
}
