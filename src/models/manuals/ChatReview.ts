import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { ChatCitation } from './Chat';

export type Shortfall = 'unanswered' | 'unhelpful';

export const GROUP_STATES = ['open', 'settled', 'dismissed'] as const;
export type GroupState = (typeof GROUP_STATES)[number];

export const EXAMPLES_PER_GROUP = 5;

export interface QuestionExample {
  turnId: string;
  userId: string;
  machineId: string | null;
  question: string;
  shortfall: Shortfall;
  /** What did not help; null where there was no answer. */
  cited: ChatCitation | null;
  askedAt: number;
}

/** Similar questions about one model that got no answer, or one that did not help. For staff only. */
export interface QuestionGroup extends Record<Shortfall, number> {
  id: string;
  orgId: string;
  modelId: string;
  /** The first of them; a follow-up has its subject added. */
  question: string;
  lang: string;
  /** `unanswered` and `unhelpful` together. */
  count: number;
  /** Newest first. */
  examples: QuestionExample[];
  /** A settled group opens again when it loses its pin or is asked in vain. A dismissed one only counts on. */
  state: GroupState;
  pinId: string | null;
  createdAt: number;
  lastAskedAt: number;
}

/** Staff's choice of what answers a question and those like it, for askers who may read the source. */
export interface PinnedAnswer {
  id: string;
  orgId: string;
  modelId: string;
  question: string;
  lang: string;
  citation: ChatCitation;
  /** It stands for an article and not one passage, so it outlasts the article's edits. */
  wholeArticle: boolean;
  groupId: string | null;
  /** Its source was replaced or removed, and it answers no more. */
  withdrawn: boolean;
  pinnedBy: string;
  createdAt: number;
}

/** Words that the company uses for one thing, in any language. */
export interface GlossaryTerm {
  id: string;
  orgId: string;
  words: string[];
  /** The first word, for sorting. */
  wordKey: string;
}

export const questionGroups = defineCollection<QuestionGroup>(
  'questionGroups',
  { unindexed: ['question', 'examples'] },
);

export const pins = defineCollection<PinnedAnswer>('pins', {
  unindexed: ['question', 'citation'],
});

export const glossaryTerms = defineCollection<GlossaryTerm>('glossaryTerms', {
  unindexed: ['words'],
});

export const groupsMostAskedFirst = defineQuery(questionGroups, {
  where: ['orgId', 'state', 'modelId'],
  orderBy: 'count',
  direction: 'desc',
});

export const pinsNewestFirst = defineQuery(pins, {
  where: ['orgId', 'modelId'],
  orderBy: 'createdAt',
  direction: 'desc',
});

export const glossaryInOrder = defineQuery(glossaryTerms, {
  where: ['orgId'],
  orderBy: 'wordKey',
});
