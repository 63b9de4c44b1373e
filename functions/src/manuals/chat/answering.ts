import { maxBy, uniqBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Answer, Citation } from '@models/manuals/Answer';
import type { ChatAnswer, FoundPassage } from '@models/manuals/Chat';
import {
  answerQuestion,
  citationOf,
  type Enquiry,
  keySimilarity,
  questionKey,
  rankPassages,
  SAME_QUESTION,
  type Source,
} from '@server/manuals/engine';
import { answerAt, standingAlone } from '@server/manuals/modelServer/leads';
import { writtenAnswer } from '@server/manuals/modelServer/writtenAnswer';
import type { Server } from '@server/server';
import { chatCitation, type ChatEnquiry } from './enquiries';
import { findMeasurements } from './measurements';
import { holdsPin } from './pinWithdrawal';
import type { PinEntry } from './sheets';

export { citationOf, questionKey };
export { suggestQuestions } from '@server/manuals/engine';

/** Worked out here and not stored, as a release may change how questions are keyed. */
const pinKeys = new LRUCache<string, string, PinEntry>({
  max: 50_000,
  memoMethod: (_id, _stale, { context: { question, lang } }) =>
    questionKey(question, lang),
});

/** The most similar of those that count as the same question; of equals, the first. */
export function mostSimilar<T extends { key: string }>(
  key: string,
  others: T[],
): T | undefined {
  const likeness = (other: T): number => keySimilarity(key, other.key);
  return maxBy(
    others.filter(other => likeness(other) >= SAME_QUESTION),
    likeness,
  );
}

export function bestPassageIn(
  source: Source,
  { question, lang }: Pick<PinEntry, 'question' | 'lang'>,
): Citation {
  const [best] = rankPassages(
    { question, language: lang, sources: [source] },
    1,
  );
  return best?.citation ?? citationOf(source, 0);
}

function pinnedAnswer(enquiry: Enquiry, pins: PinEntry[]): Answer | null {
  if (pins.length === 0) {
    return null;
  }
  const key = questionKey(enquiry.question, enquiry.language);
  const readable = pins
    .map(pin => ({ ...pin, key: pinKeys.memo(pin.id, { context: pin }) }))
    .filter(pin => keySimilarity(key, pin.key) >= SAME_QUESTION)
    .flatMap(pin => {
      const source = enquiry.sources.find(({ id }) => holdsPin(id, pin));
      return source ? { ...pin, source } : [];
    });
  const pin = mostSimilar(key, readable);
  return pin
    ? answerAt(enquiry, pin.wholeArticle ? bestPassageIn(pin.source, pin) : pin)
    : null;
}

/** Staff's pin comes first, then the model server's answer, then the engine's own. */
export async function chatAnswer(
  server: Server,
  turnKey: string,
  enquiry: ChatEnquiry,
  pins: PinEntry[],
): Promise<ChatAnswer> {
  const builtIn = answerQuestion(enquiry);
  const whole = standingAlone(enquiry, builtIn);
  const pinned = pinnedAnswer(whole, pins);
  const worded = pinned
    ? null
    : await writtenAnswer(server, turnKey, whole, builtIn);
  const answer = pinned ?? worded?.answer ?? builtIn;
  return {
    ...answer,
    citations: answer.citations.map(citation =>
      chatCitation(citation, enquiry.sources),
    ),
    pinned: pinned !== null,
    written: worded?.text ?? null,
    measurements: answer.blocks
      .filter(({ role }) => role === 'lead')
      .flatMap(({ text }) => findMeasurements(text)),
  };
}

/** The best passages for any of several wordings, likeliest first. */
export function passagesFor(
  enquiry: ChatEnquiry,
  wordings: string[],
  { most, leastConfidence }: { most: number; leastConfidence: number },
): FoundPassage[] {
  const ranked = wordings
    .flatMap(question => rankPassages({ ...enquiry, question }, most))
    .filter(({ confidence }) => confidence >= leastConfidence)
    .sort((a, b) => b.confidence - a.confidence);
  return uniqBy(
    ranked,
    ({ citation }) => `${citation.sourceId} ${citation.passageNumber}`,
  )
    .slice(0, most)
    .map(({ citation, passage }) => ({
      citation: chatCitation(citation, enquiry.sources),
      text: [...passage.warnings, passage.text].join('\n'),
    }));
}
