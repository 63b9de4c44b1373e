import { CALL_LIMITS } from '@models/remote/ArSession';
import {
  type ArSignal,
  arSignals,
  getSignalId,
  type Negotiation,
  signalsOfSession,
} from '@models/remote/ArSignal';
import type { Services } from '@services/types';
import type { CallParty } from './arTransport';
import { listenUncached } from './listenUncached';

export interface SignallingListener {
  /** Also called for each heartbeat, with unchanged content. */
  onPeerNegotiation(negotiation: Negotiation): void;
  onReplaced(): void;
}

export interface Signalling {
  publishNegotiation(negotiation: Negotiation): void;
  close(): void;
}

/** Collects the candidates that are gathered together into one write. */
const WRITE_DELAY_MS = 50;

/** Writes this participant's signal document, with its heartbeat, and follows the other's. */
export function openSignalling(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  { sessionId, userId }: CallParty,
  listener: SignallingListener,
): Signalling {
  const id = getSignalId(sessionId, userId);
  const joinedAt = Math.round(clock.now());
  let negotiation: Negotiation = {
    connectionId: '',
    offerId: '',
    sdp: '',
    candidates: '',
  };
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleWrite(delayMs: number): void {
    clearTimeout(writeTimer);
    writeTimer = setTimeout(writeSignal, delayMs);
  }

  function writeSignal(): void {
    const seenAt = Math.round(clock.now());
    const fields: ArSignal = {
      ...negotiation,
      id,
      sessionId,
      userId,
      joinedAt,
      seenAt,
    };
    // A rejected write is repeated by the next heartbeat.
    database
      .writeOwn([{ collection: arSignals.name, id, fields }])
      .catch(() => undefined);
    scheduleWrite(CALL_LIMITS.heartbeatIntervalMs);
  }

  function receiveSignals(signals: ArSignal[]): void {
    const ownSignal = signals.find(signal => signal.id === id);
    const peerSignal = signals.find(signal => signal.id !== id);
    if (ownSignal && ownSignal.joinedAt > joinedAt) {
      listener.onReplaced();
    } else if (peerSignal?.sdp) {
      listener.onPeerNegotiation(peerSignal);
    }
  }

  writeSignal();
  const query = signalsOfSession({ sessionId });
  const stopListening = listenUncached(database, query, receiveSignals);
  return {
    publishNegotiation(latest) {
      negotiation = latest;
      scheduleWrite(WRITE_DELAY_MS);
    },
    close() {
      clearTimeout(writeTimer);
      stopListening();
    },
  };
}
