import { keysOf, setOf } from '@/core/search/language/tokens';
import { FAMILIES, FRESH_FAMILIES, OTHER_FLAVOURS, STAPLES } from '@/core/search/lexicon/families';
import { OTHER_GOODS } from '@/core/search/lexicon/otherGoods';
import { PACKAGING } from '@/core/search/lexicon/packaging';

const MEMBERS = new Map(Object.entries(FAMILIES).map(([family, members]) => [keysOf(family).join(''), setOf(members)]));
const FAMILY = new Map([...MEMBERS].flatMap(([family, members]) => [...members].map((key) => [key, family] as const)));

export const familyOf = (key: string): string | undefined => FAMILY.get(key);
export const membersOf = (family: string): Iterable<string> => MEMBERS.get(family) ?? [];

/** Produce, meat and fish. */
export const PERISHABLES = setOf(Object.entries(FRESH_FAMILIES).flat().join());

export const PLANTS = new Set(['fruta', 'legume', 'erva'].flatMap((family) => [...membersOf(family)]));

export const CONTAINERS = setOf(Object.values(PACKAGING).join());

export const FLAVOURS = new Set([...membersOf('fruta'), ...setOf(OTHER_FLAVOURS)]);

export const FOODS = new Set([...MEMBERS.keys(), ...FAMILY.keys(), ...setOf(STAPLES)]);

/** Words that always name a thing in itself. Whoever asks for peaches out of season does not want peach yoghurt. */
export const THINGS = new Set([...PERISHABLES, ...setOf(Object.values(OTHER_GOODS).join())]);
