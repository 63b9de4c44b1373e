import type { ArTransport } from '@services/remote/arTransport';

/** Connects a call to itself, with no network: this device's camera comes back as the peer's. */
export const loopbackArTransport: ArTransport = {
  connect(_, listener) {
    const timer = setTimeout(() => listener.onStatus('connected'));
    return {
      setLocalStreams: ({ video }) => listener.onRemoteStream('video', video),
      sendMessage: listener.onMessage,
      close: () => clearTimeout(timer),
    };
  },
};
