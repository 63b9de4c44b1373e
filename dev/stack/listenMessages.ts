// The parts of Firestore's `Listen` protocol that the proxy reads.

/** Exceeds the time between a commit and the emulator's delivery of its changes. */
const BACKDATE_MS = 60_000;

export interface DocumentVersion {
  name: string;
  updateTime: string;
}

export type Target = { targetId: number } & (
  | { documents: { documents: [string] } }
  | { query: { parent: string; structuredQuery: object } }
);

export interface ListenRequest {
  addTarget?: Target;
  removeTarget?: number;
}

interface TargetIds {
  targetIds?: number[];
  removedTargetIds?: number[];
}

export interface ListenResponse {
  targetChange?: TargetIds & { targetChangeType?: string; readTime?: string };
  documentChange?: TargetIds & { document: DocumentVersion };
  documentDelete?: TargetIds;
  documentRemove?: TargetIds;
}

export function listTargetIds(response: ListenResponse): number[] {
  const { targetIds = [], removedTargetIds = [] } =
    response.targetChange ??
    response.documentChange ??
    response.documentDelete ??
    response.documentRemove ??
    {};
  return [...targetIds, ...removedTargetIds];
}

/**
 * A `targetChange` without targets declares that every change up to `readTime` has been sent. The emulator
 * sends earlier changes after it, and the SDK then discards the creation of a listened-to document as outdated.
 */
export function backdateSnapshot(response: ListenResponse): ListenResponse {
  const { targetChange } = response;
  if (!targetChange?.readTime || listTargetIds(response).length > 0) {
    return response;
  }
  const readTime = new Date(Date.parse(targetChange.readTime) - BACKDATE_MS);
  return {
    targetChange: { ...targetChange, readTime: readTime.toISOString() },
  };
}
