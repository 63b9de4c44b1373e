import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';

/** One side's half of a WebRTC negotiation. */
export interface Negotiation {
  /** Identifies the writer's current RTCPeerConnection. Empty before it has one. */
  connectionId: string;
  /** In an answer, the `connectionId` of the offer. Otherwise empty. */
  offerId: string;
  sdp: string;
  /** One ICE candidate per line, because rules cannot check the elements of a list. */
  candidates: string;
}

/** Owned and written by one participant. firestore.rules bounds every field. */
export interface ArSignal extends Negotiation {
  id: string;
  sessionId: string;
  userId: string;
  /** When this device joined. If a user joins on two devices, the later one keeps the call. */
  joinedAt: number;
  /** The latest heartbeat. */
  seenAt: number;
}

export const arSignals = defineCollection<ArSignal>('arSignals', {
  unindexed: ['sdp', 'candidates', 'joinedAt', 'seenAt'],
});

export const signalsOfSession = defineQuery(arSignals, {
  where: ['sessionId'],
  pageSize: 2,
});

export const getSignalId = (sessionId: string, userId: string): string =>
  `${sessionId}_${userId}`;
