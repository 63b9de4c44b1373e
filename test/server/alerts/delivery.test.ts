import { beforeEach, describe, expect, test } from 'vitest';
import { users } from '@models/accounts/User';
import { markAllAlertsRead } from '@models/alerts/AlertOperations';
import { claimMachine } from '@models/machines/MachineOperations';
import { markId, readMarks } from '@models/tickets/ReadMark';
import { assignTicket } from '@models/tickets/TicketOperations';
import { note, raise, reply, resolve } from '../../support/tickets';
import { at } from '../tickets/support';
import { createDeliveryFixture } from './deliveryFixture';

const OPENED = 'Ticket #1, SN-001 - Ticket opened (Normal)';

let fixture, agent, operator, ticketId;
beforeEach(async () => {
  fixture = await createDeliveryFixture();
  ({ agent, operator } = fixture);
  ticketId = await raise(operator, fixture.machineId, { title: 'SECRET' });
});

const getMailText = ({ email }) =>
  fixture.sentMails.findLast(({ to }) => to === email).text;

describe('timing', () => {
  test('an unread alert is mailed after two minutes, with a link to its ticket', async () => {
    await fixture.sweepAtMinute(1);
    expect(fixture.listSubjects(agent)).toEqual([]);

    await fixture.sweepAtMinute(2);
    expect(fixture.listSubjects(agent)).toEqual([OPENED]);
    expect(getMailText(agent)).toContain(`/tickets/${ticketId}\n`);
  });

  test('concurrent, repeated and late sweeps mail an alert once', async () => {
    await fixture.sweepAtMinute(30, 3);
    await fixture.sweepAtMinute(60);
    expect(fixture.listSubjects(agent)).toEqual([OPENED]);
  });

  test('an alert that was read in the inbox is not mailed', async () => {
    await agent.run(markAllAlertsRead, { until: at(0) });
    await fixture.sweepAtMinute(2);
    expect(fixture.listSubjects(agent)).toEqual([]);
  });

  test('an alert whose ticket was viewed since is not mailed', async () => {
    await fixture.mergeRecord(readMarks, markId(agent.id, ticketId), {
      readThrough: at(0),
    });
    await fixture.sweepAtMinute(2);
    expect(fixture.listSubjects(agent)).toEqual([]);
  });

  test('alerts that are due together share one mail', async () => {
    await fixture.admin.run(assignTicket, { ticketId, assigneeId: agent.id });
    await fixture.sweepAtMinute(2);
    expect(fixture.listSubjects(agent)).toEqual(['2 new alerts']);
    expect(getMailText(agent)).toContain('Assigned to you');
  });
});

describe('preferences', () => {
  test("the mail is in the recipient's language", async () => {
    await fixture.mergeRecord(users, agent.id, { language: 'de-AT' });
    await fixture.sweepAtMinute(2);
    expect(fixture.listSubjects(agent)).toEqual([
      'Ticket #1, SN-001 - Ticket eröffnet (Normal)',
    ]);
  });

  test('a category that is switched off is not mailed to that user', async () => {
    await fixture.setPreferences(agent, { email: ['messages'] });
    await fixture.sweepAtMinute(2);
    expect(fixture.listSubjects(agent)).toEqual([]);
    expect(fixture.listSubjects(fixture.admin)).toEqual([OPENED]);
  });

  test('a routine alert is sent by SMS only to a user who chose that', async () => {
    const phone = await fixture.verifyNumber(agent);
    await fixture.verifyNumber(fixture.admin);
    await fixture.setPreferences(agent, { sms: ['tickets'] });
    await fixture.sweepAtMinute(2);
    const link = `${fixture.server.settings.APP_URL}/tickets/${ticketId}`;
    expect(fixture.sentSms).toEqual([{ to: phone, text: `${OPENED} ${link}` }]);
  });
});

describe('content', () => {
  test('no title, message or note appears in a mail or SMS', async () => {
    await fixture.verifyNumber(agent);
    await fixture.setPreferences(agent, { sms: ['messages'] });
    await fixture.admin.run(assignTicket, { ticketId, assigneeId: agent.id });
    await reply(operator, ticketId, 'SECRET');
    await note(fixture.admin, ticketId, 'SECRET');
    await fixture.sweepAtMinute(2);

    expect(getMailText(agent)).toContain('Internal note');
    expect(fixture.sentSms).toHaveLength(1);
    expect(JSON.stringify([fixture.sentMails, fixture.sentSms])).not.toContain(
      'SECRET',
    );
  });

  test('a customer is not alerted to an internal note', async () => {
    await note(agent, ticketId, 'Warranty is void');
    await fixture.sweepAtMinute(2);
    expect(fixture.listSubjects(operator)).toEqual([]);
  });

  test('a note is not mailed to an assignee who has since become a customer', async () => {
    await agent.run(assignTicket, { ticketId, assigneeId: agent.id });
    await note(fixture.admin, ticketId, 'Warranty is void');
    const { customerId } = fixture;
    await fixture.mergeRecord(users, agent.id, {
      role: 'customer',
      customerId,
    });
    await fixture.sweepAtMinute(2);
    expect(fixture.listSubjects(agent)).toEqual([OPENED]);
  });

  test('a user who was deactivated since gets no mail', async () => {
    await fixture.mergeRecord(users, agent.id, { active: false });
    await fixture.sweepAtMinute(2);
    expect(fixture.listSubjects(agent)).toEqual([]);
  });

  test('the requester gets the resolution mail and no alert mail beside it', async () => {
    await resolve(agent, ticketId);
    await fixture.sweepAtMinute(2);
    expect(fixture.listSubjects(operator)).toEqual([
      'Ticket #1 for SN-001 is resolved',
    ]);
  });

  test('an alert about a machine links to the machine', async () => {
    const { machineId } = await operator.run(claimMachine, {
      serial: 'SN-009',
      modelId: fixture.modelId,
    });
    await fixture.sweepAtMinute(2);
    expect(getMailText(agent)).toContain(`/machines/${machineId}\n`);
  });
});
