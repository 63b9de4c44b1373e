import type { Passage } from '@models/manuals/Passage';
import {
  electLanguage,
  functionWordVotes,
  type LanguageVotes,
} from '@server/manuals/engine/text/functionWords';
import {
  type Language,
  LANGUAGES,
} from '@server/manuals/engine/text/languages';
import { wordsOf } from '@server/manuals/engine/text/words';

const PAGE_HEAD_START = 4;
const PASSAGE_HEAD_START = 2;

function addVotes(total: LanguageVotes, votes: LanguageVotes): LanguageVotes {
  LANGUAGES.forEach(language => (total[language] += votes[language]));
  return total;
}

/**
 * Manuals often repeat themselves in several languages. A passage with too few
 * words to tell takes its page's language, and such a page the one before it.
 */
export function withLanguages(
  passages: Passage[],
): { passage: Passage; language: Language }[] {
  const documentVotes = functionWordVotes([]);
  const votesByPage = new Map<number, LanguageVotes>();
  const ballots = passages.map(passage => {
    const votes = functionWordVotes(wordsOf(passage.text));
    const pageVotes = votesByPage.get(passage.page) ?? functionWordVotes([]);
    votesByPage.set(passage.page, addVotes(pageVotes, votes));
    addVotes(documentVotes, votes);
    return { passage, votes, pageVotes };
  });

  let pageLanguage = electLanguage(documentVotes, 'en', 0);
  return ballots.map(({ passage, votes, pageVotes }) => {
    pageLanguage = electLanguage(pageVotes, pageLanguage, PAGE_HEAD_START);
    return {
      passage,
      language: electLanguage(votes, pageLanguage, PASSAGE_HEAD_START),
    };
  });
}
