/**
 * A number for each of a few documents, and 0 for all the others. One is made with the index and used again and again,
 * since allocating it would cost more than a search.
 */
export class DocTable {
  /** A bit for each document. Most look-ups end here, in a table small enough to stay in the processor's cache. */
  private readonly present: Int32Array;
  private readonly values: Int32Array;

  constructor(docCount: number) {
    this.present = new Int32Array(Math.ceil(docCount / 32));
    this.values = new Int32Array(docCount);
  }

  get(docId: number): number {
    return (this.present[docId >> 5] as number) & (1 << (docId & 31)) ? (this.values[docId] as number) : 0;
  }

  set(docId: number, value: number): void {
    (this.present[docId >> 5] as number) |= 1 << (docId & 31);
    this.values[docId] = value;
  }

  clear(): void {
    this.present.fill(0);
  }
}
