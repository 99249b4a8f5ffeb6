/** A bit for each document. It is small enough to stay in the processor's cache. */
export class DocSet {
  private readonly bits: Int32Array;

  constructor(docCount: number) {
    this.bits = new Int32Array(Math.ceil(docCount / 32));
  }

  has(docId: number): boolean {
    return ((this.bits[docId >> 5] as number) & (1 << (docId & 31))) !== 0;
  }

  add(docId: number): void {
    (this.bits[docId >> 5] as number) |= 1 << (docId & 31);
  }

  clear(): void {
    this.bits.fill(0);
  }
}

/**
 * A number for each of a few documents, and 0 for all the others. One is made for an index and used again and again,
 * since allocating it would cost more than a search.
 */
export class DocTable {
  private readonly present: DocSet;
  private readonly values: Int32Array;

  constructor(docCount: number) {
    this.present = new DocSet(docCount);
    this.values = new Int32Array(docCount);
  }

  get(docId: number): number {
    return this.present.has(docId) ? (this.values[docId] as number) : 0;
  }

  set(docId: number, value: number): void {
    this.present.add(docId);
    this.values[docId] = value;
  }

  clear(): void {
    this.present.clear();
  }
}
