import type { PeerMessage } from '@models/remote/PeerMessage';
import type { Side } from '@models/tickets/TicketMoves';
import type { MediaStream } from '@services/device/call/webrtc';

export const MEDIA_KINDS = ['audio', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** Each stream has one track. Only the customer side sends video. */
export type CallStreams = Record<MediaKind, MediaStream | null>;

export const NO_STREAMS: CallStreams = { audio: null, video: null };

/** `noRoute` goes on trying. `replaced` is final: the user has joined on another device. */
export type LinkStatus =
  | 'connecting'
  | 'connected'
  | 'reconnecting'
  | 'noRoute'
  | 'replaced';

export interface CallParty {
  sessionId: string;
  userId: string;
  side: Side;
}

export interface ArLinkListener {
  onStatus(status: LinkStatus): void;
  onRemoteStream(kind: MediaKind, stream: MediaStream | null): void;
  onMessage(message: PeerMessage): void;
}

/** One participant's end of a call. It reconnects until it is closed. */
export interface ArLink {
  setLocalStreams(streams: CallStreams): void;
  /** Messages arrive in order. One that is sent while not connected is lost. */
  sendMessage(message: PeerMessage): void;
  close(): void;
}

/** Carries a call's media and drawings between its two participants. */
export interface ArTransport {
  connect(party: CallParty, listener: ArLinkListener): ArLink;
}
