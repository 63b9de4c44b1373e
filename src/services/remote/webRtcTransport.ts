import { SECOND } from '@models/common/Time';
import type { Negotiation } from '@models/remote/ArSignal';
import type { PeerMessage } from '@models/remote/PeerMessage';
import { getIceConfiguration } from '@models/remote/RemoteOperations';
import type { Services } from '@services/types';
import {
  type ArLink,
  type ArLinkListener,
  type ArTransport,
  type CallParty,
  type CallStreams,
  NO_STREAMS,
} from './arTransport';
import { PeerConnection } from './peerConnection';
import { openSignalling, type Signalling } from './signalling';

type Dependencies = Pick<Services, 'api' | 'database' | 'clock'>;
type Timer = ReturnType<typeof setTimeout>;

/** From the answer until the data channel opens. */
const CONNECT_TIMEOUT_MS = 15 * SECOND;
/** ICE often recovers from a short drop within this time. */
const RETRY_DELAY_MS = 3 * SECOND;
const NO_ROUTE_TIMEOUT_MS = 20 * SECOND;

/**
 * Recovers from every failure in one way: staff offer a new connection, and the customer's device
 * answers whichever offer is the latest. That also covers a restart of either app.
 */
class WebRtcLink implements ArLink {
  private readonly signalling: Signalling;
  private connection: PeerConnection | null = null;
  private streams = NO_STREAMS;
  /** On the customer's device, the latest offer. */
  private offer: Negotiation | null = null;
  private attemptNumber = 0;
  private restartTimer?: Timer;
  private noRouteTimer?: Timer;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly party: CallParty,
    private readonly listener: ArLinkListener,
  ) {
    const isOfferer = party.side === 'staff';
    this.signalling = openSignalling(dependencies, party, {
      onPeerNegotiation: peer =>
        isOfferer ? this.receiveAnswer(peer) : this.receiveOffer(peer),
      onReplaced: () => {
        this.close();
        listener.onStatus('replaced');
      },
    });
    this.startNoRouteTimer();
    if (isOfferer) {
      this.restartConnection();
    }
  }

  setLocalStreams(streams: CallStreams): void {
    this.streams = streams;
    this.restartOnFailure(this.connection?.setLocalStreams(streams));
  }

  sendMessage(message: PeerMessage): void {
    this.connection?.sendMessage(message);
  }

  close(): void {
    clearTimeout(this.noRouteTimer);
    this.closeConnection();
    this.signalling.close();
  }

  private receiveOffer(offer: Negotiation): void {
    const isNew = offer.connectionId !== this.offer?.connectionId;
    this.offer = offer;
    if (isNew) {
      this.restartConnection();
    } else {
      this.restartOnFailure(this.connection?.applyNegotiation(offer));
    }
  }

  private receiveAnswer(answer: Negotiation): void {
    const { connection } = this;
    if (connection?.id !== answer.offerId) {
      return;
    }
    if (connection.peerId === null) {
      this.scheduleRestart(CONNECT_TIMEOUT_MS);
    } else if (connection.peerId !== answer.connectionId) {
      // The customer's app has restarted, and has answered the old offer again.
      this.restartConnection();
      return;
    }
    this.restartOnFailure(connection.applyNegotiation(answer));
  }

  private restartConnection(): void {
    if (this.connection?.isOpen) {
      this.reportDrop();
    }
    this.closeConnection();
    this.restartOnFailure(this.openConnection());
  }

  private async openConnection(): Promise<void> {
    const { attemptNumber } = this;
    const configuration = await this.dependencies.api.call(
      getIceConfiguration,
      {
        sessionId: this.party.sessionId,
      },
    );
    if (attemptNumber !== this.attemptNumber) {
      return;
    }
    this.connection = new PeerConnection(configuration, this.streams, {
      onRemoteStream: this.listener.onRemoteStream,
      onMessage: this.listener.onMessage,
      onNegotiation: this.signalling.publishNegotiation,
      onOpenChange: isOpen => this.handleOpenChange(isOpen),
    });
    await (this.offer
      ? this.connection.applyNegotiation(this.offer)
      : this.connection.sendOffer());
  }

  private closeConnection(): void {
    this.attemptNumber += 1;
    clearTimeout(this.restartTimer);
    this.connection?.close();
    this.connection = null;
  }

  private handleOpenChange(isOpen: boolean): void {
    if (isOpen) {
      clearTimeout(this.restartTimer);
      clearTimeout(this.noRouteTimer);
      this.listener.onStatus('connected');
    } else {
      this.reportDrop();
      if (this.party.side === 'staff') {
        this.scheduleRestart(RETRY_DELAY_MS);
      }
    }
  }

  private reportDrop(): void {
    this.listener.onStatus('reconnecting');
    this.startNoRouteTimer();
  }

  /** A failure of an attempt that has since been replaced is ignored. */
  private restartOnFailure(step: Promise<void> | undefined): void {
    const { attemptNumber } = this;
    step?.catch(() => {
      if (attemptNumber === this.attemptNumber) {
        this.scheduleRestart(RETRY_DELAY_MS);
      }
    });
  }

  private scheduleRestart(delayMs: number): void {
    clearTimeout(this.restartTimer);
    this.restartTimer = setTimeout(() => this.restartConnection(), delayMs);
  }

  private startNoRouteTimer(): void {
    clearTimeout(this.noRouteTimer);
    this.noRouteTimer = setTimeout(
      () => this.listener.onStatus('noRoute'),
      NO_ROUTE_TIMEOUT_MS,
    );
  }
}

export const createWebRtcTransport = (
  dependencies: Dependencies,
): ArTransport => ({
  connect: (party, listener) => new WebRtcLink(dependencies, party, listener),
});
