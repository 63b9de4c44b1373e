import { useEffect } from 'react';
import { useServices } from '@context/ServicesContext';
import { SECOND } from '@models/common/Time';
import {
  type ArSession,
  buildLiveSessionsQuery,
  isParticipant,
  isRingingFor,
} from '@models/remote/ArSession';
import { answerCall, leaveCall } from '@models/remote/RemoteOperations';
import { type Ticket, tickets } from '@models/tickets/Ticket';
import { useNavigator } from '@navigation/hooks';
import { callAudio } from '@services/device/call/callAudio';
import { useList, useRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import {
  useIsOnline,
  useMember,
  useNow,
  usePersonName,
} from '@viewmodels/common/SessionViewModel';
import {
  useIsRemoteSupportEnabled,
  useSpokenLanguage,
} from './SpokenLanguageViewModel';

export function useOwnLiveSessions(): ArSession[] {
  const query = buildLiveSessionsQuery(useMember());
  return useList(useIsRemoteSupportEnabled() ? query : null).items;
}

/** Null while the user is in another call. The alert still reaches them. */
export function useRingingSession(): ArSession | null {
  const { clock } = useServices();
  const { id: userId } = useMember();
  const sessions = useOwnLiveSessions();
  const isBusy = sessions.some(session => isParticipant(session, userId));
  const ringing = sessions.find(session =>
    isRingingFor(session, userId, clock.now()),
  );
  return useIsOnline() && !isBusy ? ringing ?? null : null;
}

interface IncomingCall {
  isRinging: boolean;
  callerName: string;
  ticket: Ticket | null;
  busy: boolean;
  error: string | undefined;
  acceptCall(): void;
  declineCall(): void;
}

export function useIncomingCall(session: ArSession): IncomingCall {
  const { id: sessionId, ticketId } = session;
  const navigator = useNavigator();
  const [language] = useSpokenLanguage();
  const answering = useOperation(answerCall);
  const declining = useOperation(leaveCall);
  const isRinging = isRingingFor(session, useMember().id, useNow(SECOND));
  const busy = answering.busy || declining.busy;

  useEffect(
    () => (isRinging ? callAudio.startRingtone() : undefined),
    [isRinging],
  );

  return {
    isRinging,
    callerName: usePersonName(session.callerId),
    ticket: useRecord(tickets, ticketId).record,
    busy,
    error: answering.error ?? declining.error,
    async acceptCall() {
      const { ok } = await answering.run({ sessionId, language });
      if (ok) {
        navigator.navigate('RemoteCall', { ticketId, sessionId });
      }
    },
    declineCall: () => declining.run({ sessionId }),
  };
}
