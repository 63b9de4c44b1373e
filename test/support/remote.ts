import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { arSessions } from '@models/remote/ArSession';
import { answerCall, startCall } from '@models/remote/RemoteOperations';
import { encodeWav, SPEECH_SAMPLE_RATE } from '@models/remote/SpeechAudio';
import { openServer } from '@server/openServer';
import { perform } from '@server/pipeline/perform';
import { sweepCall } from '@server/remote/sweepCalls';
import { readSettings } from '@server/settings';
import { handlerFor } from '@server/subjects';
import type { Actor } from '../../dev/sample/actors';
import { raise } from './tickets';
import { stored, type Workshop } from './workshop';

/** The same user, on an in-process server that has further settings. */
export function withSettings(
  actor: Actor,
  settings: Record<string, string>,
): Actor {
  const server = openServer({
    settings: readSettings({ ...process.env, ...settings }),
  });
  return {
    ...actor,
    run: (operation, payload, { at } = {}) =>
      perform(
        at === undefined ? server : { ...server, now: () => at },
        handlerFor(operation.type),
        { type: 'user', id: actor.id },
        { id: randomUUID(), payload },
      ),
  };
}

/** A 440 Hz tone, as the Base64 WAV that the app would send. */
export function createAudio(seconds = 1) {
  const samples = Float32Array.from(
    range(seconds * SPEECH_SAMPLE_RATE),
    index => Math.sin((2 * Math.PI * 440 * index) / SPEECH_SAMPLE_RATE),
  );
  return Buffer.from(encodeWav([samples])).toString('base64');
}

/** The agent, who speaks English, rings the operator on a new ticket. */
export async function ringOperator({ agent, operator, machineId }: Workshop) {
  const ticketId = await raise(operator, machineId);
  const { sessionId } = await agent.run(startCall, {
    ticketId,
    language: 'en',
    calleeId: operator.id,
  });
  return { ticketId, sessionId };
}

export async function connectCall(workshop: Workshop, operatorLanguage = 'es') {
  const call = await ringOperator(workshop);
  await workshop.operator.run(answerCall, {
    ...call,
    language: operatorLanguage,
  });
  return call;
}

export const getSession = async (sessionId: string) =>
  (await stored(arSessions, sessionId))!;

export const sweepCallAt = async (sessionId: string, at: number) =>
  sweepCall(openServer({ now: () => at }), await getSession(sessionId));
