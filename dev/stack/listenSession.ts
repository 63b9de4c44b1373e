import {
  type ListenRequest,
  type ListenResponse,
  listTargetIds,
} from './listenMessages';
import { ListenTarget } from './listenTarget';

/** The listeners that one client holds on a WebChannel `Listen` stream, read from its POST requests. */
export class ListenSession {
  private readonly targets = new Map<number, ListenTarget>();
  private messageCount = 0;
  private lastRequestUrl?: URL;

  constructor(private readonly onMissedWrite: () => void) {}

  recordRequest(url: URL, body: URLSearchParams): void {
    const count = Number(body.get('count'));
    for (let index = 0; index < count; index++) {
      const { addTarget, removeTarget }: ListenRequest = JSON.parse(
        body.get(`req${index}___data__`) ?? '{}',
      );
      if (addTarget) {
        this.targets.set(
          addTarget.targetId,
          new ListenTarget(addTarget, url.origin, this.onMissedWrite),
        );
      } else if (removeTarget) {
        this.targets.get(removeTarget)?.remove();
        this.targets.delete(removeTarget);
      }
    }
    const endOffset = Number(body.get('ofs')) + count;
    this.messageCount = Math.max(this.messageCount, endOffset);
    this.lastRequestUrl = url;
  }

  recordResponse(response: ListenResponse): void {
    for (const targetId of listTargetIds(response)) {
      this.targets.get(targetId)?.recordResponse(response);
    }
  }

  /** Sends the request with which the client would have removed its listeners. */
  async removeTargets(sessionId: string): Promise<void> {
    this.targets.forEach(target => target.remove());
    if (!this.lastRequestUrl || this.targets.size === 0) {
      return;
    }
    const url = new URL(this.lastRequestUrl);
    const query = url.searchParams;
    query.set('SID', sessionId);
    query.set('RID', String(Number(query.get('RID')) + 1));
    query.set('AID', query.get('AID') ?? '0');
    const body = new URLSearchParams({
      count: String(this.targets.size),
      ofs: String(this.messageCount),
    });
    [...this.targets.keys()].forEach((removeTarget, index) =>
      body.set(
        `req${index}___data__`,
        JSON.stringify({ database: query.get('database'), removeTarget }),
      ),
    );
    await fetch(url, { method: 'POST', body });
  }
}
