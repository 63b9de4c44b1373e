import type { Stored } from '@models/common/Collection';
import type { Endpoint, Envelope, Reply } from '@models/common/Operation';
import type { Query } from '@models/common/Query';
import type { Window } from '@models/common/QueryMatch';

export type Stop = () => void;

export interface Snapshot {
  records: Stored[];
  /** False until the server has answered. `records` then holds only those with pending writes. */
  confirmed: boolean;
}

export interface Observer {
  next(snapshot: Snapshot): void;
  /** Ends the listener. Rules answer `denied` for a missing record too. */
  fail(cause: 'denied' | 'failed'): void;
}

/** Changes a document that the user owns: a whole record, some of its fields, or null to delete it. */
export interface OwnWrite {
  collection: string;
  id: string;
  fields: object | null;
}

export interface Database {
  listenToRecord(collection: string, id: string, observer: Observer): Stop;
  /** An open-ended window gives one page. */
  listenToList(query: Query, window: Window, observer: Observer): Stop;
  count(query: Query): Promise<number>;
  /** Resolves only once the server has it. */
  writeOwn(writes: OwnWrite[]): Promise<void>;
  /** Connects afresh, without waiting out the SDK's back-off. */
  reconnect(): Promise<void>;
}

export interface Identity {
  /** Reports the signed-in user's id, or null, once it is known and at each change. */
  subscribe(listener: (userId: string | null) => void): Stop;
  userId(): Promise<string | null>;
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
}

/** Rejects with a Refusal, whatever went wrong. */
export type Transport = (
  endpoint: Endpoint,
  envelope: Envelope,
) => Promise<Reply>;

export interface Backend {
  database: Database;
  identity: Identity;
  transport: Transport;
}
