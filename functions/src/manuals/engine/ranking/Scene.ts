import { isEqual, sumBy } from 'es-toolkit';
import {
  entryTerm,
  isContentTerm,
  SENTENCE_BREAK,
} from '@server/manuals/engine/text/terms';
import { isNumber } from '@server/manuals/engine/text/words';
import { type Hit, hitsBetween, within } from './hits';
import type { Place } from './Place';
import type { WeighedMatch } from './retrieve';

const NEIGHBOURS = 2;

/** A run of the stream, with the needs that it meets. */
export interface Stretch {
  start: number;
  terms: string[];
  hits: Hit[];
}

/** A passage as one question sees it. */
export interface Scene {
  passage: Stretch;
  /** Its own heading; empty if it has none. */
  heading: Stretch;
  body: Stretch;
  /** The body's sentences, or a row's cells. */
  sentences: Stretch[];
  /** In the passage and those next to it on the page. */
  nearHits: Hit[];
  pageHits: Hit[];
}

function part(whole: Stretch, start: number, end: number): Stretch {
  return {
    start,
    terms: whole.terms.slice(start - whole.start, end - whole.start),
    hits: within(whole.hits, start, end),
  };
}

function sentencesIn(body: Stretch): Stretch[] {
  const sentences: Stretch[] = [];
  for (let from = 0; from < body.terms.length; ) {
    const to = body.terms.indexOf(SENTENCE_BREAK, from);
    sentences.push(part(body, body.start + from, body.start + to));
    from = to + 1;
  }
  return sentences;
}

export function sceneOf(
  { source: { segment }, span, passageNumber }: Place,
  matches: WeighedMatch[],
): Scene {
  const { first, last } = segment.pageAround(passageNumber);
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
  const passage = {
    start: span.start,
    terms: segment.termsBetween(span.start, span.end),
    hits: within(nearHits, span.start, span.end),
  };
  const body = part(passage, span.bodyStart, span.end);
  const heading = part(passage, span.headingStart, span.headersStart);
  return {
    passage,
    heading,
    body,
    sentences: sentencesIn(body),
    nearHits,
    pageHits,
  };
}

/** The share of a stretch's own words that the question has. */
export function shareAsked({ start, terms, hits }: Stretch): number {
  if (hits.length === 0) {
    return 0;
  }
  const strengths = terms.map(() => 0);
  for (const { position, wording } of hits.toSorted(
    (a, b) => a.wording.strength - b.wording.strength,
  )) {
    strengths.fill(
      wording.strength,
      position - start,
      position - start + wording.terms.length,
    );
  }
  const ofWords = strengths.filter(
    (_, at) => isContentTerm(terms[at] ?? '') && !isNumber(terms[at] ?? ''),
  );
  return sumBy(ofWords, strength => strength) / Math.max(ofWords.length, 1);
}

/** The passage only repeats its heading: it was indexed so that the title of a drawing is found. */
export const isTitleOnly = ({ heading, body }: Scene): boolean =>
  isEqual(
    heading.terms.filter(isContentTerm),
    body.terms.filter(isContentTerm),
  );

/** An asked code is explained here, not just mentioned. */
export function opensEntry({ terms, hits }: Stretch): boolean {
  return hits.some(({ match, wording }) => {
    const [term = ''] = wording.terms;
    return (
      match.need.sort === 'code' &&
      (terms[0] === term || terms.includes(entryTerm(term.slice(1))))
    );
  });
}
