/** Where each term occurs in a stream. Counting them out on opening is quicker than reading them. */
export class Postings {
  private readonly firsts: Uint32Array;
  private readonly positions: Uint32Array;

  constructor(stream: Uint32Array, termCount: number) {
    const counts = new Uint32Array(termCount + 1);
    stream.forEach(id => (counts[id + 1] = (counts[id + 1] ?? 0) + 1));
    let total = 0;
    this.firsts = counts.map(count => (total += count));

    const next = this.firsts.slice();
    this.positions = new Uint32Array(stream.length);
    stream.forEach((id, position) => {
      const slot = next[id] ?? 0;
      this.positions[slot] = position;
      next[id] = slot + 1;
    });
  }

  /** In rising order. */
  of(id: number): Uint32Array {
    return this.positions.subarray(this.firsts[id], this.firsts[id + 1]);
  }
}
