import { Refusal } from '@models/common/Refusal';
import { nameKeyOf } from '@models/machines/Named';
import { savedReplies } from '@models/tickets/SavedReply';
import {
  deleteSavedReply,
  storeSavedReply,
} from '@models/tickets/TicketOperations';
import { loadInOrganization } from '@server/pipeline/context';
import { handle, type Read } from '@server/pipeline/handler';

const reads = ({ replyId }: { replyId: string }): Read[] => [
  [savedReplies, replyId],
];

export const savedReplyHandlers = [
  handle(storeSavedReply, {
    reads,
    async apply({ work, caller: { orgId } }, { replyId: id, ...fields }) {
      const existing = await work.get(savedReplies, id);
      if (existing && existing.orgId !== orgId) {
        throw new Refusal('notFound');
      }
      const nameKey = nameKeyOf(fields.name);
      work.put(savedReplies, { ...fields, id, orgId, nameKey });
      return null;
    },
  }),

  handle(deleteSavedReply, {
    reads,
    async apply(context, { replyId }) {
      await loadInOrganization(context, savedReplies, replyId);
      context.work.remove(savedReplies, replyId);
      return null;
    },
  }),
];
