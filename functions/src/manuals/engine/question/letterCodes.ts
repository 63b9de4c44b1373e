import { familyOfWord } from '@server/manuals/engine/text/codes';

import { wordsOf } from '@server/manuals/engine/text/words';
import type { QuestionWord } from './QuestionWord';

const SETTING_NAME = /\b[A-Za-z][a-z]+(?:[A-Z]+[a-z]+){2,}\b/g;
const AS_DISPLAYED = /\b(?=[A-Za-z]{2,4}\b)[A-Za-z][a-z]*[A-Z]\w*/g;
const NUMBER_LABEL = /^(?:no|nr|number|nummer|n[uú]m[eé]ro)$/;
const NO_REAL_WORD = /^[a-z][b-df-hj-np-tv-xz]{1,3}$/;

/** Only says that a code follows, as "error" and "the display shows" do. */
export function announcesCode({ text, cues }: QuestionWord): boolean {
  const family = familyOfWord(text);
  return (
    cues.includes('readout') ||
    NUMBER_LABEL.test(text) ||
    (family !== undefined && family !== 'terminal')
  );
}

/** Words to match as exactly as a code: the "OCF" of "OCF fault", and names like "MaxFanSpeed". */
export function letterCodes(text: string, words: QuestionWord[]): string[] {
  const typedAs = (pattern: RegExp): string[] =>
    wordsOf(text.match(pattern)?.join(' ') ?? '');
  const displayed =
    /[a-z]/.test(text) || words.length === 1 ? typedAs(AS_DISPLAYED) : [];
  const looksLikeCode = (word: QuestionWord): boolean =>
    displayed.includes(word.text) ||
    (NO_REAL_WORD.test(word.text) && word.cues.length === 0);
  const isLabelled = (position: number): boolean =>
    [position - 1, position + 1].some(next =>
      ['fault', 'code'].includes(familyOfWord(words[next]?.text ?? '') ?? ''),
    );

  const telling = words.filter(word => word.meaningful && !announcesCode(word));
  const codes = telling.filter(
    word =>
      word.concepts.length === 0 &&
      looksLikeCode(word) &&
      (telling.length === 1 || isLabelled(word.position)),
  );
  return [...typedAs(SETTING_NAME), ...codes.map(word => word.text)];
}
