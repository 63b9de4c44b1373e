import { randomUUID } from 'node:crypto';
import { uniqBy } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { nameKeyOf } from '@models/machines/Named';
import { CHAT_LIMITS } from '@models/manuals/Chat';
import { glossaryTerms } from '@models/manuals/ChatReview';
import {
  deleteGlossaryTerm,
  saveGlossaryTerm,
} from '@models/manuals/ChatReviewOperations';
import { loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { fitSheet, glossarySheet } from './sheets';

export const glossaryHandlers = [
  handle(saveGlossaryTerm, {
    async apply(context, { termId, words: typed }) {
      const { work } = context;
      const { orgId } = context.caller;
      const sheet = glossarySheet(orgId);
      const [before] = await Promise.all([
        sheet.load(work),
        termId && loadInOrganization(context, glossaryTerms, termId),
      ]);
      const term = {
        id: termId ?? randomUUID(),
        words: uniqBy(typed, nameKeyOf),
      };
      const entries = [...before.filter(({ id }) => id !== termId), term];
      if (!fitSheet(entries, CHAT_LIMITS.glossaryTerms)) {
        throw new Refusal('glossaryFull');
      }
      sheet.save(work, orgId, entries);
      work.put(glossaryTerms, {
        ...term,
        orgId,
        wordKey: nameKeyOf(typed[0] ?? ''),
      });
      return { termId: term.id };
    },
  }),

  handle(deleteGlossaryTerm, {
    reads: ({ termId }) => [[glossaryTerms, termId]],
    async apply(context, { termId }) {
      const { work } = context;
      const { orgId } = await loadInOrganization(
        context,
        glossaryTerms,
        termId,
      );
      const sheet = glossarySheet(orgId);
      const kept = (await sheet.load(work)).filter(({ id }) => id !== termId);
      sheet.save(work, orgId, kept);
      work.remove(glossaryTerms, termId);
      return null;
    },
  }),
];
