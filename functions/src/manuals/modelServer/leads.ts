import type { Answer, Citation } from '@models/manuals/Answer';
import { answerQuestion, type Enquiry } from '@server/manuals/engine';

/** The passage that an answer leads with. */
export type Lead = Pick<Citation, 'sourceId' | 'passageNumber'>;

/** The question as the engine took it, so that a follow-up needs no conversation. */
export const standingAlone = (enquiry: Enquiry, answer: Answer): Enquiry => ({
  ...enquiry,
  question: answer.subject?.question ?? enquiry.question,
  previous: null,
});

/** The engine's answer around a passage that someone else chose, with its warnings and the model's column. */
export function answerAt(
  enquiry: Enquiry,
  { sourceId, passageNumber }: Lead,
): Answer | null {
  const pins = [{ question: enquiry.question, sourceId, passageNumber }];
  const answer = answerQuestion({ ...enquiry, pins });
  return answer.answered ? answer : null;
}
