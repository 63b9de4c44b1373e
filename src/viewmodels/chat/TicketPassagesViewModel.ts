import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { TicketPassage } from '@models/manuals/Chat';
import { suggestPassages } from '@models/manuals/ChatOperations';
import type { MessageCitation } from '@models/tickets/TicketMessage';
import {
  type Requested,
  useRequest,
} from '@viewmodels/common/RequestViewModel';

const DEBOUNCE_MS = 500;

export interface Insertion {
  text: string;
  citation: MessageCitation;
  /** Otherwise the server accepts it in a note alone. */
  shared: boolean;
}

interface TicketPassages extends Requested<TicketPassage[]> {
  searchText: string;
  setSearchText(text: string): void;
}

export const insertionOf = ({
  text,
  shared,
  citation: { sourceId, kind, sourceTitle, page },
}: TicketPassage): Insertion => ({
  text,
  shared,
  citation: { sourceId, kind, title: sourceTitle, page },
});

export function useTicketPassages(ticketId: string): TicketPassages {
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim() || undefined, DEBOUNCE_MS);
  return {
    ...useRequest(suggestPassages, { ticketId, search }),
    searchText,
    setSearchText,
  };
}
