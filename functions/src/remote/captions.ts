import { warn } from 'firebase-functions/logger';
import type { ResultOf } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { SECOND } from '@models/common/Time';
import { machines } from '@models/machines/Machine';
import { getOtherSide } from '@models/remote/ArSession';
import { arCaptions, type Caption } from '@models/remote/Caption';
import { captionSpeech } from '@models/remote/RemoteOperations';
import { sideOf } from '@models/tickets/Ticket';
import { handle } from '@server/pipeline/handler';
import type { Server } from '@server/server';
import { listSessionReads, loadActiveCall } from './callAccess';
import { decodeSpeechAudio } from './speechAudio';
import { tryTranslate } from './translation';

/** After this long, the caption is shown untranslated. */
const TRANSLATION_TIMEOUT_MS = 5 * SECOND;
const MAX_CAPTION_LENGTH = 500;

const getCaptionId = (ids: { sessionId: string; segmentId: string }): string =>
  `${ids.sessionId}_${ids.segmentId}`;

/** Also removes Whisper's markers for sounds that are not speech, such as `[BLANK_AUDIO]`. */
const toCaptionLine = (text: string): string =>
  text
    .slice(0, MAX_CAPTION_LENGTH)
    .toWellFormed()
    .replace(/\[[^\]]*\]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

async function translateCaption(
  server: Server,
  text: string,
  source: string,
  target: string,
): Promise<Caption['translation']> {
  if (source === target) {
    return null;
  }
  const request = { text, source, target, timeoutMs: TRANSLATION_TIMEOUT_MS };
  const result = await tryTranslate(server, request);
  return result.failure
    ? null
    : { language: target, text: toCaptionLine(result.text) };
}

export const captionHandler = handle(captionSpeech, {
  reads: payload => [
    ...listSessionReads(payload),
    [machines, payload.machineId],
    [arCaptions, getCaptionId(payload)],
  ],
  async apply(context, payload): Promise<ResultOf<typeof captionSpeech>> {
    const { server, work, caller, now } = context;
    const { sessionId } = payload;
    const { languages } = await loadActiveCall(context, sessionId);
    const side = sideOf(caller);
    const language = languages[side];
    const wav = decodeSpeechAudio(payload.audio);
    if (!server.speechServer?.languages.includes(language)) {
      throw new Refusal('speechNotCovered');
    }
    const id = getCaptionId(payload);
    if (work.current(arCaptions, id)) {
      return { failure: null };
    }

    const transcription = await server.speechServer
      .transcribe(wav, language)
      .catch((error: Error) => warn(`Transcription failed: ${error.message}`));
    if (typeof transcription !== 'string') {
      const isRejected = transcription === null;
      return { failure: isRejected ? 'audioUnreadable' : 'speechUnavailable' };
    }
    const text = toCaptionLine(transcription);
    if (text) {
      const target = languages[getOtherSide(side)];
      work.put(arCaptions, {
        id,
        sessionId,
        speakerId: caller.id,
        language,
        text,
        translation: await translateCaption(server, text, language, target),
        at: now,
      });
    }
    return { failure: null };
  },
});
