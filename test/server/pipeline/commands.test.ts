import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { createInvite } from '@models/accounts/AccountOperations';
import { invitesByExpiry } from '@models/accounts/AccountQueries';
import { organizations } from '@models/accounts/Organization';
import { users } from '@models/accounts/User';
import { defineCommand } from '@models/common/Operation';
import { MINUTE } from '@models/common/Time';
import { addMachine, editMachine } from '@models/machines/MachineOperations';
import { atomically } from '@server/pipeline/atomically';
import { handle } from '@server/pipeline/handler';
import { perform } from '@server/pipeline/perform';
import { subjects } from '@server/subjects';
import { connectDevice } from '../../support/headlessApp';
import {
  historyOf,
  openWorkshop,
  overwrite,
  refusalOf,
  storedAll,
} from '../../support/workshop';

const AGENT_INVITE = { role: 'agent', customerId: null } as const;

const probe = definition =>
  handle(
    defineCommand({
      type: 'probe',
      roles: ['admin'],
      payload: z.null(),
      result: z.null(),
      ...definition,
    }),
    {
      apply: async () => null,
    },
  );

const send = (server, handler, { id }) =>
  refusalOf(
    perform(
      server,
      handler,
      { type: 'user', id },
      { id: randomUUID(), payload: null },
    ),
  );

test('a repeated id is applied once and gives the first result, also when both are sent at once', async () => {
  const { admin, orgId } = await openWorkshop();
  const id = randomUUID();
  const results = await Promise.all(
    [1, 2, 3].map(() => admin.run(createInvite, AGENT_INVITE, { id })),
  );

  expect([
    ...results,
    await admin.run(createInvite, AGENT_INVITE, { id }),
  ]).toEqual(Array(4).fill(results[0]));
  expect(await storedAll(invitesByExpiry({ orgId }))).toHaveLength(1);
});

test('a command is never refused because of its own twin', async () => {
  const { admin, modelId } = await openWorkshop();
  const id = randomUUID();
  const staggered = Array.from({ length: 12 }, async (_, turn) => {
    await new Promise(resolve => setTimeout(resolve, turn * 4));
    return (await admin.run(addMachine, { serial: 'TWIN', modelId }, { id }))
      .machineId;
  });

  expect(new Set(await Promise.all(staggered)).size).toBe(1);
});

test("another caller's use of the same id does not give away its result", async () => {
  const { admin, operator } = await openWorkshop();
  const id = randomUUID();
  await admin.run(createInvite, AGENT_INVITE, { id });

  expect(
    await refusalOf(operator.run(createInvite, AGENT_INVITE, { id })),
  ).toBe('forbidden');
});

test('a deactivated user is refused at once, even for an id that succeeded before', async () => {
  const { admin } = await openWorkshop();
  const id = randomUUID();
  await admin.run(createInvite, AGENT_INVITE, { id });
  await overwrite(users, admin.id, { active: false });

  expect(await refusalOf(admin.run(createInvite, AGENT_INVITE))).toBe(
    'deactivated',
  );
  expect(await refusalOf(admin.run(createInvite, AGENT_INVITE, { id }))).toBe(
    'deactivated',
  );
});

test('a refused command writes nothing', async () => {
  const { admin, machineId, modelId, customerId } = await openWorkshop();

  expect(
    await refusalOf(
      admin.run(editMachine, {
        machineId,
        modelId,
        customerId,
        serial: 'SN-002',
      }),
    ),
  ).toBe('duplicateSerial');
  expect(await historyOf(machineId)).toHaveLength(1);
});

test('a module that is off is refused', async () => {
  const { server, admin, orgId } = await openWorkshop();
  expect(await send(server, probe({ module: 'parts' }), admin)).toBeNull();

  await overwrite(organizations, orgId, { enabledModules: ['manuals'] });
  expect(await send(server, probe({ module: 'parts' }), admin)).toBe(
    'moduleOff',
  );
});

test('past its rate a command is refused until the next minute', async () => {
  const { server, admin } = await openWorkshop();
  const sendAt = now =>
    send({ ...server, now: () => now }, probe({ perMinute: 2 }), admin);

  expect([
    await sendAt(0),
    await sendAt(1),
    await sendAt(2),
    await sendAt(MINUTE),
  ]).toEqual([null, null, 'rateLimited', null]);
});

test('a guarded record that changes meanwhile makes the work start over', async () => {
  const { server, orgId } = await openWorkshop();
  const namesSeen = [];
  await atomically(server.db, async work => {
    const organization = await work.get(organizations, orgId);
    if (namesSeen.push(organization.name) === 1) {
      await overwrite(organizations, orgId, { name: 'Renamed' });
    }
    work.guard(organizations, organization);
  });

  expect(namesSeen).toEqual(['Example Machines', 'Renamed']);
});

test('no two operations share a type', () => {
  const types = subjects.flatMap(({ handlers = [] }) =>
    handlers.map(({ operation }) => operation.type),
  );
  expect(types).toEqual([...new Set(types)]);
});

test('the callables refuse what is malformed, misaddressed or unsigned, with a reason', async () => {
  const { admin, modelId } = await openWorkshop();
  const { api, identity, disconnect } = await connectDevice(admin);
  onTestFinished(disconnect);
  const reasonOf = (endpoint, envelope) =>
    api
      .send(endpoint, { id: randomUUID(), ...envelope })
      .catch(({ reason }) => reason);
  const invalid = field => ({ code: 'invalid', values: { field } });
  const valid = { type: addMachine.type, payload: { serial: 'X', modelId } };

  expect(
    await reasonOf('command', { type: 'constructor', payload: {} }),
  ).toEqual(invalid('type'));
  expect(await reasonOf('signIn', valid)).toEqual(invalid('type'));
  expect(await reasonOf('request', valid)).toEqual(invalid('type'));
  expect(await reasonOf('command', { ...valid, id: 'a/b' })).toEqual(
    invalid('id'),
  );
  expect(
    await reasonOf('command', {
      ...valid,
      payload: { serial: 'X', modelId: '../users/x' },
    }),
  ).toEqual(invalid('modelId'));
  await identity.signOut();
  expect(await reasonOf('command', valid)).toEqual({
    code: 'signedOut',
    values: {},
  });
});
