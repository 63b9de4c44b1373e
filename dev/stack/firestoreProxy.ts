import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  request as sendRequest,
  type ServerResponse,
} from 'node:http';
import { buffer, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { noop } from 'es-toolkit';
import getPort from 'get-port';
import { LOOPBACK, loopbackUrl } from './addresses';
import { close, listen } from './listen';
import { ListenSession } from './listenSession';

const USUAL_PORT = 8086;
const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';
/** A connected client always has a long-running GET open, and replaces it as soon as it ends. */
const TIMEOUT_AFTER_POLL_MS = 60_000;
const TIMEOUT_AFTER_DISCONNECT_MS = 3_000;

interface TrackedSession {
  listeners: ListenSession;
  openPollCount: number;
  expiry?: NodeJS.Timeout;
}

/**
 * Forwards the apps' HTTP requests to the Firestore emulator, and removes the listeners of clients that have gone.
 * The emulator keeps those for ever and reruns their queries at each write, so every reload would slow it down.
 */
export async function startFirestoreProxy(
  emulatorPort: number,
  preferUsualPort: boolean,
): Promise<{ port: number; stop: () => void }> {
  const sessions = new Map<string, TrackedSession>();

  function endSession(sessionId: string): void {
    const session = sessions.get(sessionId);
    sessions.delete(sessionId);
    // Fails only when the emulator has stopped.
    session?.listeners.removeTargets(sessionId).catch(noop);
  }

  function trackPoll(
    sessionId: string,
    session: TrackedSession,
    response: ServerResponse,
  ): void {
    clearTimeout(session.expiry);
    session.openPollCount += 1;
    response.once('close', () => {
      session.openPollCount -= 1;
      if (session.openPollCount === 0) {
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
    response.writeHead(answer.statusCode ?? 502, answer.headers).flushHeaders();
    if (!isListen || sessionId) {
      return pipeline(answer, response);
    }

    const handshake = await text(answer);
    const [, newSessionId] = handshake.match(/\["c","([^"]+)"/) ?? [];
    if (newSessionId) {
      const listeners = new ListenSession();
      listeners.recordRequest(url, form);
      sessions.set(newSessionId, { listeners, openPollCount: 0 });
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
