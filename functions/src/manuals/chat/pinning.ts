import { randomUUID } from 'node:crypto';
import { Refusal } from '@models/common/Refusal';
import { CHAT_LIMITS } from '@models/manuals/Chat';
import {
  type PinnedAnswer,
  pins,
  type QuestionGroup,
  questionGroups,
} from '@models/manuals/ChatReview';
import {
  pinPassage,
  removePin,
  settleByArticle,
} from '@models/manuals/ChatReviewOperations';
import { isStaffOnly, sourceIdOf, sourceRefOf } from '@models/manuals/Source';
import {
  loadReadableSource,
  type VisibleSource,
} from '@server/manuals/library/sources';
import { openIndex } from '@server/manuals/library/sources/openedIndexes';
import { publishedSources } from '@server/manuals/library/sources/records';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { chatCitation, languageOf, loadAnswering } from './enquiries';
import { reopenGroupOf } from './pinWithdrawal';
import { fitSheet, pinSheet } from './sheets';

type PinDraft = Pick<
  PinnedAnswer,
  'modelId' | 'question' | 'lang' | 'citation' | 'wholeArticle'
>;

/** Null unless the record answers for this model. The commit then depends on its staying so. */
async function openPublished(
  context: Context,
  recordId: string,
  modelId: string,
): Promise<VisibleSource | null> {
  const { work, caller } = context;
  const published = await work.get(publishedSources, recordId);
  if (
    published?.orgId !== caller.orgId ||
    !published.card.modelIds.includes(modelId)
  ) {
    return null;
  }
  const card = await loadReadableSource(context, recordId);
  work.guard(publishedSources, published);
  return {
    id: sourceIdOf(card),
    title: card.title,
    kind: card.kind,
    staffOnly: isStaffOnly(card),
    segment: await openIndex(work, published.index),
  };
}

/** It takes the place of the group's earlier pin. */
async function addPin(
  { work, caller, now }: Context,
  draft: PinDraft,
  group: QuestionGroup | null,
): Promise<{ pinId: string }> {
  const { modelId, citation, ...asked } = draft;
  const { questionKey } = await loadAnswering();
  if (!questionKey(asked.question, asked.lang)) {
    throw new Refusal('questionTooVague');
  }
  const id = randomUUID();
  const { sourceId, passageNumber } = citation;
  const sheet = pinSheet(modelId);
  const entries = [
    { id, ...asked, sourceId, passageNumber },
    ...(await sheet.load(work)).filter(entry => entry.id !== group?.pinId),
  ];
  if (!fitSheet(entries, CHAT_LIMITS.pinsPerModel)) {
    throw new Refusal('tooManyPins');
  }
  sheet.save(work, caller.orgId, entries);
  work.put(pins, {
    ...draft,
    id,
    orgId: caller.orgId,
    groupId: group?.id ?? null,
    withdrawn: false,
    pinnedBy: caller.id,
    createdAt: now,
  });
  if (group) {
    work.put(questionGroups, { ...group, state: 'settled', pinId: id });
  }
  if (group?.pinId) {
    work.remove(pins, group.pinId);
  }
  return { pinId: id };
}

/** Settles `group` with an article that is published for its model, also within this unit of work. */
export async function pinArticle(
  context: Context,
  group: QuestionGroup,
  articleId: string,
): Promise<{ pinId: string }> {
  const { modelId, question, lang } = group;
  const source = await openPublished(context, articleId, modelId);
  if (source?.kind !== 'article') {
    throw new Refusal('articleNotForModel');
  }
  const { bestPassageIn } = await loadAnswering();
  const citation = chatCitation(bestPassageIn(source, group), [source]);
  return addPin(
    context,
    { modelId, question, lang, citation, wholeArticle: true },
    group,
  );
}

export const pinHandlers = [
  handle(pinPassage, {
    async apply(context, { modelId, question, groupId, ...place }) {
      const [group, source, { citationOf }] = await Promise.all([
        groupId ? loadInOrganization(context, questionGroups, groupId) : null,
        openPublished(context, sourceRefOf(place.sourceId).recordId, modelId),
        loadAnswering(),
      ]);
      if (group && group.modelId !== modelId) {
        throw new Refusal('invalid', { field: 'modelId' });
      }
      if (
        source?.id !== place.sourceId ||
        place.passageNumber >= source.segment.passageCount
      ) {
        throw new Refusal('passageGone');
      }
      const citation = citationOf(source, place.passageNumber);
      return addPin(
        context,
        {
          modelId,
          question,
          lang: group?.lang ?? languageOf(context),
          citation: chatCitation(citation, [source]),
          wholeArticle: false,
        },
        group,
      );
    },
  }),

  handle(settleByArticle, {
    reads: ({ groupId, articleId }) => [
      [questionGroups, groupId],
      [publishedSources, articleId],
    ],
    async apply(context, { groupId, articleId }) {
      const group = await loadInOrganization(context, questionGroups, groupId);
      return pinArticle(context, group, articleId);
    },
  }),

  handle(removePin, {
    reads: ({ pinId }) => [[pins, pinId]],
    async apply(context, { pinId }) {
      const { work } = context;
      const pin = await loadInOrganization(context, pins, pinId);
      const sheet = pinSheet(pin.modelId);
      const [entries] = await Promise.all([
        sheet.load(work),
        reopenGroupOf(work, pin),
      ]);
      sheet.save(
        work,
        pin.orgId,
        entries.filter(({ id }) => id !== pinId),
      );
      work.remove(pins, pinId);
      return null;
    },
  }),
];
