import { useState } from 'react';
import { scopeOf } from '@models/accounts/Access';
import { type ChatTurn, turnsInOrder } from '@models/manuals/Chat';
import { askManuals, type ChatPlace } from '@models/manuals/ChatOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import { newId } from '@services/server/api';
import { useDraft } from '@viewmodels/common/KeptViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export interface Asking {
  conversationId: string;
  turns: LiveList<ChatTurn>;
  /** The question that waits for its answer. */
  pending: string | null;
  text: string;
  type(text: string): void;
  /** Asks what is typed. */
  send(): void;
  ask(question: string): void;
  busy: boolean;
  error: string | undefined;
  startAnew(): void;
}

interface Sent {
  turnId: string;
  question: string;
}

/** With no `place`, the conversation can only be read. */
export function useAsking(place: ChatPlace | null): Asking {
  const navigator = useNavigator();
  const member = useMember();
  const [freshId, setFreshId] = useState(newId);
  const { conversationId = freshId } = useParams<'ManualChat'>();
  const saved = useList(
    turnsInOrder({ ...scopeOf(member), userId: member.id, conversationId }),
  );
  const [draft, keepDraft] = useDraft(
    'question',
    place?.machineId ?? place?.modelId ?? undefined,
  );
  const asking = useOperation(askManuals);
  const [unanswered, setUnanswered] = useState<Sent | null>(null);
  // The answer to the call usually comes before the listener has it.
  const [received, setReceived] = useState<ChatTurn[]>([]);

  const isSaved = (turnId: string): boolean =>
    saved.items.some(({ id }) => id === turnId);

  async function ask(question: string): Promise<void> {
    const sent =
      unanswered?.question === question
        ? unanswered
        : { turnId: newId(), question };
    setUnanswered(sent);
    navigator.setParams({ conversationId });
    const outcome = await asking.run({
      ...place,
      ...sent,
      orgId: member.orgId,
      conversationId,
    });
    if (outcome.ok) {
      setReceived(turns => [...turns, outcome.result]);
      setUnanswered(null);
    } else {
      keepDraft(typedSince => `${question} ${typedSince ?? ''}`.trim());
    }
  }

  return {
    conversationId,
    turns: {
      ...saved,
      items: [
        ...saved.items,
        ...received.filter(
          turn => turn.conversationId === conversationId && !isSaved(turn.id),
        ),
      ],
      phase: conversationId === freshId ? 'ready' : saved.phase,
    },
    pending:
      asking.busy && unanswered && !isSaved(unanswered.turnId)
        ? unanswered.question
        : null,
    text: draft ?? '',
    type: text => keepDraft(text || null),
    send() {
      const question = draft?.trim();
      if (question && !asking.busy) {
        keepDraft(null);
        void ask(question);
      }
    },
    ask,
    busy: asking.busy,
    error: asking.error,
    startAnew() {
      setFreshId(newId());
      setUnanswered(null);
      asking.clearError();
      navigator.setParams({ conversationId: undefined });
    },
  };
}
