import { beforeAll, expect, test } from 'vitest';
import { users } from '@models/accounts/User';
import { machines } from '@models/machines/Machine';
import { documents } from '@models/manuals/Document';
import { tickets } from '@models/tickets/Ticket';
import { openServer } from '@server/openServer';
import { signUp } from '../../../dev/sample/actors';
import { addSample, SAMPLE_USERS } from '../../../dev/sample/addSample';
import { ask } from '../../support/askManuals';
import { stored } from '../../support/workshop';

const server = openServer();
let operator;

async function listRecords(collection) {
  const snapshot = await server.db
    .collection(collection.name)
    .where('orgId', '==', operator.orgId)
    .get();
  return snapshot.docs.map(document => document.data());
}

beforeAll(async () => {
  await addSample(server);
  const { id } = await signUp(server, SAMPLE_USERS.stampingOperator);
  operator = await stored(users, id);
});

test('the sample has tickets in four statuses', async () => {
  const statuses = (await listRecords(tickets)).map(ticket => ticket.status);
  expect(statuses.sort()).toEqual([
    'closed',
    'in_progress',
    'open',
    'open',
    'waiting_customer',
  ]);
});

test.each([
  'alarms',
  'arSessions',
  'catalogues',
  'contacts',
  'enrolments',
  'kbArticles',
  'mapRuns',
  'onCallShifts',
  'orders',
  'questionGroups',
  'subscriptions',
  'triageItems',
  'workOrders',
])('the sample has %s', async name => {
  expect(await listRecords({ name })).not.toEqual([]);
});

test('the sample manual answers the question from the README', async () => {
  await expect
    .poll(async () => (await listRecords(documents))[0].indexState, {
      timeout: 90_000,
    })
    .toBe('indexed');
  const machine = (await listRecords(machines)).find(
    ({ serial }) => serial === 'HP400-0117',
  );
  const answer = await ask(
    operator,
    { machineId: machine.id },
    'What does E04 mean?',
  );
  expect(answer.text).toContain('Return filter blocked');
});

test('adding the sample twice creates no duplicates', async () => {
  await addSample(server);
  // Two of the machines are added by the sample import's trigger.
  await expect
    .poll(() => listRecords(machines), { timeout: 90_000 })
    .toHaveLength(5);
  expect(await listRecords(tickets)).toHaveLength(5);
});
