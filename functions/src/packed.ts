import { gunzipSync, gzipSync } from 'node:zlib';

// Large lists are stored as gzipped JSON: Firestore decodes one bytes value far faster than thousands of maps, and
// has no index entries to write for what is inside it.

export function pack(value: unknown): Buffer {
  return gzipSync(JSON.stringify(value));
}

export function unpack<Value>(bytes: Buffer): Value {
  return JSON.parse(gunzipSync(bytes).toString());
}
