import type { Word } from '../pageContent';
import { CJK } from '../vocabulary';

/** Appends a wrapped line to the text before it. */
export type JoinLines = (text: string, next: string) => string;

const COMPOUND =
  /^(?:self|non|single|two|three|four|left|right)-|-(?:related|based|free|type|off|up|down|phase|resistant|mounted)$/i;
const CONJUNCTION = /^(?:and|und|oder|bzw|bis|sowie)$/;

/** Whether a hyphen at the end of a line belongs to the word is judged by the page's other words. */
export function lineJoiner(words: Word[]): JoinLines {
  let known: Set<string> | undefined;
  const isKnown = (text: string): boolean => {
    known ??= new Set(
      words
        .filter(
          (word, index) =>
            !word.text.endsWith('-') && !words[index - 1]?.text.endsWith('-'),
        )
        .map(word => word.text.toLowerCase().replace(/^[("]|[)".,:;]+$/g, '')),
    );
    return known.has(text.toLowerCase());
  };

  return (text, next) => {
    if (CJK.test(text.slice(-1)) || CJK.test(next.charAt(0))) {
      return text + next;
    }
    if (!/\S[-‐]$/.test(text.slice(-2))) {
      return `${text} ${next}`;
    }
    const head = /\p{L}*\p{Ll}(?=.$)/u.exec(text.slice(-40))?.[0];
    const tail = /^\p{Ll}+/u.exec(next)?.[0];
    if (!head || !tail) {
      return text + next;
    }
    if (isKnown(head + tail)) {
      return text.slice(0, -1) + next;
    }
    if (CONJUNCTION.test(tail) && /^\p{Lu}/u.test(head)) {
      return `${text} ${next}`;
    }
    const wholeWords =
      head.length > 3 && tail.length > 3 && isKnown(head) && isKnown(tail);
    const compound =
      wholeWords ||
      COMPOUND.test(`${head}-${tail}`) ||
      isKnown(`${head}-${tail}`);
    return (compound ? text : text.slice(0, -1)) + next;
  };
}
