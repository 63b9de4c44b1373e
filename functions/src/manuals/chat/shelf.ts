import { LRUCache } from 'lru-cache';
import type { SourceLapse } from '@models/manuals/Chat';
import { findLapses, findStarters } from '@models/manuals/ChatOperations';
import { sourceRefOf } from '@models/manuals/Source';
import { sourceReads } from '@server/manuals/library/sources';
import { handle } from '@server/pipeline/handler';
import { languageOf, loadAnswering, sourcesAt } from './enquiries';

/** Under the language and the exact sources, so that nobody gets what was made from more than they may read. */
const starters = new LRUCache<string, string[], () => string[]>({
  maxSize: 5_000_000,
  sizeCalculation: (_questions, key) => key.length,
  memoMethod: (_key, _stale, { context: suggest }) => suggest(),
});

export const shelfHandlers = [
  handle(findStarters, {
    reads: sourceReads,
    async apply(context, place) {
      const sources = await sourcesAt(context, place);
      const language = languageOf(context);
      const { suggestQuestions } = await loadAnswering();
      return {
        hasSources: sources.length > 0,
        questions: starters.memo(
          JSON.stringify([language, ...sources.map(({ id }) => id)]),
          { context: () => suggestQuestions(sources, language) },
        ),
      };
    },
  }),

  handle(findLapses, {
    reads: sourceReads,
    async apply(context, { sourceIds, ...place }) {
      const current = new Map(
        (await sourcesAt(context, place)).map(({ id }) => [
          sourceRefOf(id).recordId,
          id,
        ]),
      );
      const lapses: Record<string, SourceLapse> = {};
      for (const id of sourceIds) {
        const currentId = current.get(sourceRefOf(id).recordId);
        if (currentId !== id) {
          lapses[id] = currentId ? 'superseded' : 'withdrawn';
        }
      }
      return lapses;
    },
  }),
];
