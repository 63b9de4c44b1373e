import { z } from 'zod';
import { MINUTE, SECOND } from '@models/common/Time';
import { SPOKEN_LANGUAGES } from '@models/remote/SpokenLanguage';
import type { Settings } from '@server/settings';

export interface TranslationRequest {
  text: string;
  /** Null lets the server detect the language. */
  source: string | null;
  target: string;
  timeoutMs: number;
}

/** Takes and returns ISO 639-1 codes. */
export interface TranslationServer {
  listLanguages(): Promise<string[]>;
  /** Resolves to null if the server lacks the language pair, and rejects on any failure. */
  translate(request: TranslationRequest): Promise<string | null>;
}

const LANGUAGES_TIMEOUT_MS = 5 * SECOND;
const LANGUAGES_TTL_MS = 10 * MINUTE;

const languagesSchema = z.array(
  // Old releases omit `targets`, and translate between all of their languages.
  z.object({ code: z.string(), targets: z.array(z.string()).optional() }),
);
type ServerLanguages = z.output<typeof languagesSchema>;

const translationSchema = z.object({ translatedText: z.string() });

/** LibreTranslate has only a variant of some languages, such as `zh-Hans`. */
const findLanguage = (
  languages: ServerLanguages,
  isoCode: string,
): ServerLanguages[number] | undefined =>
  languages.find(({ code }) => code === isoCode) ??
  languages.find(({ code }) => code.startsWith(`${isoCode}-`));

/** A client for LibreTranslate's protocol, or null if TRANSLATION_SERVER_URL is not set. */
export function createHttpTranslationServer({
  TRANSLATION_SERVER_URL: baseUrl,
  TRANSLATION_SERVER_KEY: key,
}: Settings): TranslationServer | null {
  if (!baseUrl) {
    return null;
  }
  let cache: { languages: ServerLanguages; expiresAt: number } | undefined;

  async function fetchJson(
    path: string,
    timeoutMs: number,
    init?: RequestInit,
  ): Promise<unknown> {
    const response = await fetch(`${baseUrl}/${path}`, {
      ...init,
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`Translation server returned HTTP ${response.status}.`);
    }
    return response.json();
  }

  async function loadLanguages(): Promise<ServerLanguages> {
    if (!cache || cache.expiresAt < Date.now()) {
      const json = await fetchJson('languages', LANGUAGES_TIMEOUT_MS);
      const languages = languagesSchema.parse(json);
      cache = { languages, expiresAt: Date.now() + LANGUAGES_TTL_MS };
    }
    return cache.languages;
  }

  return {
    async listLanguages() {
      const languages = await loadLanguages();
      return SPOKEN_LANGUAGES.map(({ code }) => code).filter(code =>
        findLanguage(languages, code),
      );
    },

    async translate({ text, timeoutMs, ...pair }) {
      const languages = await loadLanguages();
      const source = pair.source
        ? findLanguage(languages, pair.source)
        : { code: 'auto' };
      const target = findLanguage(languages, pair.target);
      if (
        !source ||
        !target ||
        source.targets?.includes(target.code) === false
      ) {
        return null;
      }
      const json = await fetchJson('translate', timeoutMs, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
          q: text,
          source: source.code,
          target: target.code,
          format: 'text',
          api_key: key,
        }),
      });
      return translationSchema.parse(json).translatedText;
    },
  };
}
