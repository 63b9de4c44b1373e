import { bestOf } from '../lists';
import type { Phrase } from './phrases';

/** How much running text has been set in one size and font. */
export interface TypeUse {
  size: number;
  font: string;
  amount: number;
}

/** Earlier pages count for less and less, because a manual may bind in other makers' documents. */
const FADING = 0.8;
const MAX_KEPT = 8;

export function withPageCounted(uses: TypeUse[], phrases: Phrase[]): TypeUse[] {
  const counted = uses.map(use => ({
    ...use,
    amount: Math.floor(use.amount * FADING),
  }));
  for (const { text, font, size: exact } of phrases) {
    const size = Math.round(exact * 4) / 4;
    // Long lines are running text; short ones are mostly cells and labels.
    const amount = text.length > 30 ? 5 * text.length : text.length;
    const use = counted.find(
      other => other.size === size && other.font === font,
    );
    if (use) {
      use.amount += amount;
    } else {
      counted.push({ size, font, amount });
    }
  }
  return counted.sort((a, b) => b.amount - a.amount).slice(0, MAX_KEPT);
}

export const bodyTypeOf = (uses: TypeUse[]): TypeUse =>
  bestOf(uses, use => use.amount) ?? { size: 10, font: '', amount: 0 };
