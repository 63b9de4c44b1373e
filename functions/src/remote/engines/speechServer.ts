import { z } from 'zod';
import { SECOND } from '@models/common/Time';
import type { Settings } from '@server/settings';

export interface SpeechServer {
  /** ISO 639-1 codes. The protocol cannot list them, so the host does. */
  languages: string[];
  /** Resolves to null if the server rejects the audio, and rejects on any other failure. */
  transcribe(wav: Buffer, language: string): Promise<string | null>;
}

const DEFAULT_TIMEOUT_MS = 15 * SECOND;
const AUDIO_REJECTED_STATUSES = [400, 415, 422];

// whisper.cpp reports unreadable audio with HTTP 200 and `{error}`.
const responseSchema = z.union([
  z.object({ text: z.string() }),
  z.object({ error: z.string() }),
]);

/** A client for `/v1/audio/transcriptions`, or null if SPEECH_SERVER_URL is not set. */
export function createHttpSpeechServer({
  SPEECH_SERVER_URL: baseUrl,
  SPEECH_SERVER_KEY: key,
  SPEECH_MODEL: model,
  SPEECH_LANGUAGES: languages = [],
  SPEECH_TIMEOUT_MS: timeoutMs = DEFAULT_TIMEOUT_MS,
}: Settings): SpeechServer | null {
  if (!baseUrl) {
    return null;
  }
  return {
    languages,
    async transcribe(wav, language) {
      const body = new FormData();
      body.set('file', new Blob([wav], { type: 'audio/wav' }), 'speech.wav');
      body.set('language', language);
      body.set('response_format', 'json');
      if (model) {
        body.set('model', model);
      }
      const response = await fetch(`${baseUrl}/audio/transcriptions`, {
        method: 'POST',
        headers: key ? { Authorization: `Bearer ${key}` } : {},
        body,
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        await response.body?.cancel();
        if (AUDIO_REJECTED_STATUSES.includes(response.status)) {
          return null;
        }
        throw new Error(`Speech server returned HTTP ${response.status}.`);
      }
      const result = responseSchema.parse(await response.json());
      return 'text' in result ? result.text : null;
    },
  };
}
