import { sumBy } from 'es-toolkit';
import type { Question } from '@server/manuals/engine/question/Question';
import type { PassageSpan } from '@server/manuals/engine/segment/format';
import { isFunctionTerm, markTerm } from '@server/manuals/engine/text/terms';
import { isNumber } from '@server/manuals/engine/text/words';
import { greatestUnmet, type Hit, importanceMet, within } from './hits';
import type { Candidate, WeighedMatch } from './retrieve';
import { opensEntry, type Scene, shareAsked, type Stretch } from './Scene';

/** Measures of about 0 to 1 that mean the same in every manual. Those that speak against are negative. */
export type Features = Record<string, number>;

/** Terms this close together are read as one phrase. */
const PHRASE_REACH = 3;
/** One word may stand for two, as "Netzteil" for "power supply", but not a merely related one. */
const MIN_SYNONYM_STRENGTH = 0.7;
/** Where a value stands from its name: "Weight (kg) 88", "88 kg weight". */
const VALUE_OFFSETS = [-2, -1, 1, 2, 3, 4];
/** Running text has at least this share of function words; a list of titles has few. */
const PROSE_SHARE = 0.25;
const LONG_PASSAGE_TERMS = 150;

/** A scene, with the means to measure it against the question. */
interface Gauge extends Scene {
  span: PassageSpan;
  question: Question;
  matches: WeighedMatch[];
  /** The share of the question that some hits meet, of what the manuals can meet at all. */
  coverage: (hits: Hit[]) => number;
  /** A sentence's coverage together with its headings; a cell's with its whole row. */
  labelledCoverage: (sentence: Stretch) => number;
  best: (measure: (sentence: Stretch) => number) => number;
}

/** The hits of needs that are neighbours both in the question and in the text. */
function phraseHits(hits: Hit[]): Hit[] {
  return hits.filter(({ order, position, wording }) =>
    within(hits, position - PHRASE_REACH, position + PHRASE_REACH + 1).some(
      other =>
        Math.abs(other.order - order) === 1 &&
        (other.position !== position ||
          wording.strength > MIN_SYNONYM_STRENGTH),
    ),
  );
}

function wordFeatures(gauge: Gauge): Features {
  const { passage, heading, body, coverage, best } = gauge;
  return {
    coverage: coverage(passage.hits),
    typedCoverage: coverage(
      passage.hits.filter(hit => hit.wording.origin === 'typed'),
    ),
    technicalCoverage: coverage(
      passage.hits.filter(hit => hit.match.need.technical),
    ),
    bodyCoverage: coverage(body.hits),
    sentenceCoverage: best(sentence => coverage(sentence.hits)),
    labelledCoverage: best(gauge.labelledCoverage),
    headingCoverage: coverage(heading.hits),
    nearCoverage: coverage(gauge.nearHits),
    pageCoverage: coverage(gauge.pageHits),
    phrases: coverage(phraseHits(passage.hits)),
    headingAsked: shareAsked(heading),
    labelAsked: best(
      sentence => shareAsked(sentence) * coverage(sentence.hits),
    ),
    unmet: -greatestUnmet(
      gauge.matches.filter(match => match.presence > 0),
      passage.hits,
    ),
  };
}

function valueFeatures(gauge: Gauge): Features {
  const { question, passage, body, matches, coverage, labelledCoverage, best } =
    gauge;
  const units = question.quantities.map(markTerm);
  const hasUnit = ({ terms }: Stretch): boolean =>
    units.some(unit => terms.includes(unit));
  const properties = matches.filter(match => match.need.sort === 'property');
  const wantsNumber = units.length > 0 || question.cues.has('amount');
  const isUnaskedNumber = (position: number): boolean =>
    isNumber(body.terms[position - body.start] ?? '') &&
    within(body.hits, position, position + 1).length === 0;
  const namesValue = ({ wording, position }: Hit): boolean =>
    wording.origin !== 'unit' &&
    VALUE_OFFSETS.some(offset => isUnaskedNumber(position + offset));

  return {
    unit: Number(hasUnit(passage)),
    unitInPlace: best(sentence =>
      hasUnit(sentence) ? labelledCoverage(sentence) : 0,
    ),
    numberInPlace: best(sentence =>
      wantsNumber && sentence.terms.some(isNumber)
        ? labelledCoverage(sentence)
        : 0,
    ),
    namedValue:
      wantsNumber || properties.length > 0
        ? coverage(body.hits.filter(namesValue))
        : 0,
    propertyUnmet: -greatestUnmet(properties, passage.hits),
  };
}

function formFeatures({
  question,
  span,
  passage,
  heading,
  body,
  sentences,
  coverage,
}: Gauge): Features {
  const asksHow = Number(question.cues.has('procedure'));
  const isTroubleshooting = Number(
    passage.terms.includes(markTerm('troubleshooting')),
  );
  return {
    codeEntry: Number([heading, ...sentences].some(opensEntry)),
    steps: asksHow * Number(span.kind === 'steps'),
    firstStep: asksHow * Number(body.terms[0] === '1'),
    procedureHeading:
      asksHow * coverage(within(passage.hits, span.start, span.headersStart)),
    procedureRow: -asksHow * Number(span.kind === 'row'),
    troubleshooting: question.cues.has('trouble')
      ? isTroubleshooting
      : -isTroubleshooting,
    row: Number(span.kind === 'row'),
    prose: Math.min(
      1,
      body.terms.filter(isFunctionTerm).length /
        (PROSE_SHARE * body.terms.length + 1),
    ),
    length: Math.log1p(body.terms.length) / Math.log(LONG_PASSAGE_TERMS),
    sameLanguage: Number(span.language === question.language),
  };
}

/** What speaks for a passage as the answer. */
export function passageFeatures(
  { span, keywordScore }: Candidate,
  scene: Scene,
  question: Question,
  matches: WeighedMatch[],
): Features {
  const attainable = sumBy(matches, match => match.importance * match.presence);
  const coverage = (hits: Hit[]): number => importanceMet(hits) / attainable;
  const { hits } = scene.passage;
  const labelHits =
    span.kind === 'row' ? hits : within(hits, span.start, span.bodyStart);
  const gauge: Gauge = {
    ...scene,
    span,
    question,
    matches,
    coverage,
    labelledCoverage: sentence => coverage(labelHits.concat(sentence.hits)),
    best: measure =>
      scene.sentences.reduce(
        (most, sentence) => Math.max(most, measure(sentence)),
        0,
      ),
  };
  return Object.assign(
    { keywords: keywordScore / attainable },
    wordFeatures(gauge),
    valueFeatures(gauge),
    formFeatures(gauge),
  );
}
