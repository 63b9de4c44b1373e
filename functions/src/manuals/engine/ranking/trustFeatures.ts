import { sumBy } from 'es-toolkit';
import { type Hit, within } from './hits';
import type { Features } from './passageFeatures';
import type { WeighedMatch } from './retrieve';
import { asksForCode, type MeasuredCandidate, type Search } from './search';

const FEW_PAGES = 5;
/** A weaker wording is only associated with the asked word. */
const MIN_EQUIVALENT_STRENGTH = 0.65;
/** The parts of one name stand at most this many terms apart: "pump for the coolant". */
const MAX_COMPOUND_DISTANCE = 4;

/** The question names a "coolant pump", and the passage has the two words only apart, or one of them. */
function isCompoundSplit({ question, matches }: Search, hits: Hit[]): boolean {
  const questionText = question.text.toLowerCase();
  const followsPreviousNeed = ({ order, position }: Hit): boolean =>
    within(
      hits,
      position - MAX_COMPOUND_DISTANCE,
      position + MAX_COMPOUND_DISTANCE + 1,
    ).some(other => other.order === order - 1);

  return matches.some(({ need }, order) => {
    const modifier = matches[order - 1]?.need;
    const isCompoundHead =
      need.sort === 'thing' &&
      (modifier?.sort === 'thing' || modifier?.sort === 'word') &&
      questionText.includes(`${modifier.text} ${need.text}`);
    return (
      isCompoundHead &&
      !hits.some(hit => hit.order === order && followsPreviousNeed(hit))
    );
  });
}

/** What the question asks for and the passage lacks. All are between -1 and 0. */
function getGapFeatures(
  { features, scene }: MeasuredCandidate,
  search: Search,
): Features {
  const { question, matches } = search;
  const { hits } = scene.passage;
  const getShortfall = (name: string): number =>
    Math.min(0, (features[name] ?? 0) - 1);
  const isMet = (match: WeighedMatch): boolean =>
    hits.some(
      hit =>
        hit.match === match &&
        (hit.wording.strength >= MIN_EQUIVALENT_STRENGTH ||
          hit.wording.origin === 'related'),
    );
  const isAbsentTechnicalWord = ({ need, presence }: WeighedMatch): boolean =>
    need.technical &&
    need.weight === 1 &&
    !hits.some(
      hit => hit.match.need === need && hit.wording.origin === 'unit',
    ) &&
    presence < MIN_EQUIVALENT_STRENGTH;
  const actions = matches.filter(match => match.need.sort === 'action');
  const metCount = new Set(hits.map(hit => hit.match)).size;
  const asksProcedure = question.cues.has('procedure');
  const asksQuantity =
    question.quantities.length > 0 && !question.isNarrative && !asksProcedure;

  return {
    technicalAbsent: -Number(
      !question.isNarrative && matches.some(isAbsentTechnicalWord),
    ),
    compoundSplit: -Number(
      !question.isNarrative && isCompoundSplit(search, hits),
    ),
    loneWord: -Number(
      metCount === 1 && matches.length > 1 && !asksForCode(search),
    ),
    actionUnmet: -Number(asksProcedure && !actions.every(isMet)),
    shortProcedure: asksProcedure ? getShortfall('length') : 0,
    noUnit: -Number(
      asksQuantity &&
        !scene.nearHits.some(hit => hit.wording.origin === 'unit'),
    ),
    unitElsewhere: asksQuantity ? getShortfall('unitInPlace') : 0,
    noAmount: question.cues.has('amount') ? getShortfall('numberInPlace') : 0,
  };
}

/**
 * What tells a passage that answers from one that is merely the closest.
 * `pageShare` is how much of the ranking's belief falls on its page.
 */
export function trustFeatures(
  candidate: MeasuredCandidate,
  pageShare: number,
  search: Search,
): Features {
  const { question, matches, pageCount } = search;
  const asked = sumBy(matches, match => match.importance);
  const attainable = sumBy(matches, match => match.importance * match.presence);
  const measured = (name: string): number => candidate.features[name] ?? 0;
  const ofWholeQuestion = (name: string): number =>
    (measured(name) * attainable) / asked;
  const competition = pageCount / (pageCount + FEW_PAGES);

  return {
    bias: -1,
    keywords: ofWholeQuestion('keywords'),
    labelledCoverage: ofWholeQuestion('labelledCoverage'),
    pageCoverage: ofWholeQuestion('pageCoverage'),
    evidence: Math.log1p(measured('coverage') * attainable),
    // Leading is easy among a few pages, or where most of the question is unknown.
    lead:
      ((competition * pageShare + (1 - competition) / 2) * attainable) / asked,
    fewPages: 1 - competition,
    code: Number(
      candidate.scene.passage.hits.some(hit => hit.match.need.sort === 'code'),
    ),
    codeEntry: measured('codeEntry'),
    translated: 1 - measured('sameLanguage'),
    narrative: Number(question.isNarrative),
    ...getGapFeatures(candidate, search),
  };
}
