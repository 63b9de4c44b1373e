import { isEqual, noop } from 'es-toolkit';
import { idSchema } from '@models/common/Fields';
import { readStored, writeStored } from '@services/offline/storedFormat';
import { cacheFolder, unsentFolder } from '@services/offline/userFolders';
import type { Stop } from '@services/server/backend';
import type { Services } from '@services/types';
import { selectMember } from './selectors';
import { sessionEnded, sessionStarted, type SessionEnd } from './sessionSlice';
import type { Store } from './store';
import { startUserSession, type UserSession } from './userSession';

const LAST_USER_PATH = 'lastUser.json';

/** Starts and ends user sessions as the sign-in changes, one change at a time. */
export class SessionKeeper {
  /** The running session or, while its screens are closing, the last one. */
  latest: UserSession | null = null;
  private running: UserSession | null = null;
  private changes: Promise<unknown> = Promise.resolve();
  private readonly stops: Stop[];

  constructor(
    private readonly store: Store,
    private readonly services: Services,
  ) {
    // On a bad connection Firebase takes long to confirm a stored sign-in, so the app opens without waiting.
    void this.inOrder(async () => {
      const [userId] = await Promise.all([
        readStored(services.texts, LAST_USER_PATH, idSchema),
        services.clock.restore(),
      ]);
      if (userId) {
        await this.begin(userId);
      }
    });
    this.stops = [
      services.identity.subscribe(userId =>
        this.inOrder(() => this.follow(userId)),
      ),
      this.restartOnNewAccess(),
    ];
  }

  signOut({ discardUnsent }: { discardUnsent: boolean }): Promise<void> {
    return this.inOrder(async () => {
      const userId = this.running?.userId;
      await this.services.identity.signOut();
      await this.end('signedOut');
      if (userId && discardUnsent) {
        await this.erase(unsentFolder(userId));
      }
    });
  }

  /** Starts the session again without its cache. The outbox and drafts stay. */
  clearCache(): Promise<void> {
    return this.inOrder(() => this.restart());
  }

  /** Stops all activity and leaves what is stored, as closing the app does. */
  close(): Promise<void> {
    this.stops.forEach(stop => stop());
    return this.inOrder(async () => this.running?.stop());
  }

  private inOrder(change: () => Promise<void>): Promise<void> {
    const done = this.changes.then(change);
    this.changes = done.catch(() => undefined);
    return done;
  }

  private async follow(userId: string | null): Promise<void> {
    if (this.running && this.running.userId !== userId) {
      await this.end(userId ? 'starting' : 'expired');
    }
    if (userId && !this.running) {
      await this.begin(userId);
    } else if (!userId && this.store.getState().session.phase === 'starting') {
      this.store.dispatch(sessionEnded('signedOut'));
    }
  }

  /** After a change of role or customer, or a deactivation, nothing cached before it may stay. */
  private restartOnNewAccess(): Stop {
    let member = selectMember(this.store.getState());
    return this.store.subscribe(() => {
      const [was, session] = [member, this.running];
      member = selectMember(this.store.getState());
      if (session && was && !isEqual(was, member)) {
        void this.inOrder(async () => {
          if (this.running === session) {
            await this.restart();
          }
        });
      }
    });
  }

  private async restart(): Promise<void> {
    const wasSignedIn = this.running !== null;
    await this.end('starting');
    const userId = await this.services.identity.userId();
    // A revoked session loses its user record and its sign-in at the same time.
    if (wasSignedIn && !userId) {
      this.store.dispatch(sessionEnded('expired'));
    }
    await this.follow(userId);
  }

  private async begin(userId: string): Promise<void> {
    this.running = this.latest = await startUserSession(
      this.store,
      this.services,
      userId,
    );
    this.store.dispatch(sessionStarted(userId));
    // On a full disk, the next start waits for Firebase instead.
    await writeStored(this.services.texts, LAST_USER_PATH, userId).catch(noop);
  }

  private async end(how: SessionEnd): Promise<void> {
    const session = this.running;
    this.running = null;
    await session?.stop();
    this.store.dispatch(sessionEnded(how));
    await this.services.texts.remove(LAST_USER_PATH);
    if (session) {
      await this.erase(cacheFolder(session.userId));
    }
  }

  private async erase(folder: string): Promise<void> {
    await Promise.all([
      this.services.texts.remove(folder),
      this.services.files.remove(folder),
    ]);
  }
}
