import type { PageWords } from './pageWords';

const MIN_CHARACTERS = 30;

/** Whether a page's text is noise from fonts that lack a usable map to Unicode. */
export function isGarbled({ words, unknownCount }: PageWords): boolean {
  const known = words.reduce((sum, word) => sum + word.text.length, 0);
  return unknownCount >= MIN_CHARACTERS && unknownCount > 0.25 * known;
}
