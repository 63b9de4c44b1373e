import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@context/ServicesContext';
import {
  type ArSession,
  arSessions,
  getRingDeadline,
  isParticipant,
} from '@models/remote/ArSession';
import { leaveCall } from '@models/remote/RemoteOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LeaveGuard,
  useLeaveGuard,
} from '@viewmodels/common/FormViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember, usePersonName } from '@viewmodels/common/SessionViewModel';

interface RemoteCall extends LiveRecord<ArSession> {
  isOwnCall: boolean;
  goBack(): void;
  openTicket(): void;
}

export function useRemoteCall(): RemoteCall {
  const { ticketId, sessionId } = useParams<'RemoteCall'>();
  const navigator = useNavigator();
  const { id: userId } = useMember();
  const session = useRecord(arSessions, sessionId);
  return {
    ...session,
    isOwnCall: session.record !== null && isParticipant(session.record, userId),
    goBack: navigator.goBack,
    openTicket: () => navigator.popTo('Ticket', { ticketId }),
  };
}

export interface CallExit {
  /** Asks before the back button leaves a live call. */
  guard: LeaveGuard;
  busy: boolean;
  error: string | undefined;
  hangUp(): void;
}

interface OutgoingCall extends CallExit {
  /** Empty while several people are being rung. */
  calleeName: string;
}

export function useOutgoingCall(session: ArSession): OutgoingCall {
  const { clock } = useServices();
  const { run, busy, error } = useOperation(leaveCall);
  const calleeIds = session.userIds.filter(id => id !== session.callerId);
  const hangUp = (): unknown => run({ sessionId: session.id });

  const deadline = getRingDeadline(session);
  const onTimeout = useEffectEvent(hangUp);
  useEffect(() => {
    const timer = setTimeout(() => onTimeout(), deadline - clock.now());
    return () => clearTimeout(timer);
  }, [clock, deadline]);

  return {
    calleeName: usePersonName(calleeIds.length === 1 ? calleeIds[0] : null),
    guard: useLeaveGuard(!error),
    busy,
    error,
    hangUp,
  };
}
