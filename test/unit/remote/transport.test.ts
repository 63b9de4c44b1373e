import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { SECOND } from '@models/common/Time';
import { createWebRtcTransport } from '@services/remote/webRtcTransport';

const connections = vi.hoisted(() => []);

/** A connection that never opens. The real one is covered by the journeys. */
vi.mock('@services/remote/peerConnection', () => ({
  PeerConnection: class {
    id = `offer-${connections.push(this)}`;
    peerId = null;
    close = vi.fn();
    sendOffer = async () => {};
    applyNegotiation = async ({ connectionId }) => {
      this.peerId = connectionId;
    };
  },
}));

const ANSWER = {
  id: 'call_operator',
  sdp: 'v=0',
  offerId: 'offer-1',
  connectionId: 'answer-1',
};

beforeEach(() => {
  vi.useFakeTimers();
  connections.length = 0;
});
afterEach(() => {
  vi.useRealTimers();
});

async function connectAsAgent(callApi = async () => ({})) {
  const onStatus = vi.fn();
  const database = {
    writeOwn: vi.fn(async () => {}),
    listenToList: vi.fn(() => () => {}),
  };
  const transport = createWebRtcTransport({
    api: { call: callApi },
    database,
    clock: Date,
  });
  transport.connect(
    { sessionId: 'call', userId: 'agent', side: 'staff' },
    { onStatus },
  );
  await vi.advanceTimersByTimeAsync(0);
  const [, , observer] = database.listenToList.mock.calls[0];
  async function emitSignal(signal) {
    observer.next({ records: [signal], confirmed: true });
    await vi.advanceTimersByTimeAsync(0);
  }
  return { onStatus, database, emitSignal };
}

test('with no route, it reports that and offers again', async () => {
  const { onStatus, emitSignal } = await connectAsAgent();
  await emitSignal(ANSWER);
  await vi.advanceTimersByTimeAsync(20 * SECOND);
  expect(onStatus.mock.calls).toEqual([['noRoute']]);
  expect(connections).toHaveLength(2);
});

test("the peer's heartbeat starts no new connection", async () => {
  const { emitSignal } = await connectAsAgent();
  await emitSignal(ANSWER);
  await emitSignal(ANSWER);
  expect(connections).toHaveLength(1);
});

test('a second answer to one offer starts a new connection', async () => {
  const { emitSignal } = await connectAsAgent();
  await emitSignal(ANSWER);
  await emitSignal({ ...ANSWER, connectionId: 'answer-2' });
  expect(connections).toHaveLength(2);
});

test('a failed request for ICE servers is retried', async () => {
  await connectAsAgent(
    vi.fn().mockRejectedValueOnce(new Error('Offline')).mockResolvedValue({}),
  );
  expect(connections).toHaveLength(0);
  await vi.advanceTimersByTimeAsync(3 * SECOND);
  expect(connections).toHaveLength(1);
});

test('a device stops writing once its user joins on another', async () => {
  const { onStatus, database, emitSignal } = await connectAsAgent();
  await emitSignal({ id: 'call_agent', joinedAt: Date.now() + 1 });
  await vi.advanceTimersByTimeAsync(60 * SECOND);
  expect(onStatus.mock.calls).toEqual([['replaced']]);
  expect(connections[0].close).toHaveBeenCalled();
  expect(database.writeOwn).toHaveBeenCalledOnce();
});
