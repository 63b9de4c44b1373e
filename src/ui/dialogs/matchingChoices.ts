import type { Choice } from '../primitives/Choice';

const folded = (text: string): string =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** The options that hold every typed word, whatever the case and accents. */
export function matchingChoices<Value extends string>(
  options: readonly Choice<Value>[],
  query: string,
): Choice<Value>[] {
  const words = folded(query).split(/\s+/);
  return options.filter(({ label, detail = '' }) => {
    const text = folded(`${label} ${detail}`);
    return words.every(word => text.includes(word));
  });
}
