import { useState } from 'react';
import { sortBy } from 'es-toolkit';
import { isStaff } from '@models/accounts/Access';
import { profilesByName } from '@models/accounts/AccountQueries';
import { isParticipant } from '@models/remote/ArSession';
import { startCall } from '@models/remote/RemoteOperations';
import type { Ticket } from '@models/tickets/Ticket';
import { isFinished } from '@models/tickets/TicketStatus';
import { useNavigator } from '@navigation/hooks';
import { useList, useWholeList } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useIsOnline, useMember } from '@viewmodels/common/SessionViewModel';
import type { PersonChoice } from '@viewmodels/tickets/PeopleViewModel';
import { useOwnLiveSessions } from './IncomingCallViewModel';
import {
  useIsRemoteSupportEnabled,
  useSpokenLanguage,
} from './SpokenLanguageViewModel';

/** Ignores the service plan, so that the server's refusal can say what the plan lacks. */
export const useCanStartCall = ({ status, customerId }: Ticket): boolean =>
  useIsRemoteSupportEnabled() && customerId !== null && !isFinished(status);

/** Opens the user's live call on this ticket. Null if there is none. */
export function useCallRejoin(ticketId: string): (() => void) | null {
  const navigator = useNavigator();
  const { id: userId } = useMember();
  const sessionId = useOwnLiveSessions().find(
    session => session.ticketId === ticketId && isParticipant(session, userId),
  )?.id;
  return sessionId
    ? () =>
        navigator.navigate('RemoteCall', { ticketId, sessionId }, { pop: true })
    : null;
}

interface CallStart {
  /** The customer's users, the requester first. Null for a customer, whose call goes to the service team. */
  callees: PersonChoice[] | null;
  calleeId: string | null;
  /** Why no call can be made. */
  obstacle: 'offline' | 'nobody' | null;
  busy: boolean;
  error: string | undefined;
  selectCallee(userId: string): void;
  placeCall(): void;
}

export function useCallStart(ticket: Ticket, onStarted: () => void): CallStart {
  const { id: ticketId, orgId, customerId, machineId, requester } = ticket;
  const navigator = useNavigator();
  const needsCallee = isStaff(useMember());
  const [language] = useSpokenLanguage();
  const [selectedId, selectCallee] = useState<string>();
  const { run, busy, error } = useOperation(startCall);
  const people = useWholeList(
    useList(
      needsCallee ? profilesByName({ orgId, customerId, active: true }) : null,
    ),
  );
  const callees = sortBy(people.items, [({ id }) => id !== requester?.id]).map(
    ({ id, displayName }) => ({ value: id, label: displayName }),
  );
  const calleeId = selectedId ?? callees[0]?.value ?? null;
  const hasNobody = needsCallee && !calleeId && people.phase === 'ready';
  const onlineObstacle = hasNobody ? 'nobody' : null;

  return {
    callees: needsCallee ? callees : null,
    calleeId,
    obstacle: useIsOnline() ? onlineObstacle : 'offline',
    busy: busy || (!calleeId && people.phase === 'loading'),
    error,
    selectCallee,
    async placeCall() {
      const outcome = await run({ ticketId, machineId, language, calleeId });
      if (outcome.ok) {
        onStarted();
        navigator.navigate('RemoteCall', { ticketId, ...outcome.result });
      }
    },
  };
}
