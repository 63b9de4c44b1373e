import { backoffDelay } from '@services/offline/backoff';
import type { Observer, Stop } from '@services/server/backend';

/** A listener that opens itself again after a failure. */
export class RetryingListener {
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private stopListening: Stop;

  constructor(
    private readonly listen: (observer: Observer) => Stop,
    private readonly observer: Observer,
  ) {
    this.stopListening = this.open();
  }

  retryNow(): void {
    if (this.timer !== undefined) {
      this.stop();
      this.stopListening = this.open();
    }
  }

  stop(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.stopListening();
  }

  private open(): Stop {
    return this.listen({
      next: snapshot => {
        if (snapshot.confirmed) {
          this.failures = 0;
        }
        this.observer.next(snapshot);
      },
      fail: cause => {
        this.timer = setTimeout(
          () => this.retryNow(),
          backoffDelay(this.failures++),
        );
        this.observer.fail(cause);
      },
    });
  }
}
