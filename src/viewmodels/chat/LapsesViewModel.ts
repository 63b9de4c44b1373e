import { useEffect } from 'react';
import type { ChatTurn, SourceLapse } from '@models/manuals/Chat';
import { type ChatPlace, findLapses } from '@models/manuals/ChatOperations';
import { useOfflineCopy } from '@viewmodels/common/KeptViewModel';
import { useFreshRequest } from './FreshRequestViewModel';

/** By source id. */
export type Lapses = Record<string, SourceLapse>;

const NONE: Lapses = {};

/** Which of a conversation's sources no longer answer. Offline, it is what the server said last. */
export function useLapses(
  place: ChatPlace | null,
  conversationId: string,
  turns: ChatTurn[],
): Lapses {
  const cited = turns.flatMap(({ answer }) => answer.citations);
  const sourceIds = [...new Set(cited.map(({ sourceId }) => sourceId))];
  const { result } = useFreshRequest(
    findLapses,
    place && sourceIds.length > 0 ? { ...place, sourceIds } : null,
  );
  const [kept, keep] = useOfflineCopy<Lapses>(`lapses/${conversationId}`);
  useEffect(() => {
    if (result) {
      keep(Object.keys(result).length > 0 ? result : null);
    }
  }, [result, keep]);
  return result ?? kept ?? NONE;
}
