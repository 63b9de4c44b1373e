import { sumBy } from 'es-toolkit';
import { expandsAcronym } from './acronyms';
import type { Features } from './passageFeatures';
import { onSamePage } from './Place';
import { isTitleOnly, opensEntry } from './Scene';
import { asksForCode, type MeasuredCandidate, type Search } from './search';
import { trustFeatures } from './trustFeatures';
import { isAboutSibling, isVetoed } from './vetoes';
import fitted from './weights.json';

/** Enough to decide between like passages for different models, and no more. */
const OWN_MODEL_BONUS = 1;
/** Where a code is explained outweighs where it is mentioned, and its own section a line in a list. */
const ENTRY_BONUS = { section: 7, line: 5 };
const SIBLING_PENALTY = 4;
const TITLE_ONLY_PENALTY = 2;
const ACRONYM_BONUS = 6;
/** How much a passage gains from the other good passages on its page. */
const PAGE_SUPPORT_WEIGHT = 0.5;
/** Softens the ranking's beliefs, so that a narrow lead does not look certain. */
const BELIEF_SHARPNESS = 0.8;

export interface Weights {
  ranking: Features;
  trust: Features;
}

/** Written by bench/manuals/fit.ts. */
export const FITTED_WEIGHTS: Weights = fitted;

export interface RankedCandidate extends MeasuredCandidate {
  score: number;
}

function weigh(features: Features, weights: Features): number {
  return sumBy(
    Object.keys(weights),
    name => (weights[name] ?? 0) * (features[name] ?? 0),
  );
}

function entryBonus({ scene }: MeasuredCandidate): number {
  if (opensEntry(scene.heading)) {
    return isTitleOnly(scene) ? ENTRY_BONUS.line : ENTRY_BONUS.section;
  }
  return scene.sentences.some(opensEntry) ? ENTRY_BONUS.line : 0;
}

/** What holds by rule, and is too rare among labelled questions to be learned. */
function ruledScore(candidate: MeasuredCandidate, search: Search): number {
  return (
    (candidate.namesModel ? OWN_MODEL_BONUS : 0) +
    (asksForCode(search) ? entryBonus(candidate) : 0) +
    (search.matches.length === 1 &&
    candidate.scene.sentences.some(expandsAcronym)
      ? ACRONYM_BONUS
      : 0) -
    (isAboutSibling(candidate.scene, search.matches) ? SIBLING_PENALTY : 0) -
    (isTitleOnly(candidate.scene) ? TITLE_ONLY_PENALTY : 0)
  );
}

/** Raises all scores of one page by the same amount, so the order within a page is kept. */
function addPageSupport(
  candidate: RankedCandidate,
  all: RankedCandidate[],
): RankedCandidate {
  const pageScores = all
    .filter(other => onSamePage(other, candidate))
    .map(({ score }) => score);
  const maxScore = Math.max(...pageScores);
  const support = Math.log(
    sumBy(pageScores, score => Math.exp(score - maxScore)),
  );
  return {
    ...candidate,
    score: candidate.score + PAGE_SUPPORT_WEIGHT * support,
  };
}

/** A search's candidates in order, and how far each can be trusted. */
export class Ranking {
  /** Best first. */
  readonly candidates: RankedCandidate[];

  constructor(
    readonly search: Search,
    private readonly weights: Weights = FITTED_WEIGHTS,
  ) {
    const scored = search.candidates.map(candidate => ({
      ...candidate,
      score:
        weigh(candidate.features, weights.ranking) +
        ruledScore(candidate, search),
    }));
    this.candidates = scored
      .map(candidate => addPageSupport(candidate, scored))
      .sort((a, b) => b.score - a.score);
  }

  trustFeatures(candidate: RankedCandidate): Features {
    const belief = (some: RankedCandidate[]): number =>
      sumBy(some, ({ score }) => Math.exp(BELIEF_SHARPNESS * score));
    const onPage = this.candidates.filter(other =>
      onSamePage(other, candidate),
    );
    return trustFeatures(
      candidate,
      belief(onPage) / belief(this.candidates),
      this.search,
    );
  }

  /** The estimated chance that the candidate's page answers the question. */
  confidence(candidate: RankedCandidate): number {
    if (isVetoed(candidate.scene, this.search)) {
      return 0;
    }
    return (
      1 /
      (1 + Math.exp(-weigh(this.trustFeatures(candidate), this.weights.trust)))
    );
  }
}
