import type { AnswerSubject } from '@models/manuals/Answer';
import { parseQuestion, type Question } from './Question';
import type { QuestionWord } from './QuestionWord';

/** Says something about a subject, as "torque" and "replace" do, without being one. */
function isAspect(word: QuestionWord): boolean {
  const sorts = word.concepts.map(match => match.meaning.sort);
  return sorts.length > 0
    ? sorts[0] !== 'thing'
    : word.quantities.length > 0 || word.cues.some(cue => cue !== 'everyday');
}

function partsOf(question: Question): { subject: string[]; aspects: string[] } {
  const meaningful = question.words.filter(word => word.meaningful);
  const things = meaningful.filter(word => !isAspect(word));
  return {
    subject: [
      ...things.map(word => word.text),
      ...question.codes.map(code =>
        question.text.slice(code.labelStart, code.end),
      ),
    ],
    aspects: meaningful.filter(isAspect).map(word => word.text),
  };
}

/**
 * What the asker may mean, most likely first. "And the torque?" keeps the last
 * subject, "and the tailstock?" asks the same about a new one, and a question
 * with a subject of its own stands alone.
 */
export function readingsOf(
  question: Question,
  previous: AnswerSubject | null,
): [Question, ...Question[]] {
  const now = partsOf(question);
  const asksSomething =
    now.subject.length + now.aspects.length > 0 ||
    question.cues.has('trouble') ||
    (question.cues.has('procedure') &&
      (question.cues.has('pronoun') || question.words.length <= 2));
  if (!previous || !asksSomething || question.cues.has('machine')) {
    return [question];
  }
  const earlier = parseQuestion(previous.question, question.language);
  const before = partsOf(earlier);
  const continues = question.words[0]?.cues.includes('continuation') ?? false;
  const joined = (...texts: string[]): Question =>
    parseQuestion(texts.join(' '), question.language);

  if (now.subject.length === 0) {
    // Otherwise the subject alone would find the last answer again. Any entry on a fault is about its remedy.
    const essentials = question.words
      .filter(
        word =>
          word.meaningful &&
          !word.cues.includes('remedy') &&
          !word.cues.includes('amount'),
      )
      .map(word => word.text);
    const withSubject = {
      ...joined(question.text, ...before.subject),
      essentials,
    };
    return continues || question.cues.has('pronoun')
      ? [withSubject]
      : [withSubject, question];
  }
  if (continues && now.aspects.length === 0 && question.codes.length === 0) {
    const frame = earlier.words.filter(
      word => !word.meaningful || isAspect(word),
    );
    const essentials = now.subject;
    return [
      {
        ...joined(...frame.map(word => word.text), ...now.subject),
        essentials,
      },
      { ...joined(question.text, ...before.subject), essentials },
    ];
  }
  return [question];
}
