import { getRandomBytes } from 'expo-crypto';

/** Not `randomUUID`, which a browser withholds from a page that is served over plain HTTP. */
export function newId(): string {
  return Array.from(getRandomBytes(12), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
