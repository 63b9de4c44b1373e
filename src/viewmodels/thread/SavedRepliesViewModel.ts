import { fillPlaceholders, type SavedReply } from '@models/tickets/SavedReply';
import { type Ticket, ticketLabel } from '@models/tickets/Ticket';
import { savedRepliesByName } from '@models/tickets/TicketQueries';
import { useNavigator } from '@navigation/hooks';
import {
  type LiveList,
  useList,
  useWholeList,
} from '@viewmodels/common/LiveViewModel';
import { useMember, usePersonName } from '@viewmodels/common/SessionViewModel';
import { useTicketNames } from './TicketNamesViewModel';

interface SavedReplies {
  list: LiveList<SavedReply>;
  /** With no id, a new one. */
  edit(replyId?: string): void;
  goBack(): void;
}

export function useSavedReplies(): SavedReplies {
  const navigator = useNavigator();
  return {
    list: useList(savedRepliesByName({ orgId: useMember().orgId })),
    edit: replyId => navigator.navigate('SavedReplyForm', { replyId }),
    goBack: navigator.goBack,
  };
}

/** Every saved reply, with its placeholders filled in from this ticket. */
export function useFilledReplies(ticket: Ticket | null): SavedReplies {
  const saved = useSavedReplies();
  // The picker searches on the device, so it needs every page.
  const list = useWholeList(saved.list);
  const values = {
    ...useTicketNames(ticket),
    agent: usePersonName(useMember().id),
    number: ticket && ticketLabel(ticket),
    title: ticket?.title,
    serial: ticket?.serial,
  };
  const items = list.items.map(reply => ({
    ...reply,
    body: fillPlaceholders(reply.body, values),
  }));
  return { ...saved, list: { ...list, items } };
}
