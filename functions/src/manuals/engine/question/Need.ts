import type { ConceptSort } from '@server/manuals/engine/vocabulary/glossary';

/** One way that a manual may put what the asker said. */
export interface Wording {
  /** Terms that must follow one another. */
  terms: string[];
  /** How surely it means the same, up to 1. */
  strength: number;
  origin: 'typed' | 'glossary' | 'related' | 'spelling' | 'root' | 'unit';
}

/** A word or code of the question that a passage should meet. */
export interface Need {
  text: string;
  sort: ConceptSort | 'word' | 'number' | 'code';
  /** How much it matters before the manuals' statistics are known, up to 1. */
  weight: number;
  /** A word of the trade, so its absence from the manuals says something. */
  technical: boolean;
  /** No passage without it can be the answer. */
  required: boolean;
  wordings: Wording[];
  /** The manual's word that was taken for a misspelt one. */
  correction?: string;
}
