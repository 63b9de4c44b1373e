/** Kana and Han, which are written without spaces. */
export const IDEOGRAPHS = '\\u3041-\\u30fa\\u30fc\\u3400-\\u9fff';

const IDEOGRAPH = new RegExp(`^[${IDEOGRAPHS}]`);
const WORD = new RegExp(
  `[${IDEOGRAPHS}]|[^\\P{L}${IDEOGRAPHS}]+|\\d+(?:[.,]\\d+)?`,
  'gu',
);
// A full stop after a short word is taken for an abbreviation: "max. 40", "No. E4".
const SENTENCE_END = /\n+|(?<=[^\s.]{4}[.!?])\s+(?=[\p{Lu}¿¡])|(?<=。)/u;

export const isIdeographic = (word: string): boolean => IDEOGRAPH.test(word);

export const isNumber = (word: string): boolean => /^\d/.test(word);

/** Undoes ligatures, full-width forms and typographic dashes and apostrophes. */
export function plainForm(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[’´`]/g, "'")
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Lower-case words and numbers. Each ideograph counts as a word. */
export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(WORD) ?? [];
}

export function sentencesOf(text: string): string[] {
  return text.split(SENTENCE_END).filter(Boolean);
}

/** Spells out English negations, so that "won't start" meets "does not start". */
export function withoutContractions(text: string): string {
  return text
    .replace(/'d\b/g, ' would')
    .replace(/\b(?:can'?t|cannot|won'?t)\b/gi, 'can not')
    .replace(
      /\b(do|does|did|is|are|was|has|have|[cw]ould|should)n'?t\b/gi,
      '$1 not',
    );
}
