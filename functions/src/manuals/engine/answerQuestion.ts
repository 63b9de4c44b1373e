import type { Answer, AnswerSubject, Citation } from '@models/manuals/Answer';
import type { Passage } from '@models/manuals/Passage';
import { citationOf } from './answer/citations';
import { answerFrom } from './answer/compose';
import { type Pin, pinnedLead } from './answer/pins';
import { type SynonymGroup, withCompanyWords } from './question/companyWords';
import { readingsOf } from './question/followUp';
import { parseQuestion, type Question } from './question/Question';
import { passageAt } from './ranking/Place';
import { Ranking } from './ranking/Ranking';
import { search } from './ranking/search';
import { Library, type Source } from './segment/Library';

export interface Enquiry {
  question: string;
  /** The asker's app language. The question's own words overrule it. */
  language: string;
  /** Only what the asker may see: spelling, statistics and closest pages all come from these. */
  sources: Source[];
  /** Picks the column where a table has one per model. */
  modelName?: string;
  /** The `subject` of the conversation's last answer. */
  previous?: AnswerSubject | null;
  glossary?: SynonymGroup[];
  pins?: Pin[];
}

export interface RankedPassage {
  passage: Passage;
  citation: Citation;
  /** The estimated chance that its page answers; 0 where the question names a code that the sources lack. */
  confidence: number;
}

function readings({
  question,
  language,
  previous = null,
}: Enquiry): [Question, ...Question[]] {
  return readingsOf(parseQuestion(question, language), previous);
}

function rankingFor(
  question: Question,
  { sources, glossary = [], modelName = '' }: Enquiry,
): Ranking {
  return new Ranking(
    search(
      withCompanyWords(question, glossary),
      new Library(sources),
      modelName,
    ),
  );
}

function answerReading(question: Question, enquiry: Enquiry): Answer {
  const { sources, pins = [] } = enquiry;
  return answerFrom(
    rankingFor(question, enquiry),
    pinnedLead(question, pins, sources),
  );
}

/** The passage that answers, in the manual's own words, or a refusal with the closest pages. */
export function answerQuestion(enquiry: Enquiry): Answer {
  const [likeliest, fallback] = readings(enquiry);
  const answer = answerReading(likeliest, enquiry);
  return answer.answered || !fallback
    ? answer
    : answerReading(fallback, enquiry);
}

/** The passages that best fit a question or a ticket's text, whether or not they answer it. Ignores pins. */
export function rankPassages(enquiry: Enquiry, limit: number): RankedPassage[] {
  const [question] = readings(enquiry);
  const ranking = rankingFor(question, enquiry);
  return ranking.candidates.slice(0, limit).map(candidate => ({
    passage: passageAt(candidate),
    citation: citationOf(candidate.source, candidate.passageNumber),
    confidence: ranking.confidence(candidate),
  }));
}
