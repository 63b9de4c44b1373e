import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  request as sendRequest,
  type ServerResponse,
} from 'node:http';
import { buffer, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { noop, omit } from 'es-toolkit';
import getPort from 'get-port';
import { LOOPBACK, loopbackUrl } from './addresses';
import { close, listen } from './listen';
import { backdateSnapshot, type ListenResponse } from './listenMessages';
import { ListenSession } from './listenSession';
import { mapMessages } from './webChannelFrames';

const USUAL_PORT = 8086;
const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';
/** A connected client always has a long-running GET open, and replaces it as soon as it ends. */
const TIMEOUT_AFTER_POLL_MS = 60_000;
const TIMEOUT_AFTER_DISCONNECT_MS = 3_000;

interface ProxyOptions {
  preferUsualPort: boolean;
  checksListeners: boolean;
}

interface TrackedSession {
  listeners: ListenSession;
  openPolls: Set<ServerResponse>;
  expiry?: NodeJS.Timeout;
}

function forwardPoll(
  answer: IncomingMessage,
  response: ServerResponse,
  transform: (message: ListenResponse) => ListenResponse,
): Promise<void> {
  response
    .writeHead(200, omit(answer.headers, ['content-length']))
    .flushHeaders();
  return pipeline(
    answer.setEncoding('utf8'),
    chunks => mapMessages(chunks, transform),
    response,
  );
}

/**
 * Forwards the apps' HTTP requests to the Firestore emulator, and makes its listeners behave as Firestore's do.
 * - It removes the listeners of clients that have gone, which the emulator would rerun at each write for ever.
 * - It makes a client listen again if the emulator has lost a write; see `ListenTarget`.
 * - It keeps the SDK from discarding a change that is sent late; see `backdateSnapshot`.
 */
export async function startFirestoreProxy(
  emulatorPort: number,
  { preferUsualPort, checksListeners }: ProxyOptions,
): Promise<{ port: number; stop: () => void }> {
  const sessions = new Map<string, TrackedSession>();

  function endSession(sessionId: string): void {
    const session = sessions.get(sessionId);
    sessions.delete(sessionId);
    // A connected client polls again at once, and learns that the session has ended.
    session?.openPolls.forEach(poll => poll.end());
    // Fails only when the emulator has stopped.
    session?.listeners.removeTargets(sessionId).catch(noop);
  }

  function trackPoll(
    sessionId: string,
    session: TrackedSession,
    response: ServerResponse,
  ): void {
    clearTimeout(session.expiry);
    session.openPolls.add(response);
    response.once('close', () => {
      session.openPolls.delete(response);
      if (session.openPolls.size === 0) {
        session.expiry = setTimeout(
          () => endSession(sessionId),
          response.writableFinished
            ? TIMEOUT_AFTER_POLL_MS
            : TIMEOUT_AFTER_DISCONNECT_MS,
        ).unref();
      }
    });
  }

  async function forwardRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const { method, headers } = request;
    const url = new URL(`${loopbackUrl(emulatorPort)}${request.url}`);
    const isListen = url.pathname === LISTEN_PATH && method !== 'OPTIONS';
    const sessionId = isListen ? url.searchParams.get('SID') : null;
    const body = await buffer(request);
    const form = new URLSearchParams(isListen ? body.toString() : '');

    let polledSession: TrackedSession | undefined;
    if (sessionId) {
      if (url.searchParams.get('TYPE') === 'terminate') {
        endSession(sessionId);
      }
      const session = sessions.get(sessionId);
      if (!session) {
        // A client that returns late opens a new session after this status.
        response.writeHead(400, {
          'Access-Control-Allow-Origin': headers.origin ?? '*',
          'Access-Control-Allow-Credentials': 'true',
        });
        response.end('Error: Unknown SID');
        return;
      }
      if (method === 'GET') {
        trackPoll(sessionId, session, response);
        polledSession = session;
      } else {
        session.listeners.recordRequest(url, form);
      }
    }

    // No connection pool: a request fails on a connection that the emulator has just closed.
    const upstream = sendRequest(url, { method, headers, agent: false }).end(
      body,
    );
    const [answer] = (await once(upstream, 'response')) as [IncomingMessage];
    // From here on, `answer` reports any error that cuts it short.
    upstream.on('error', noop);
    if (polledSession && answer.statusCode === 200) {
      const { listeners } = polledSession;
      return forwardPoll(answer, response, message => {
        if (checksListeners) {
          listeners.recordResponse(message);
        }
        return backdateSnapshot(message);
      });
    }
    response.writeHead(answer.statusCode ?? 502, answer.headers).flushHeaders();
    if (!isListen || sessionId) {
      return pipeline(answer, response);
    }

    const handshake = await text(answer);
    const [, newSessionId] = handshake.match(/\["c","([^"]+)"/) ?? [];
    if (newSessionId) {
      const listeners = new ListenSession(() => endSession(newSessionId));
      listeners.recordRequest(url, form);
      sessions.set(newSessionId, { listeners, openPolls: new Set() });
    }
    response.end(handshake);
  }

  const server = createServer({ keepAliveTimeout: 0 }, (request, response) =>
    forwardRequest(request, response).catch(() => response.destroy()),
  );
  const port = preferUsualPort
    ? await getPort({ host: LOOPBACK, port: USUAL_PORT })
    : 0;
  return { port: await listen(server, port), stop: () => close(server) };
}
