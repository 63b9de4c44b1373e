import { createServer } from 'node:http';
import express from 'express';
import { loopbackUrl } from '../stack/addresses';
import { close, listen } from '../stack/listen';

/** A rejection becomes HTTP 500. */
export interface LanguageEngines {
  speechLanguages: string[];
  translationLanguages: { code: string; targets: string[] }[];
  /** Resolves to null for audio that the engine cannot read. */
  transcribe(wav: Buffer, language: string): Promise<string | null>;
  translate(text: string, source: string, target: string): Promise<string>;
}

export interface LanguageServer {
  /** The server settings that select it. */
  settings: Record<string, string>;
  stop: () => void;
}

/** Serves `engines` on loopback, through `/v1/audio/transcriptions` and LibreTranslate's protocol. */
export async function startLanguageServer(
  engines: LanguageEngines,
): Promise<LanguageServer> {
  const app = express()
    .set('env', 'test')
    .post(
      '/v1/audio/transcriptions',
      express.raw({ type: 'multipart/form-data', limit: '1mb' }),
      async (request, response) => {
        const headers = { 'Content-Type': String(request.get('Content-Type')) };
        const form = await new Response(request.body, { headers }).formData();
        const wav = await (form.get('file') as Blob).arrayBuffer();
        const text = await engines.transcribe(
          Buffer.from(wav),
          String(form.get('language')),
        );
        // Like whisper.cpp, it reports unreadable audio with HTTP 200.
        response.json(
          text === null ? { error: 'failed to read audio data' } : { text },
        );
      },
    )
    .get('/languages', (_, response) =>
      response.json(engines.translationLanguages),
    )
    .post('/translate', express.json(), async ({ body }, response) => {
      const translatedText = await engines.translate(
        body.q,
        body.source,
        body.target,
      );
      response.json({ translatedText });
    });
  const server = createServer(app);
  const url = loopbackUrl(await listen(server, 0));
  return {
    settings: {
      SPEECH_SERVER_URL: `${url}/v1`,
      SPEECH_LANGUAGES: engines.speechLanguages.join(),
      TRANSLATION_SERVER_URL: url,
    },
    stop: () => close(server),
  };
}
