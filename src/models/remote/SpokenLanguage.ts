import ISO6391 from 'iso-639-1';
import { z } from 'zod';

/** Every ISO 639-1 language, with its English name and its own. */
export const SPOKEN_LANGUAGES = ISO6391.getLanguages(ISO6391.getAllCodes());

export const spokenLanguageSchema = z
  .string()
  .refine((code): boolean => ISO6391.validate(code));

export const getNativeName = (code: string): string =>
  ISO6391.getNativeName(code);

/** The codes that the host's servers cover. Null where the host has entered no such server. */
export const languageCoverageSchema = z.object({
  speech: z.array(z.string()).nullable(),
  translation: z.array(z.string()).nullable(),
});
export type LanguageCoverage = z.output<typeof languageCoverageSchema>;
