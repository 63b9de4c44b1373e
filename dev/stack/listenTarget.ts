import { setTimeout as sleep } from 'node:timers/promises';
import { isEqual } from 'es-toolkit';
import type { DocumentVersion, ListenResponse, Target } from './listenMessages';

/** Lets a commit that overlapped the first result finish. */
const CHECK_DELAY_MS = 500;
/** How long a change that the check has read may take to reach the listener. */
const DELIVERY_TIMEOUT_MS = 2_000;

/**
 * One listener. The emulator loses a write that commits while it computes a listener's first result,
 * so that result is compared with a later read. Any later response replaces it whole, and ends the check.
 */
export class ListenTarget {
  private readonly firstResult = new Map<string, string>();
  private state: 'loading' | 'unchanged' | 'changed' | 'removed' = 'loading';

  constructor(
    private readonly target: Target,
    private readonly emulatorUrl: string,
    private readonly onMissedWrite: () => void,
  ) {}

  recordResponse({ targetChange, documentChange }: ListenResponse): void {
    if (targetChange?.targetChangeType === 'REMOVE') {
      this.remove();
    } else if (this.state !== 'loading') {
      this.state = 'changed';
    } else if (documentChange) {
      const { name, updateTime } = documentChange.document;
      this.firstResult.set(name, updateTime);
    } else if (targetChange?.targetChangeType === 'CURRENT') {
      this.state = 'unchanged';
      // The read fails only when the emulator has stopped.
      this.checkFirstResult().catch(() => undefined);
    }
  }

  remove(): void {
    this.state = 'removed';
  }

  private async checkFirstResult(): Promise<void> {
    await sleep(CHECK_DELAY_MS, null, { ref: false });
    if (
      this.state !== 'unchanged' ||
      isEqual(await this.readResult(), this.firstResult)
    ) {
      return;
    }
    await sleep(DELIVERY_TIMEOUT_MS, null, { ref: false });
    if (this.state === 'unchanged') {
      this.onMissedWrite();
    }
  }

  /** The `updateTime` of each matching document, by name. */
  private async readResult(): Promise<Map<string, string>> {
    const [path, body] = this.buildRead();
    const response = await fetch(`${this.emulatorUrl}/v1/${path}`, {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify(body),
    });
    const rows = (await response.json()) as Partial<
      Record<'document' | 'found', DocumentVersion>
    >[];
    return new Map(
      rows
        .flatMap(({ document, found }) => document ?? found ?? [])
        .map(({ name, updateTime }) => [name, updateTime]),
    );
  }

  private buildRead(): [path: string, body: object] {
    if ('query' in this.target) {
      const { parent, structuredQuery } = this.target.query;
      return [`${parent}:runQuery`, { structuredQuery }];
    }
    const { documents } = this.target.documents;
    const [databaseName] = documents[0].split('/documents/');
    return [`${databaseName}/documents:batchGet`, { documents }];
  }
}
