import { isStaff, scopeOf } from '@models/accounts/Access';
import {
  triageByTicket,
  type TriageItem,
  triageItems,
} from '@models/triage/TriageItem';
import { useNavigator } from '@navigation/hooks';
import { useList, useRecord } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

interface DivertedReplies {
  items: TriageItem[];
  /** Null for a customer. */
  openItem: ((itemId: string) => void) | null;
}

/** Replies to this ticket that wait in triage, oldest first. */
export function useDivertedReplies(ticketId: string): DivertedReplies {
  const navigator = useNavigator();
  const member = useMember();
  const { items } = useList(
    triageByTicket({ ...scopeOf(member), state: 'waiting', ticketId }),
  );
  return {
    items: [...items].sort((left, right) => left.arrivedAt - right.arrivedAt),
    openItem: isStaff(member)
      ? itemId => navigator.navigate('TriageItem', { itemId })
      : null,
  };
}

interface DivertedOpening {
  item: TriageItem | null;
  openTicket(ticketId: string): void;
}

/** The triage item that was created in place of the ticket `ticketId`. */
export function useDivertedOpening(ticketId: string | null): DivertedOpening {
  const navigator = useNavigator();
  return {
    item: useRecord(triageItems, ticketId).record,
    openTicket: id => navigator.replace('Ticket', { ticketId: id }),
  };
}
