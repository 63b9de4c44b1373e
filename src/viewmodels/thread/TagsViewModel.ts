import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { validationText } from '@i18n/messages';
import type { Ticket } from '@models/tickets/Ticket';
import { tagTicket } from '@models/tickets/TicketOperations';
import { useTicketCommand } from './TicketCommandViewModel';

interface Tagging {
  text: string;
  setText(text: string): void;
  /** Adds what was typed. False if that is still to be done. */
  add(): Promise<boolean>;
  remove(tag: string): void;
  busy: boolean;
  error: string | undefined;
}

export function useTagging(ticket: Ticket): Tagging {
  const { i18n } = useTranslation();
  const [text, setText] = useState('');
  const { run, busy, error } = useTicketCommand(tagTicket, ticket);
  const typed = tagTicket.payload.shape.add.safeParse(
    text.split(',').filter(part => part.trim()),
  );
  const issue = typed.error?.issues[0];

  return {
    text,
    setText,
    async add() {
      if (!typed.data?.length) {
        return typed.success;
      }
      const isAdded = await run({ add: typed.data });
      setText(current => (isAdded && current === text ? '' : current));
      return isAdded;
    },
    remove: tag => run({ remove: [tag] }),
    busy,
    error: issue ? validationText(i18n, issue) : error,
  };
}
