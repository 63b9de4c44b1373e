import { useTranslation } from 'react-i18next';
import { chatTurns, quotedCitations, turnsInOrder } from '@models/manuals/Chat';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import { useList, useRecord } from '@viewmodels/common/LiveViewModel';
import { sourceName } from './SourceViewModel';

/** A follow-up makes no sense without the questions before it. */
const CARRIED_TURNS = 3;

/** What a ticket starts with when it is opened from the chat. Null until the turn has loaded. */
export function useCarriedQuestion(
  turnId: string | undefined,
): { title: string; description: string } | null {
  const { t } = useTranslation('chat');
  const turn = useRecord(chatTurns, turnId).record;
  const { items } = useList(turn && turnsInOrder(turn));
  if (!turn) {
    return null;
  }
  const earlier = items.filter(({ createdAt }) => createdAt < turn.createdAt);
  const accounts = [turn, ...earlier.reverse()]
    .slice(0, CARRIED_TURNS)
    .map(({ question, answer }, at) => {
      // The machine's customer reads the ticket, also when staff open it.
      const pages = (
        answer.answered ? quotedCitations(answer) : answer.citations
      )
        .filter(({ staffOnly }) => !staffOnly)
        .map(citation => sourceName(t, citation))
        .join('; ');
      return [
        t(at === 0 ? 'ticket.asked' : 'ticket.askedBefore', { question }),
        !answer.answered && t('ticket.noAnswer'),
        pages &&
          t(answer.answered ? 'ticket.read' : 'ticket.closest', { pages }),
      ]
        .filter(Boolean)
        .join('\n');
    });
  return {
    title: turn.question.slice(0, TICKET_LIMITS.titleLength),
    description: accounts.join('\n\n'),
  };
}
