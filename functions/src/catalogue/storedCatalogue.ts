import type { Product } from '@/core/model';
import { Refusal } from '@/core/refusal';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { pack, unpack } from '@/functions/src/packed';
import { sha256 } from '@/functions/src/sha256';

/** Under Firestore's 1 MiB a document. */
const CHUNK_BYTES = 900_000;

/** Names the copy in use. `version` is the time of the copy, and `digest` changes only when the products do. */
export interface Pointer {
  format: 1;
  version: number;
  digest: string;
  chunks: number;
  products: number;
}

const pointerRef = (db: Firestore): DocumentReference => db.doc('catalogue/current');
const chunksRef = (db: Firestore): CollectionReference => db.collection('catalogueChunks');
const chunkRefs = (db: Firestore, { version, chunks }: Pointer): DocumentReference[] =>
  Array.from({ length: chunks }, (_, place) => chunksRef(db).doc(`${version}-${place}`));

export async function readPointer(db: Firestore): Promise<Pointer> {
  const pointer = await pointerRef(db).get();
  if (!pointer.exists) throw new Refusal('catalogue-unavailable');
  return pointer.data() as Pointer;
}

export async function readProducts(db: Firestore, pointer: Pointer): Promise<Product[]> {
  const chunks = await db.getAll(...chunkRefs(db, pointer));
  if (!chunks.every((chunk) => chunk.exists)) throw new Refusal('catalogue-unavailable');
  return unpack(Buffer.concat(chunks.map((chunk) => chunk.get('bytes'))));
}

/** The pointer moves only once every chunk is written, so a reader sees the old copy or the new one, whole. */
export async function storeProducts(db: Firestore, products: readonly Product[]): Promise<void> {
  const bytes = pack(products);
  const version = Date.now();
  const pointer: Pointer = {
    format: 1,
    version,
    digest: sha256(bytes),
    chunks: Math.ceil(bytes.length / CHUNK_BYTES),
    products: products.length,
  };
  await Promise.all(
    chunkRefs(db, pointer).map((chunk, place) =>
      chunk.create({ format: 1, version, bytes: bytes.subarray(place * CHUNK_BYTES, (place + 1) * CHUNK_BYTES) }),
    ),
  );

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
