import { maySee } from '@models/accounts/Access';
import type { Collection, Stored } from '@models/common/Collection';
import { Refusal } from '@models/common/Refusal';
import { chatTurns, conversations, turnsInOrder } from '@models/manuals/Chat';
import { deleteConversation, rateAnswer } from '@models/manuals/ChatOperations';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { queueQuestionRow } from '@server/reports/pendingRows';
import { addToGroup, takeFromGroup } from './groups';

/** Null where there is no such record. Refuses one that is someone else's, or from the caller's previous role or customer. */
export async function findOwn<
  T extends Stored & Record<'orgId' | 'userId', string>,
>(
  { work, caller }: Context,
  collection: Collection<T>,
  id: string,
): Promise<T | null> {
  const record = await work.get(collection, id);
  if (record && (record.userId !== caller.id || !maySee(caller, record))) {
    throw new Refusal('notFound');
  }
  return record;
}

export const conversationHandlers = [
  handle(rateAnswer, {
    reads: ({ turnId }) => [[chatTurns, turnId]],
    async apply(context, { turnId, helpful }) {
      const { work } = context;
      const turn = await findOwn(context, chatTurns, turnId);
      if (!turn?.answer.answered) {
        throw new Refusal('notFound');
      }
      if (turn.helpful !== helpful) {
        const regroup = helpful ? takeFromGroup : addToGroup;
        const ratedTurn = await regroup(work, { ...turn, helpful });
        work.put(chatTurns, ratedTurn);
        queueQuestionRow(work, ratedTurn);
      }
      return null;
    },
  }),

  handle(deleteConversation, {
    reads: ({ conversationId }) => [[conversations, conversationId]],
    async apply(context, { conversationId }) {
      const { work, caller } = context;
      if (await findOwn(context, conversations, conversationId)) {
        const turns = await work.query(
          turnsInOrder({
            orgId: caller.orgId,
            userId: caller.id,
            conversationId,
          }),
        );
        turns.forEach(({ id }) => work.remove(chatTurns, id));
        work.remove(conversations, conversationId);
      }
      return null;
    },
  }),
];
