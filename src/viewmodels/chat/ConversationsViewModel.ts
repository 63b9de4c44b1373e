import { useState } from 'react';
import { scopeOf } from '@models/accounts/Access';
import {
  type Conversation,
  conversationsNewestFirst,
} from '@models/manuals/Chat';
import {
  type ChatPlace,
  deleteConversation,
} from '@models/manuals/ChatOperations';
import { useNavigator } from '@navigation/hooks';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

interface Conversations {
  list: LiveList<Conversation>;
  open(conversation: Conversation): void;
  /** The one whose deletion waits to be confirmed. */
  doomed: Conversation | null;
  askToDelete(conversation: Conversation | null): void;
  confirmDeletion(): void;
  busy: boolean;
  error: string | undefined;
}

const paramsOf = ({
  machineId,
  modelId,
}: ChatPlace): { machineId?: string; modelId?: string } =>
  machineId ? { machineId } : { modelId: modelId ?? undefined };

/** The member's conversations about one place, or about all. */
export function useConversations(place: ChatPlace | undefined): Conversations {
  const navigator = useNavigator();
  const member = useMember();
  const [doomed, setDoomed] = useState<Conversation | null>(null);
  const { run, busy, error, clearError } = useOperation(deleteConversation);
  const here = place && { machineId: null, ...paramsOf(place) };
  return {
    list: useList(
      conversationsNewestFirst({
        ...scopeOf(member),
        userId: member.id,
        ...here,
      }),
    ),
    open: conversation =>
      navigator.push('ManualChat', {
        ...paramsOf(conversation),
        conversationId: conversation.id,
      }),
    doomed,
    askToDelete(conversation) {
      clearError();
      setDoomed(conversation);
    },
    async confirmDeletion() {
      if (doomed && (await run({ conversationId: doomed.id })).ok) {
        setDoomed(null);
      }
    },
    busy,
    error,
  };
}
