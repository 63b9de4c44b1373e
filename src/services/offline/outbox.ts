import type { InputOf, Operation } from '@models/common/Operation';
import type { OutboxEntry, QueuedFile } from '@models/common/OutboxEntry';
import { isWorthRetrying, reasonOf, Refusal } from '@models/common/Refusal';
import type { UnreadableFile } from '@models/common/UnreadableFile';
import { backoffDelay } from './backoff';
import type { OutboxStorage } from './outboxStorage';

export interface OutboxParts {
  storage: OutboxStorage;
  now(): number;
  /** Uploads the entry's files and sends its command. */
  deliver(entry: OutboxEntry): Promise<unknown>;
  onChange(entries: OutboxEntry[]): void;
  onSent(entry: OutboxEntry, result: unknown): void;
}

interface Submission<O extends Operation> {
  /** The id of a refused entry replaces that entry, in its place. */
  id: string;
  lane: string;
  payload: InputOf<O>;
  files?: QueuedFile[];
}

/** A lane's attempt under way, or its wait for the next. */
interface Turn {
  timer?: ReturnType<typeof setTimeout>;
}

const LANES_AT_ONCE = 6;

/** Sends each entry until the server answers. The server's receipts make repeats harmless. */
export class Outbox {
  private entries: OutboxEntry[] = [];
  private readonly turns = new Map<string, Turn>();
  private readonly failures = new Map<string, number>();
  private saved: Promise<unknown>;
  private stopped = false;

  /** Resolves once what is on disk has been loaded, with the entries that could not be read. */
  readonly ready: Promise<UnreadableFile[]>;

  constructor(private readonly parts: OutboxParts) {
    this.ready = parts.storage
      .readAll()
      .then(({ readableFiles, unreadableFiles }) => {
        this.publish(readableFiles.map(({ data }) => data));
        return unreadableFiles;
      });
    this.saved = this.ready;
  }

  /** Resolves once the command is on disk, and not before. */
  add<O extends Operation>(
    { type }: O,
    { id, lane, payload, files = [] }: Submission<O>,
  ): Promise<void> {
    return this.inOrder(() => {
      const writtenAt = this.parts.now();
      const order =
        this.find(id)?.order ??
        Math.max(writtenAt, (this.entries.at(-1)?.order ?? 0) + 1);
      return this.save({
        id,
        type,
        payload,
        lane,
        order,
        writtenAt,
        files,
        refusal: null,
      });
    });
  }

  sendAgain(id: string): Promise<void> {
    return this.inOrder(async () => {
      const entry = this.find(id);
      if (entry) {
        await this.save({ ...entry, refusal: null });
      }
    });
  }

  discard(ids: readonly string[]): Promise<void> {
    return this.inOrder(async () => {
      const doomed = this.entries.filter(({ id }) => ids.includes(id));
      await Promise.all(doomed.map(entry => this.parts.storage.remove(entry)));
      this.publish(this.entries.filter(({ id }) => !ids.includes(id)));
    });
  }

  /** Ends every wait. On a new network, requests made on the old one may hang, so those start over too. */
  wake({ networkChanged = false } = {}): void {
    for (const [lane, { timer }] of this.turns) {
      if (timer !== undefined || networkChanged) {
        clearTimeout(timer);
        this.turns.delete(lane);
      }
    }
    this.failures.clear();
    this.sendWhatIsNext();
  }

  stop(): void {
    this.stopped = true;
    this.wake({ networkChanged: true });
  }

  private find(id: string): OutboxEntry | undefined {
    return this.entries.find(entry => entry.id === id);
  }

  private without({ id }: OutboxEntry): OutboxEntry[] {
    return this.entries.filter(entry => entry.id !== id);
  }

  private inOrder(change: () => Promise<void>): Promise<void> {
    const done = this.saved.then(change).catch(() => {
      throw new Refusal('storageFailed');
    });
    this.saved = done.catch(() => undefined);
    return done;
  }

  private async save(entry: OutboxEntry): Promise<void> {
    await this.parts.storage.save(entry);
    this.publish([...this.without(entry), entry]);
  }

  private publish(entries: OutboxEntry[]): void {
    this.entries = entries.sort((a, b) => a.order - b.order);
    if (!this.stopped) {
      this.parts.onChange(this.entries);
    }
    this.sendWhatIsNext();
  }

  private sendWhatIsNext(): void {
    const passed = new Set<string>();
    let sending = [...this.turns.values()].filter(
      ({ timer }) => timer === undefined,
    ).length;
    for (const entry of this.stopped ? [] : this.entries) {
      if (
        sending < LANES_AT_ONCE &&
        !passed.has(entry.lane) &&
        !entry.refusal &&
        !this.turns.has(entry.lane)
      ) {
        sending += 1;
        void this.attempt(entry);
      }
      passed.add(entry.lane);
    }
  }

  private async attempt(entry: OutboxEntry): Promise<void> {
    const { lane } = entry;
    const turn: Turn = {};
    this.turns.set(lane, turn);
    const { result, refusal } = await this.parts.deliver(entry).then(
      answer => ({ result: answer, refusal: null }),
      error => ({ result: null, refusal: reasonOf(error) }),
    );
    if (this.turns.get(lane) !== turn) {
      return;
    }
    const endTurn = (): void => {
      if (this.turns.get(lane) === turn) {
        this.turns.delete(lane);
      }
      this.sendWhatIsNext();
    };
    if (refusal && isWorthRetrying(refusal)) {
      const failures = this.failures.get(lane) ?? 0;
      this.failures.set(lane, failures + 1);
      turn.timer = setTimeout(endTurn, backoffDelay(failures));
      return this.sendWhatIsNext();
    }
    this.failures.delete(lane);
    await this.inOrder(() => this.settle({ ...entry, refusal }, result));
    endTurn();
  }

  /** If the disk fails here, the entry is sent again after a restart and gets the same answer. */
  private async settle(entry: OutboxEntry, result: unknown): Promise<void> {
    if (this.stopped || !this.find(entry.id)) {
      return;
    }
    if (entry.refusal) {
      await this.parts.storage.save(entry).catch(() => undefined);
      this.publish([...this.without(entry), entry]);
    } else {
      this.parts.onSent(entry, result);
      this.publish(this.without(entry));
      await this.parts.storage.remove(entry).catch(() => undefined);
    }
  }
}
