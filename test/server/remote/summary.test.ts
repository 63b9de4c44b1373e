import { beforeEach, describe, expect, test } from 'vitest';
import { linkToMedia } from '@models/media/MediaOperations';
import {
  attachRecording,
  changeRecording,
  editCallSummary,
  leaveCall,
  redactCall,
} from '@models/remote/RemoteOperations';
import { connectCall, getSession } from '../../support/remote';
import { eventsOf, resolve, upload } from '../../support/tickets';
import { completeTransfer } from '../../support/transfer';
import { openWorkshop, refusalOf } from '../../support/workshop';
import { expectSoundHistory } from '../tickets/support';

let workshop, agent, operator, ticketId, sessionId;
beforeEach(async () => {
  workshop = await openWorkshop();
  ({ agent, operator } = workshop);
  ({ ticketId, sessionId } = await connectCall(workshop));
});

const sendAction = (user, action) =>
  user.run(changeRecording, { sessionId, action });

async function sendRecording(user) {
  const recordingKey = await upload(user, 'call.webm', 'video/webm');
  await user.run(attachRecording, { sessionId, recordingKey });
  return recordingKey;
}

async function recordAndHangUp() {
  await sendAction(agent, 'request');
  await sendAction(operator, 'allow');
  await agent.run(leaveCall, { sessionId });
  return sendRecording(agent);
}

const editSummary = summary =>
  agent.run(editCallSummary, { sessionId, summary, transcript: '' });

const tryOpenFile = (user, key) => refusalOf(user.run(linkToMedia, { key }));

describe('a recording', () => {
  test('cannot be allowed by the participant who asked for it', async () => {
    await sendAction(agent, 'request');
    expect(await refusalOf(sendAction(agent, 'allow'))).toBe(
      'recordingNotAllowed',
    );
  });

  test('is refused if the request was declined', async () => {
    await sendAction(agent, 'request');
    await sendAction(operator, 'stop');
    expect(await refusalOf(sendRecording(agent))).toBe('recordingNotAllowed');
  });

  test('is refused from the participant who only gave consent', async () => {
    await recordAndHangUp();
    expect(await refusalOf(sendRecording(operator))).toBe(
      'recordingNotAllowed',
    );
  });

  test('stays with the seller after a resale', async () => {
    const key = await recordAndHangUp();
    await resolve(agent, ticketId);
    await completeTransfer(workshop);
    expect(await tryOpenFile(operator, key)).toBeNull();
    expect(await tryOpenFile(workshop.other.operator, key)).toBe('notFound');
  });
});

describe('the summary', () => {
  test('cannot be edited during the call', async () => {
    expect(await refusalOf(editSummary('Seal worn'))).toBe('wrongStatus');
  });

  test('an edit seals only the text that changed', async () => {
    await agent.run(leaveCall, { sessionId });
    await editSummary('Seal worn');
    const { kind, texts } = (await eventsOf(ticketId)).at(-1);
    expect(kind).toBe('ticket.videoCallEdited');
    expect(texts).toEqual({
      summary: expect.objectContaining({ value: 'Seal worn' }),
    });
  });

  test('a redaction erases every version and recording, and the history still verifies', async () => {
    const key = await recordAndHangUp();
    await editSummary('Door code 4711');
    await editSummary('Door code 4712');
    await agent.run(redactCall, { sessionId });

    const records = [
      await expectSoundHistory(workshop.machineId),
      await getSession(sessionId),
    ];
    expect(JSON.stringify(records)).not.toMatch(/Door code|call\.webm/);
    expect(await tryOpenFile(agent, key)).toBe('notFound');
  });

  test('an edit cannot restore redacted text', async () => {
    await agent.run(leaveCall, { sessionId });
    await agent.run(redactCall, { sessionId });
    expect(await refusalOf(editSummary('Door code 4711'))).toBe('callRedacted');
  });
});
