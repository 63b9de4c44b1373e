import { beforeEach, describe, expect, test } from 'vitest';
import { eventId, historyEvents } from '@models/history/HistoryEvent';
import { getHistoryPage } from '@models/history/HistoryOperations';
import { verifyPages } from '@models/history/HistoryPages';
import { addMachine, editMachine } from '@models/machines/MachineOperations';
import { moveTicket, redact } from '@models/tickets/TicketOperations';
import {
  PAGE_EVENT_COUNT,
  PAGE_TEXT_LENGTH,
} from '@server/history/historyPages';
import {
  appendEvents,
  createMessageDraft,
  createMessageDrafts,
} from '../../support/history';
import { raise, reply } from '../../support/tickets';
import { openWorkshop, refusalOf } from '../../support/workshop';
import { createTicketHistory, HEAD_SEQ, REPLY_SEQ, verifyAs } from './support';

let fixture: Awaited<ReturnType<typeof createTicketHistory>>;
beforeEach(async () => {
  fixture = await createTicketHistory();
});

const verifyAsCustomer = () => verifyAs(fixture.operator, fixture.machineId);

const getEventRef = (seq: number) =>
  fixture.server.db.doc(
    `${historyEvents.name}/${eventId(fixture.machineId, seq)}`,
  );

const redactMessage = (messageId: string) =>
  fixture.agent.run(redact, {
    ticketId: fixture.ticketId,
    target: { part: 'message', messageId },
  });

const appendFullPageOfText = () =>
  appendEvents(
    fixture,
    Array(4).fill(createMessageDraft('x'.repeat(PAGE_TEXT_LENGTH / 4))),
  );

describe("a customer's view verifies", () => {
  test('after an internal note is redacted', async () => {
    await redactMessage(fixture.noteId);
    expect(await verifyAsCustomer()).toMatchObject({
      valid: true,
      withheldCount: 2,
      redactedCount: 0,
    });
  });

  test('after a redaction on a ticket that moved to another machine', async () => {
    const { admin, modelId, customerId, ticketId, replyId } = fixture;
    const { machineId: toMachineId } = await admin.run(addMachine, {
      serial: 'SN-003',
      modelId,
      customerId,
    });
    await admin.run(moveTicket, { ticketId, toMachineId });
    await redactMessage(replyId);
    expect(await verifyAsCustomer()).toMatchObject({
      valid: true,
      redactedCount: 1,
    });
  });

  test('after the serial is corrected', async () => {
    const { admin, machineId, modelId, customerId } = fixture;
    await admin.run(editMachine, {
      machineId,
      modelId,
      customerId,
      serial: 'SN-010',
    });
    expect(await verifyAsCustomer()).toMatchObject({
      valid: true,
      serial: 'SN-010',
    });
  });

  test('for a machine that had a ticket before it was sold', async () => {
    const { admin, operator, modelId, customerId } = fixture;
    const fields = { serial: 'SN-004', modelId };
    const { machineId } = await admin.run(addMachine, {
      ...fields,
      customerId: null,
    });
    await raise(admin, machineId);
    await admin.run(editMachine, { ...fields, machineId, customerId });
    expect(await verifyAs(operator, machineId)).toMatchObject({
      valid: true,
      withheldCount: 1,
    });
  });

  test('after lone surrogates were appended in texts, facts and changes', async () => {
    const text = 'Cut emoji \ud83d';
    await appendEvents(fixture, [
      {
        ...createMessageDraft(text),
        facts: { text },
        changes: { text: { from: null, to: text } },
      },
    ]);
    expect(await verifyAsCustomer()).toMatchObject({ valid: true });
  });
});

describe('a direct edit of the database fails verification', () => {
  test('when it changes a text', async () => {
    await getEventRef(REPLY_SEQ).update({
      'texts.body.value': 'Stop the press',
    });
    expect(await verifyAsCustomer()).toMatchObject({
      seq: REPLY_SEQ,
      reason: 'contentChanged',
    });
  });

  test('when it erases a text', async () => {
    await getEventRef(REPLY_SEQ).update({
      'texts.body.value': null,
      'texts.body.salt': null,
    });
    expect(await verifyAsCustomer()).toMatchObject({
      seq: REPLY_SEQ,
      reason: 'unrecordedErasure',
    });
  });

  test('when it corrupts the structure of an event', async () => {
    await getEventRef(REPLY_SEQ).update({ texts: null });
    expect(await verifyAsCustomer()).toMatchObject({
      seq: REPLY_SEQ,
      reason: 'malformed',
    });
  });

  test('when it deletes an event', async () => {
    await getEventRef(REPLY_SEQ).delete();
    expect(await verifyAsCustomer()).toMatchObject({
      seq: REPLY_SEQ,
      reason: 'outOfSequence',
    });
  });

  test('when it deletes the last event', async () => {
    await getEventRef(HEAD_SEQ).delete();
    expect(await verifyAsCustomer()).toMatchObject({
      seq: HEAD_SEQ,
      reason: 'headMismatch',
    });
  });
});

describe('paging', () => {
  test('covers a log longer than one page', async () => {
    await appendEvents(fixture, createMessageDrafts(PAGE_EVENT_COUNT));
    expect(await verifyAsCustomer()).toMatchObject({
      valid: true,
      head: { seq: HEAD_SEQ + PAGE_EVENT_COUNT },
    });
  });

  test('ends a page at the text limit', async () => {
    const { operator, machineId, ticketId } = fixture;
    await appendFullPageOfText();
    await reply(operator, ticketId, 'On the second page');
    const page = await operator.run(getHistoryPage, { machineId });
    expect(page.nextCursor?.seq).toBe(page.head.seq - 1);
  });

  test('includes a redaction that happens between two pages', async () => {
    const { operator, machineId, ticketId } = fixture;
    await appendFullPageOfText();
    const { messageId } = await reply(operator, ticketId, 'On the second page');
    const { verification } = await verifyPages(machineId, async cursor => {
      if (cursor) {
        await redactMessage(messageId);
      }
      return operator.run(getHistoryPage, { machineId, cursor });
    });
    expect(verification).toMatchObject({ valid: true, redactedCount: 1 });
  });
});

test("acceptance 11: a customer cannot read another customer's log", async () => {
  expect(
    await refusalOf(verifyAs(fixture.other.operator, fixture.machineId)),
  ).toBe('notFound');
});

test("an admin cannot read another organisation's log", async () => {
  const { admin } = await openWorkshop();
  expect(await refusalOf(verifyAs(admin, fixture.machineId))).toBe('notFound');
});
