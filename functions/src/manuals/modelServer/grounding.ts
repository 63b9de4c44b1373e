import { leadingUnit } from '@server/manuals/engine/text/units';

/** A number with its sign, or a code such as "M8". */
const FIGURE = /(?:(?<![\p{L}\p{N}])-)?[a-z]*\p{N}+(?:[.,/]\p{N}+)*/giu;

interface Figure {
  value: string;
  unit: string;
}

const plain = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();

const figuresIn = (text: string): Figure[] =>
  [...text.matchAll(FIGURE)].map(({ 0: value, index }) => ({
    value,
    unit: leadingUnit(text.slice(index + value.length)).trim(),
  }));

/** Whether the chunk holds each quote word for word, and each of the text's numbers with its unit. */
export function isGrounded(
  { text, quotes }: { text: string; quotes: string[] },
  chunk: string,
): boolean {
  const words = plain(chunk);
  const stated = figuresIn(words);
  // A table names the unit apart from the value, as in "Weight [kg]: 80".
  const labels = words.split(/[ :,()[\]]/);
  const isStated = ({ value, unit }: Figure): boolean =>
    stated.some(
      figure =>
        figure.value === value &&
        (!unit || (figure.unit ? figure.unit === unit : labels.includes(unit))),
    );
  return (
    quotes.length > 0 &&
    quotes.map(plain).every(quote => quote !== '' && words.includes(quote)) &&
    figuresIn(plain(text)).every(isStated)
  );
}
