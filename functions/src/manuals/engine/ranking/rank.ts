import { sumBy } from 'es-toolkit';
import { needsOf } from '@server/manuals/engine/question/needsOf';
import type { Question } from '@server/manuals/engine/question/Question';
import type { Library } from '@server/manuals/engine/segment/Library';
import { type Features, passageFeatures } from './passageFeatures';
import { type Candidate, retrieve, type WeighedMatch } from './retrieve';
import { trustFeatures } from './trustFeatures';
import fitted from './weights.json';

export interface Weights {
  ranking: Features;
  trust: Features;
}

/** Written by bench/manuals/fit.ts. */
export const FITTED_WEIGHTS: Weights = fitted;

/** Everything that the manuals say about one question, before it is weighed. */
export interface Search {
  question: Question;
  modelName: string;
  matches: WeighedMatch[];
  /** The question names a code that no source has. */
  lacksCode: boolean;
  candidates: (Candidate & { features: Features })[];
}

export interface RankedCandidate extends Candidate {
  features: Features;
  score: number;
  trust: Features;
  /** The estimated chance that its page answers the question. */
  confidence: number;
}

export function weigh(features: Features, weights: Features): number {
  return sumBy(
    Object.entries(weights),
    ([name, weight]) => weight * (features[name] ?? 0),
  );
}

export const onSamePage = (
  a: Pick<Candidate, 'source' | 'span'>,
  b: Pick<Candidate, 'source' | 'span'>,
): boolean => a.source === b.source && a.span.page === b.span.page;

export function search(
  question: Question,
  library: Library,
  modelName: string,
): Search {
  const { matches, candidates } = retrieve(
    needsOf(question, library, modelName),
    library,
  );
  return {
    question,
    modelName,
    matches,
    lacksCode: matches.some(
      match => match.need.sort === 'code' && match.presence === 0,
    ),
    candidates: candidates.map(candidate => ({
      ...candidate,
      features: passageFeatures(candidate, question, matches),
    })),
  };
}

/** Best first. */
export function rank(
  { question, matches, candidates, lacksCode }: Search,
  weights: Weights,
): RankedCandidate[] {
  const scored = candidates
    .map(candidate => ({
      ...candidate,
      score: weigh(candidate.features, weights.ranking),
    }))
    .sort((a, b) => b.score - a.score);
  const belief = (some: typeof scored): number =>
    sumBy(some, ({ score }) => Math.exp(score));

  return scored.map(candidate => {
    const pageShare =
      belief(scored.filter(other => onSamePage(other, candidate))) /
      belief(scored);
    const trust = trustFeatures(
      candidate.features,
      pageShare,
      question,
      matches,
    );
    // The neighbour of a code is worse than no answer, however well the words fit.
    return {
      ...candidate,
      trust,
      confidence: lacksCode
        ? 0
        : 1 / (1 + Math.exp(-weigh(trust, weights.trust))),
    };
  });
}
