import { readServerTime } from '@models/accounts/AccountOperations';
import { users } from '@models/accounts/User';
import { reasonOf } from '@models/common/Refusal';
import type { LiveData } from '@services/live/liveData';
import { RetryingListener } from '@services/live/retryingListener';
import type { Outbox } from '@services/offline/outbox';
import type { Services } from '@services/types';
import { connectionChanged } from './connectionSlice';
import { selectIsOnline, selectMember } from './selectors';
import type { Store } from './store';

export interface ConnectionKeeper {
  /** Tries everything that is waiting, at once. */
  reconnect(): void;
  stop(): void;
}

/** Notices when the server comes and goes, and resumes listeners and the outbox without delay. */
export function keepConnected(
  { dispatch, getState }: Store,
  { api, database, identity, connectivity, onForeground }: Services,
  { userId, live, outbox }: { userId: string; live: LiveData; outbox: Outbox },
): ConnectionKeeper {
  let isStopped = false;

  function resume(): void {
    outbox.wake();
    live.retryNow();
    if (selectMember(getState())) {
      // Any later reply corrects the clock too.
      checkSession();
    }
  }

  let serverAnswers: boolean | undefined;
  function heard(answers: boolean): void {
    const isBack = answers && !serverAnswers;
    serverAnswers = answers;
    dispatch(connectionChanged({ serverAnswers }));
    if (isBack) {
      resume();
    }
  }

  /** Corrects the clock, or signs out if the server says that the session is revoked. */
  function checkSession(): void {
    void api.call(readServerTime, null).catch(async error => {
      // After `stop`, the sign-in may be a newer one than the reply is about.
      if (!isStopped && reasonOf(error).code === 'sessionRevoked') {
        await identity.signOut();
      }
    });
  }

  // The SDK shows its connection only through a listener's snapshots.
  const probe = new RetryingListener(
    observer => database.listenToRecord(users.name, userId, observer),
    {
      next: ({ confirmed }) => heard(confirmed),
      fail(cause) {
        heard(false);
        if (cause === 'denied') {
          checkSession();
        }
      },
    },
  );

  function reconnect(): void {
    void database.reconnect();
    probe.retryNow();
    resume();
  }

  const stops = [
    () => probe.stop(),
    onForeground(() => (selectIsOnline(getState()) ? resume() : reconnect())),
    connectivity.subscribe(hasNetwork => {
      const isBack = hasNetwork && !getState().connection.hasNetwork;
      dispatch(connectionChanged({ hasNetwork }));
      if (isBack) {
        outbox.wake({ networkChanged: true });
        reconnect();
      }
    }),
    api.onCommandApplied(() => {
      // It may have made a record that a listener was denied, and it proves that the server is there.
      live.retryNow();
      if (serverAnswers === false) {
        serverAnswers = undefined;
        void database.reconnect();
      }
    }),
  ];
  return {
    reconnect,
    stop() {
      isStopped = true;
      stops.forEach(stop => stop());
    },
  };
}
