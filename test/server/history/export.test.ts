import { beforeEach, describe, expect, test } from 'vitest';
import {
  eventId,
  historyEvents,
  historyHeads,
} from '@models/history/HistoryEvent';
import {
  EXPORT_LIMITS,
  exportHistory,
} from '@models/history/HistoryOperations';
import { verifyExport } from '@models/history/HistoryVerifier';
import { editMachine } from '@models/machines/MachineOperations';
import { linkToMedia } from '@models/media/MediaOperations';
import { redact } from '@models/tickets/TicketOperations';
import { appendEvents, createMessageDraft } from '../../support/history';
import { extractPdfText } from '../../support/pdfText';
import { waitForMail } from '../../support/mailbox';
import { reply, resolve } from '../../support/tickets';
import { overwrite, refusalOf } from '../../support/workshop';
import {
  createTicketHistory,
  downloadExport,
  exportJson,
  NOTE_SEQ,
  NOTE_TEXT,
  REPLY_SEQ,
  REPLY_TEXT,
} from './support';

let fixture: Awaited<ReturnType<typeof createTicketHistory>>;
beforeEach(async () => {
  fixture = await createTicketHistory();
});

describe('the JSON export', () => {
  test('of a customer verifies without showing the internal note', async () => {
    const { text, exported } = await exportJson(
      fixture.operator,
      fixture.machineId,
    );
    expect(verifyExport(exported)).toMatchObject({
      valid: true,
      withheldCount: 1,
    });
    expect(text).toContain(REPLY_TEXT);
    expect(text).not.toContain(NOTE_TEXT);
  });

  test('gives a customer who asks for internal entries only their links', async () => {
    const { exported } = await exportJson(
      fixture.operator,
      fixture.machineId,
      true,
    );
    expect(exported.events[NOTE_SEQ - 1]).toEqual({
      seq: NOTE_SEQ,
      content: null,
      digest: expect.any(String),
      hash: expect.any(String),
    });
  });

  test('of staff includes the internal note only on request', async () => {
    const { agent, machineId } = fixture;
    expect((await exportJson(agent, machineId)).text).not.toContain(NOTE_TEXT);
    expect((await exportJson(agent, machineId, true)).text).toContain(
      NOTE_TEXT,
    );
  });

  test('verifies after a redaction, without the redacted text', async () => {
    const { agent, operator, machineId, ticketId, replyId } = fixture;
    await agent.run(redact, {
      ticketId,
      target: { part: 'message', messageId: replyId },
    });
    const { text, exported } = await exportJson(operator, machineId);
    expect(verifyExport(exported)).toMatchObject({
      valid: true,
      redactedCount: 1,
    });
    expect(text).not.toContain(REPLY_TEXT);
  });

  test('contains the head that an earlier resolution mail carried', async () => {
    const { agent, operator, machineId, ticketId } = fixture;
    await resolve(agent, ticketId);
    const mail = await waitForMail(operator.email, { matching: /Hash: / });
    const [, seq, hash] = mail.text.match(/Entry: (\d+)\s+Hash: (\w+)/) ?? [];
    await reply(operator, ticketId, 'It stopped again');
    const { exported } = await exportJson(operator, machineId);
    expect(verifyExport(exported, { knownHashes: [hash] })).toMatchObject({
      seqByKnownHash: { [hash]: Number(seq) },
    });
  });

  test('of a tampered log is still produced, as evidence', async () => {
    const { operator, machineId } = fixture;
    await overwrite(historyEvents, eventId(machineId, REPLY_SEQ), { at: 0 });
    const { bytes, verification } = await downloadExport(operator, {
      machineId,
      fileType: 'json',
    });
    expect(verification).toMatchObject({ valid: false, seq: REPLY_SEQ });
    expect(verifyExport(JSON.parse(bytes.toString()))).toEqual(verification);
  });
});

describe('the PDF', () => {
  test('of a customer prints the reply and its author, but not the internal note', async () => {
    const { operator, machineId } = fixture;
    const { bytes } = await downloadExport(operator, {
      machineId,
      fileType: 'pdf',
    });
    const text = await extractPdfText(bytes);
    expect(text).toContain(`Field Technician · App ${REPLY_TEXT}`);
    expect(text).not.toContain(NOTE_TEXT);
  });

  test('prints only the entries within the range', async () => {
    const { operator, machineId } = fixture;
    const range = { from: null, to: '2020-01-01' };
    const { bytes } = await downloadExport(operator, {
      machineId,
      fileType: 'pdf',
      range,
    });
    expect(await extractPdfText(bytes)).toContain(
      'There are no entries in this period.',
    );
  });

  test('is refused above its text limit', async () => {
    const { agent, machineId } = fixture;
    const draft = createMessageDraft(
      'x'.repeat(EXPORT_LIMITS.pdf.textLength / 10),
    );
    await appendEvents(fixture, Array(10).fill(draft));
    expect(
      await refusalOf(agent.run(exportHistory, { machineId, fileType: 'pdf' })),
    ).toBe('serviceRecordTooLong');
  });

  test('is refused for an unknown time zone', async () => {
    const { agent, machineId } = fixture;
    const request = agent.run(exportHistory, {
      machineId,
      fileType: 'pdf',
      timeZone: 'Mars/Olympus',
    });
    expect(await refusalOf(request)).toBe('invalid');
  });
});

test('an export is refused above the event limit', async () => {
  const { agent, machineId } = fixture;
  await overwrite(historyHeads, machineId, {
    seq: EXPORT_LIMITS.json.eventCount + 1,
  });
  expect(
    await refusalOf(agent.run(exportHistory, { machineId, fileType: 'json' })),
  ).toBe('historyTooLong');
});

test("acceptance 11: a customer cannot export another customer's machine", async () => {
  const { other, machineId } = fixture;
  expect(
    await refusalOf(
      other.operator.run(exportHistory, { machineId, fileType: 'json' }),
    ),
  ).toBe('notFound');
});

test('only the exporter can download the file', async () => {
  const { agent, operator, machineId } = fixture;
  const { file } = await agent.run(exportHistory, {
    machineId,
    fileType: 'json',
  });
  expect(await refusalOf(operator.run(linkToMedia, { key: file.key }))).toBe(
    'notFound',
  );
});

test('the file name has no path separators from the serial', async () => {
  const { admin, machineId, modelId, customerId } = fixture;
  await admin.run(editMachine, {
    machineId,
    modelId,
    customerId,
    serial: '../24\\7',
  });
  const { file } = await admin.run(exportHistory, {
    machineId,
    fileType: 'json',
  });
  expect(file.name).toBe('history-_24_7-6.json');
});
