import { beforeEach, expect, test } from 'vitest';
import { acknowledgeTriageItem } from '@models/alerts/EscalationOperations';
import { machines } from '@models/machines/Machine';
import { dismissTriageItem } from '@models/triage/TriageOperations';
import { addOwnShift } from '../../support/onCall';
import { raise } from '../../support/tickets';
import { at, DAY } from '../tickets/support';
import { createDeliveryFixture } from './deliveryFixture';

let fixture, admin, agent;
beforeEach(async () => {
  fixture = await createDeliveryFixture();
  ({ admin, agent } = fixture);
  await addOwnShift(agent, at(0), at(DAY));
  await fixture.mergeRecord(machines, fixture.machineId, { state: 'archived' });
});

/** A customer's ticket for an archived machine waits in triage under the same id. */
const createItem = priority =>
  raise(fixture.operator, fixture.machineId, { priority });

/** The urgent mails so far to the on-call agent and the admin. */
async function countUrgentMailsAt(minute, sweepCount = 1) {
  await fixture.sweepAtMinute(minute, sweepCount);
  return [agent, admin].map(
    user => fixture.listSubjects(user, /^Urgent/).length,
  );
}

test('an at-risk item goes to on-call, then the admins, once each', async () => {
  const itemId = await createItem('high');
  expect(await countUrgentMailsAt(47)).toEqual([0, 0]);
  expect(await countUrgentMailsAt(48, 2)).toEqual([1, 0]);
  expect(await countUrgentMailsAt(58, 2)).toEqual([1, 1]);
  expect(fixture.sentMails.at(-1).text).toContain(`/triage/${itemId}\n`);
});

test.each([
  ['acknowledged', acknowledgeTriageItem],
  ['dismissed', dismissTriageItem],
])('a critical item escalates until it is %s', async (_, operation) => {
  const itemId = await createItem('critical');
  await agent.run(operation, { itemId, dismissed: true });
  expect(await countUrgentMailsAt(11)).toEqual([1, 0]);
});

test('triage items cannot exhaust the SMS quota of urgent tickets', async () => {
  const { operator, machineId } = fixture.other;
  fixture.server.settings.SMS_DAILY_LIMIT = 1;
  await fixture.verifyNumber(agent);
  await createItem('critical');
  await fixture.deliverEffects();
  await raise(operator, machineId, { priority: 'critical' });
  await fixture.deliverEffects();
  expect(fixture.sentSms.map(({ text }) => text)).toEqual([
    expect.stringContaining('/triage/'),
    expect.stringContaining('/tickets/'),
  ]);
});
