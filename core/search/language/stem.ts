type Rewrite = [pattern: RegExp, replacement: string];

/** The first that fits applies. */
const PLURALS: Rewrite[] = [
  [/[oa]es$/, 'ao'],
  [/(?<=..)([aeou])is$/, '$1l'],
  [/ns$/, 'm'],
  [/(?<=[aeo]r|z)es$/, ''],
  // The singular of these ends in "s", and loses that too: "ananases", "franceses".
  [/(?<=ana|[clu]e)ses$/, ''],
  [/s$/, ''],
];

/** Letters that one name has and the next has not: "protector" and "protetor", "mozzarella" and "mozarela". */
const SILENT_LETTERS = /(?<=[aeiou])[cp](?=t)|([bcdfglmnptz])(?=\1)/g;

/** "gás", "xxl" and "aaa" are as short as they can be. */
const SHORTEST_INFLECTED = 4;

/** A folded word in the singular and in today's spelling. Gender stays, since "pimento" is not "pimenta". */
export function stem(word: string): string {
  if (word.length < SHORTEST_INFLECTED) return word;
  const plural = word.endsWith('s') ? PLURALS.find(([ending]) => ending.test(word)) : undefined;
  return (plural ? word.replace(...plural) : word).replace(SILENT_LETTERS, '');
}

/** The stem of an adjective in its other gender, or the same stem where it has only one. */
export function otherGender(key: string): string {
  if (key.length < SHORTEST_INFLECTED) return key;
  if (key.endsWith('o')) return `${key.slice(0, -1)}a`;
  return key.endsWith('a') ? `${key.slice(0, -1)}o` : key;
}

const DIMINUTIVE = /^(.{2,}?)(z)?(?:inh|it)([oa])$/;
/** The spelling that keeps a consonant's sound before the "i". */
const BEFORE_I: Record<string, string> = { gu: 'g', qu: 'c' };

/** The words that `key` could be a diminutive of: "cenoura" for "cenourinha", "frango", "café", "atum", "limão". */
export function diminutiveBases(key: string): string[] {
  const [, root, z, ending] = DIMINUTIVE.exec(key) ?? [];
  if (!root) return [];
  if (z) return [root.replace(/n$/, 'm'), stem(`${root}s`), root + z, root + z + ending];
  const hard = root.replace(/[gq]u$/, (letters) => BEFORE_I[letters] ?? letters);
  return [hard + ending, root + ending, `${root}e`, root];
}
