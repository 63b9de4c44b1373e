import { sumBy } from 'es-toolkit';
import {
  hasCue,
  quantitiesAsked,
  type Question,
} from '@server/manuals/engine/question/Question';
import {
  entryTerm,
  isContentTerm,
  markTerm,
  SENTENCE_BREAK,
} from '@server/manuals/engine/text/terms';
import { isNumber } from '@server/manuals/engine/text/words';
import { type Hit, hitsBetween, importanceMet, within } from './hits';
import type { Candidate, WeighedMatch } from './retrieve';

/** Terms this close together are read as one phrase. */
const PHRASE_REACH = 3;
const NEIGHBOURS = 2;

interface Sentence {
  start: number;
  terms: string[];
  hits: Hit[];
}

function sentencesBetween(
  { source }: Candidate,
  hits: Hit[],
  start: number,
  end: number,
): Sentence[] {
  const terms = source.segment.termsBetween(start, end);
  const sentences: Sentence[] = [];
  for (let from = 0; from < terms.length; ) {
    const to = terms.indexOf(SENTENCE_BREAK, from);
    sentences.push({
      start: start + from,
      terms: terms.slice(from, to),
      hits: within(hits, start + from, start + to),
    });
    from = to + 1;
  }
  return sentences;
}

/** The share of a sentence's own words that the question has. */
function shareAsked({ start, terms, hits }: Sentence): number {
  const strengths = terms.flatMap((term, offset) => {
    const spanning = hits.filter(
      hit =>
        hit.position <= start + offset &&
        start + offset < hit.position + hit.wording.terms.length,
    );
    return isContentTerm(term) && !isNumber(term)
      ? Math.max(0, ...spanning.map(hit => hit.wording.strength))
      : [];
  });
  return sumBy(strengths, strength => strength) / Math.max(strengths.length, 1);
}

/** The hits of needs that are neighbours both in the question and in the text. */
function phraseHits(hits: Hit[]): Hit[] {
  return hits.filter(hit =>
    hits.some(
      other =>
        Math.abs(other.order - hit.order) === 1 &&
        Math.abs(other.position - hit.position) <= PHRASE_REACH,
    ),
  );
}

function opensEntry({ terms, hits }: Sentence): boolean {
  return hits.some(
    ({
      match,
      wording: {
        terms: [term = ''],
      },
    }) =>
      match.need.sort === 'code' &&
      (terms[0] === term || terms.includes(entryTerm(term.slice(1)))),
  );
}

export type Features = Record<string, number>;

/** What speaks for a passage as the answer, in measures that mean the same in every manual. */
export function passageFeatures(
  candidate: Candidate,
  question: Question,
  matches: WeighedMatch[],
): Features {
  const {
    source: { segment },
    span,
    passageNumber,
  } = candidate;
  const total = sumBy(matches, match => match.importance * match.presence);
  const coverage = (some: Hit[]): number => importanceMet(some) / total;

  const page = segment.pageOf(passageNumber);
  const [first = passageNumber] = page;
  const last = first + page.length - 1;
  const pageHits = hitsBetween(
    matches,
    segment,
    segment.span(first).start,
    segment.span(last).end,
  );
  const nearHits = within(
    pageHits,
    segment.span(Math.max(first, passageNumber - NEIGHBOURS)).start,
    segment.span(Math.min(last, passageNumber + NEIGHBOURS)).end,
  );
  const hits = within(nearHits, span.start, span.end);
  const labelHits = within(hits, span.start, span.bodyStart);
  const [heading] = sentencesBetween(
    candidate,
    hits,
    span.headingStart,
    span.headersStart,
  );
  const sentences = sentencesBetween(candidate, hits, span.bodyStart, span.end);
  const best = (measure: (sentence: Sentence) => number): number =>
    Math.max(0, ...sentences.map(measure));
  const terms = segment.termsBetween(span.start, span.end);

  const units = quantitiesAsked(question).map(markTerm);
  const wantsNumber = units.length > 0 || hasCue(question, 'amount');
  const rowOr = (sentence: Sentence): Hit[] =>
    span.kind === 'row' ? hits : [...labelHits, ...sentence.hits];
  const met = new Set(hits.map(hit => hit.match));
  const unmet = matches.filter(match => match.presence > 0 && !met.has(match));

  return {
    keywords: candidate.keywordScore / total,
    coverage: coverage(hits),
    typedCoverage: coverage(hits.filter(hit => hit.wording.origin === 'typed')),
    technicalCoverage: coverage(hits.filter(hit => hit.match.need.technical)),
    bodyCoverage: coverage(within(hits, span.bodyStart, span.end)),
    sentenceCoverage: best(sentence => coverage(sentence.hits)),
    labelledSentenceCoverage: best(sentence => coverage(rowOr(sentence))),
    headingCoverage: coverage(heading?.hits ?? []),
    nearCoverage: coverage(nearHits),
    pageCoverage: coverage(pageHits),
    phrases: coverage(phraseHits(hits)),
    headingAsked: heading ? shareAsked(heading) : 0,
    labelAsked: best(
      sentence => shareAsked(sentence) * coverage(sentence.hits),
    ),
    greatestLack: Math.max(
      0,
      ...unmet.map(match => match.importance * match.presence),
    ),
    unit: Number(units.some(unit => terms.includes(unit))),
    unitInPlace: best(
      sentence =>
        Number(units.some(unit => sentence.terms.includes(unit))) *
        coverage(rowOr(sentence)),
    ),
    numberInPlace: best(
      sentence =>
        Number(wantsNumber && sentence.terms.some(isNumber)) *
        coverage(rowOr(sentence)),
    ),
    codeEntry: Number([heading ?? [], sentences].flat().some(opensEntry)),
    steps: Number(hasCue(question, 'procedure') && span.kind === 'steps'),
    procedureRow: Number(hasCue(question, 'procedure') && span.kind === 'row'),
    troubleshooting:
      Number(terms.includes(markTerm('troubleshooting'))) *
      (hasCue(question, 'trouble') ? 1 : -1),
    row: Number(span.kind === 'row'),
    length: Math.log(1 + span.end - span.bodyStart) / 5,
    sameLanguage: Number(span.language === question.language),
  };
}
