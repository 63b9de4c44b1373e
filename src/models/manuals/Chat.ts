import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { Answer, AnswerSubject, Citation } from './Answer';
import type { SourceKind } from './Source';

/** Lengths are characters. */
export const CHAT_LIMITS = {
  questionLength: 500,
  questionsPerMinute: 60,
  turnsPerConversation: 200,
  pinsPerModel: 1000,
  glossaryTerms: 2000,
  wordsPerTerm: 20,
  wordLength: 60,
} as const;

/**
 * Written to a machine's history for each question, with the turn's id as `refId`. Facts: `answered`
 * and, of the answer's page, `sourceId`, `sourceKind` and `page`. Texts: `question`, `citations`.
 */
export const QUESTION_EVENT = 'manual.asked';

/** Only the asker reads their conversations and turns. */
interface Asked {
  id: string;
  orgId: string;
  userId: string;
  /** The asker's. Never changes. */
  customerId: string | null;
  /** Null where staff ask about a whole model. */
  machineId: string | null;
  modelId: string;
  createdAt: number;
}

export interface Conversation extends Asked {
  /** The first question. */
  title: string;
  turnCount: number;
  /** What a follow-up refers to. */
  subject: AnswerSubject | null;
  lastAskedAt: number;
}

export interface ChatCitation extends Citation {
  kind: SourceKind;
  staffOnly: boolean;
}

export interface ChatAnswer extends Omit<Answer, 'citations'> {
  citations: ChatCitation[];
  /** Staff chose the passage. */
  pinned: boolean;
  /** A language model's wording of the first citation. */
  written: string | null;
  /** The numbers with a unit in the lead blocks, such as "45 Nm". The screen highlights them. */
  measurements: string[];
}

/** Within a conversation, `createdAt` strictly increases. */
export interface ChatTurn extends Asked {
  conversationId: string;
  question: string;
  /** The asker's app language, BCP-47. */
  lang: string;
  answer: ChatAnswer;
  helpful: boolean | null;
  /** The question group that counts it, while it is unanswered or unhelpful. */
  groupId: string | null;
}

/** A passage for staff to pin, or to insert into a message. */
export interface FoundPassage {
  citation: ChatCitation;
  /** All its words, after its safety warnings. */
  text: string;
}

export interface TicketPassage extends FoundPassage {
  /** The ticket's customer may read its source. Any other is for notes alone. */
  shared: boolean;
}

/** Why a saved answer's source no longer answers. */
export type SourceLapse = 'superseded' | 'withdrawn';

export const conversations = defineCollection<Conversation>('conversations', {
  unindexed: ['title', 'subject'],
});

export const chatTurns = defineCollection<ChatTurn>('chatTurns', {
  unindexed: ['question', 'answer'],
});

export const conversationsNewestFirst = defineQuery(conversations, {
  where: ['orgId', 'customerId', 'userId', 'machineId', 'modelId'],
  orderBy: 'lastAskedAt',
  direction: 'desc',
});

export const turnsInOrder = defineQuery(chatTurns, {
  where: ['orgId', 'customerId', 'userId', 'conversationId'],
  orderBy: 'createdAt',
  pageSize: CHAT_LIMITS.turnsPerConversation,
});

/** The pages that an answer's words come from. Its other citations are only worth a look. */
export const quotedCitations = ({
  blocks,
  citations,
}: Pick<ChatAnswer, 'blocks' | 'citations'>): ChatCitation[] =>
  citations.filter((_, at) => blocks.some(block => block.citation === at));
