import { readFileSync } from 'node:fs';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Product } from '@/core/model';
import { Refusal } from '@/core/refusal';
import { buildIndex } from '@/core/search/indexing/buildIndex';
import { type IndexSnapshot, saveIndex } from '@/core/search/indexing/snapshot';
import { type Columns, columnsOf, productsOf } from '@/functions/src/catalogue/columns';
import { pack, unpack } from '@/functions/src/packed';
import { sha256 } from '@/functions/src/sha256';

/** Under Firestore's 1 MiB a document. */
const CHUNK_BYTES = 900_000;

/** A copy is stored in parts, so that a reader fetches only those that it needs and does not already hold. */
interface Parts extends Columns {
  /** Each SKU that the retailer writes otherwise than the app does. */
  spellings: [sku: string, spelling: string][];
  index: IndexSnapshot;
}

/** Where a part lies. Its `digest` changes only when its content does. */
interface StoredPart {
  digest: string;
  chunkIds: string[];
}

/** Names the copy in use. `version` is the time of the copy. Format 1 has the whole products as its only part. */
export type Pointer = { version: number; products: number } & (
  | { format: 1; digest: string; chunks: number }
  | { format: 2; indexedBy: string; parts: Record<keyof Parts, StoredPart> }
);

export interface Copy extends Columns {
  pointer: Pointer;
}

const pointerRef = (db: Firestore): DocumentReference => db.doc('catalogue/current');
const chunksRef = (db: Firestore): CollectionReference => db.collection('catalogueChunks');
const numberedIds = (prefix: string, length: number): string[] =>
  Array.from({ length }, (_, place) => `${prefix}-${place}`);

/** Tells one release from another, since all the functions are bundled into this one file. */
const codeDigest = (): string => sha256(readFileSync(__filename));

/** Undefined before the first copy. */
export async function readPointer(db: Firestore): Promise<Pointer | undefined> {
  return (await pointerRef(db).get()).data() as Pointer | undefined;
}

async function readChunks<Content>(db: Firestore, chunkIds: string[]): Promise<Content> {
  const chunks = await db.getAll(...chunkIds.map((id) => chunksRef(db).doc(id)));
  if (!chunks.every((chunk) => chunk.exists)) throw new Refusal('catalogue-unavailable');
  return unpack(Buffer.concat(chunks.map((chunk) => chunk.get('bytes'))));
}

async function readColumns(db: Firestore, pointer: Pointer, held?: Copy): Promise<Columns> {
  if (pointer.format === 1) return columnsOf(await readChunks(db, numberedIds(`${pointer.version}`, pointer.chunks)));

  const read = async <Name extends keyof Columns>(name: Name): Promise<Columns[Name]> => {
    const { digest, chunkIds } = pointer.parts[name];
    return held?.pointer.format === 2 && held.pointer.parts[name].digest === digest
      ? held[name]
      : readChunks(db, chunkIds);
  };
  const [descriptions, prices] = await Promise.all([read('descriptions'), read('prices')]);
  return { descriptions, prices };
}

/** The copy in use. A part that has not changed since `held` is not read again: it is the very same object. */
export async function readCopy(db: Firestore, held?: Copy): Promise<Copy> {
  const pointer = await readPointer(db);
  if (!pointer) throw new Refusal('catalogue-unavailable');
  return held?.pointer.version === pointer.version ? held : { pointer, ...(await readColumns(db, pointer, held)) };
}

export async function readSpellings(db: Firestore): Promise<ReadonlyMap<string, string>> {
  const pointer = await readPointer(db);
  return new Map(
    pointer?.format === 2 ? await readChunks<Parts['spellings']>(db, pointer.parts.spellings.chunkIds) : [],
  );
}

/** Undefined if another release made the copy, since an index depends on the code and the lexicon that built it. */
export async function readIndexSnapshot(db: Firestore, pointer: Pointer): Promise<IndexSnapshot | undefined> {
  if (pointer.format === 1 || pointer.indexedBy !== codeDigest()) return undefined;
  return readChunks(db, pointer.parts.index.chunkIds);
}

async function storePart(db: Firestore, version: number, name: keyof Parts, parts: Parts): Promise<StoredPart> {
  const bytes = pack(parts[name]);
  const chunkIds = numberedIds(`${version}-${name}`, Math.ceil(bytes.length / CHUNK_BYTES));
  await Promise.all(
    chunkIds.map((id, place) =>
      chunksRef(db)
        .doc(id)
        .create({ format: 2, version, bytes: bytes.subarray(place * CHUNK_BYTES, (place + 1) * CHUNK_BYTES) }),
    ),
  );
  return { digest: sha256(bytes), chunkIds };
}

/** The pointer moves only once every chunk is written, so a reader sees the old copy or the new one, whole. */
export async function storeCopy(
  db: Firestore,
  products: readonly Product[],
  spellings: Parts['spellings'],
): Promise<void> {
  const version = Date.now();
  const columns = columnsOf(products);
  const parts = { ...columns, spellings, index: saveIndex(buildIndex(productsOf(columns))) };
  const pointer: Pointer = {
    format: 2,
    version,
    products: products.length,
    indexedBy: codeDigest(),
    parts: {
      descriptions: await storePart(db, version, 'descriptions', parts),
      prices: await storePart(db, version, 'prices', parts),
      spellings: await storePart(db, version, 'spellings', parts),
      index: await storePart(db, version, 'index', parts),
    },
  };

  const oldestKept = await db.runTransaction(async (transaction) => {
    const inUse: number = (await transaction.get(pointerRef(db))).get('version') ?? 0;
    if (inUse > version) return 0; // A later copy overtook this one.
    transaction.set(pointerRef(db), pointer);
    return inUse;
  });

  // The copy just replaced stays until the next one, for an instance that is still reading it.
  const unused = await chunksRef(db).where('version', '<', oldestKept).select().get();
  await Promise.all(unused.docs.map(({ ref }) => ref.delete()));
}
