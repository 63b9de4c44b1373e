import { difference, union, without } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import { followTicket, tagTicket } from '@models/tickets/TicketOperations';
import { handleAtDesk, loadQuietly, ticketReads } from './desk';
import { indexTags } from './search/wordIndex';
import { withoutEmpty } from './writing';

export const internalsHandlers = [
  handleAtDesk(tagTicket, {
    reads: ticketReads,
    async apply(desk, { ticketId, add, remove }) {
      const ticketCase = await loadQuietly(desk, ticketId);
      const before = ticketCase.internals.tags;
      const tags = union(difference(before, remove), add);
      const texts = withoutEmpty({
        added: difference(tags, before).join(', '),
        removed: difference(before, tags).join(', '),
      });
      if (texts.added && tags.length > TICKET_LIMITS.tags) {
        throw new Refusal('tooManyTags', { limit: TICKET_LIMITS.tags });
      }
      if (texts.added || texts.removed) {
        ticketCase.record('ticket.tagged', { audience: 'staff', texts });
        ticketCase.updateInternals({ tags });
        indexTags(desk, ticketCase.ticket, tags);
      }
      return null;
    },
  }),

  handleAtDesk(followTicket, {
    reads: ticketReads,
    async apply(desk, { ticketId, following }) {
      const ticketCase = await loadQuietly(desk, ticketId);
      const { followerIds } = ticketCase.internals;
      const { id } = desk.caller;
      if (following === followerIds.includes(id)) {
        return null;
      }
      const limit = TICKET_LIMITS.followers;
      if (following && followerIds.length >= limit) {
        throw new Refusal('tooManyFollowers', { limit });
      }
      ticketCase.record(following ? 'ticket.followed' : 'ticket.unfollowed', {
        audience: 'staff',
      });
      ticketCase.updateInternals({
        followerIds: following
          ? [...followerIds, id]
          : without(followerIds, id),
      });
      return null;
    },
  }),
];
