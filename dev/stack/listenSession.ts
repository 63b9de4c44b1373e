interface ListenRequest {
  addTarget?: { targetId: number };
  removeTarget?: number;
}

/** The listeners that one client holds on a WebChannel `Listen` stream, read from its POST requests. */
export class ListenSession {
  private readonly targetIds = new Set<number>();
  private messageCount = 0;
  private lastRequestUrl?: URL;

  recordRequest(url: URL, body: URLSearchParams): void {
    const count = Number(body.get('count'));
    for (let index = 0; index < count; index++) {
      const { addTarget, removeTarget }: ListenRequest = JSON.parse(
        body.get(`req${index}___data__`) ?? '{}',
      );
      if (addTarget) {
        this.targetIds.add(addTarget.targetId);
      } else if (removeTarget) {
        this.targetIds.delete(removeTarget);
      }
    }
    const endOffset = Number(body.get('ofs')) + count;
    this.messageCount = Math.max(this.messageCount, endOffset);
    this.lastRequestUrl = url;
  }

  /** Sends the request with which the client would have removed its listeners. */
  async removeTargets(sessionId: string): Promise<void> {
    if (!this.lastRequestUrl || this.targetIds.size === 0) {
      return;
    }
    const url = new URL(this.lastRequestUrl);
    const query = url.searchParams;
    query.set('SID', sessionId);
    query.set('RID', String(Number(query.get('RID')) + 1));
    query.set('AID', query.get('AID') ?? '0');
    const body = new URLSearchParams({
      count: String(this.targetIds.size),
      ofs: String(this.messageCount),
    });
    [...this.targetIds].forEach((removeTarget, index) =>
      body.set(
        `req${index}___data__`,
        JSON.stringify({ database: query.get('database'), removeTarget }),
      ),
    );
    await fetch(url, { method: 'POST', body });
  }
}
