import { maxBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { perLanguage } from '@server/manuals/engine/text/languages';
import type { Question } from '@server/manuals/engine/question/Question';
import {
  keyOf,
  keySimilarity,
  questionKey,
  SAME_QUESTION,
} from '@server/manuals/engine/question/similarity';
import type { Source } from '@server/manuals/engine/segment/Library';
import type { Place } from '@server/manuals/engine/ranking/Place';

/** Staff's choice of the passage that answers a question. */
export interface Pin {
  question: string;
  sourceId: string;
  passageNumber: number;
}

/** Every pin is compared with every question, so each is parsed only once. */
const pinKeys = perLanguage(
  language =>
    new LRUCache<string, string>({
      max: 5000,
      memoMethod: pinned => questionKey(pinned, language),
    }),
);

/** The passage pinned to the most similar question, among the sources that the asker may see. */
export function pinnedLead(
  question: Question,
  pins: Pin[],
  sources: Source[],
): Place | undefined {
  const key = keyOf(question);
  const leads = pins.flatMap(({ passageNumber, ...pin }) => {
    const source = sources.find(({ id }) => id === pin.sourceId);
    const span = source?.segment.spans[passageNumber];
    const similarity = keySimilarity(
      key,
      pinKeys(question.language).memo(pin.question),
    );
    return source && span && similarity >= SAME_QUESTION
      ? { source, span, passageNumber, similarity }
      : [];
  });
  return maxBy(leads, lead => lead.similarity);
}
