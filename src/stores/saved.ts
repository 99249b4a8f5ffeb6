import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

/** On a phone, `multiGet` takes time by the square of its number of keys. */
const KEYS_PER_READ = 200;

const envelopeSchema = z.object({ format: z.int().min(1), data: z.unknown() });

/** Turns one field's stored value into the store's next format. It throws on a value that it cannot read. */
export type Migration = (data: unknown, field: string) => unknown;

export type StorageFault = 'full' | 'damaged' | 'unreadable';

export const useStorageStore = create<{ fault: StorageFault | null }>(() => ({ fault: null }));

export type SavedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Reads an owner's data. The function that it returns switches to it, so that several stores can switch at once. */
  load: (owner: string) => Promise<() => void>;
  /** Writes whatever an earlier write could not. */
  save: () => Promise<void>;
};

/** Not `state[field]`, which finds something for "constructor" in every object. */
export function ownValue<Value>(state: Record<string, Value>, field: string): Value | undefined {
  return Object.hasOwn(state, field) ? state[field] : undefined;
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function eraseOwner(owner: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(`${owner}/`));
}

async function entriesUnder(prefix: string): Promise<(readonly [string, string | null])[]> {
  const keys = await keysUnder(prefix);
  const entries = [];
  while (keys.length > 0) entries.push(...(await AsyncStorage.multiGet(keys.splice(0, KEYS_PER_READ))));
  return entries;
}

/** A record's keys come from outside, as SKUs do, and zod would leave out one named `__proto__`. */
function parseField(schema: z.ZodType<Record<string, unknown>>, field: string, data: unknown): unknown {
  return schema instanceof z.ZodRecord ? z.parse(schema.valueType, data) : schema.parse({ [field]: data })[field];
}

/** A value that cannot be opened is set aside, where later writes leave it alone, and the others open. */
async function readState<State extends Record<string, unknown>>(
  owner: string,
  name: string,
  schema: z.ZodType<State>,
  migrations: readonly Migration[],
): Promise<{ state: State; migrated: string[] }> {
  const prefix = `${owner}/${name}/`;
  const fields = new Map(Object.entries(schema.parse({})));
  const migrated = [];
  for (const [key, text] of await entriesUnder(prefix)) {
    const field = key.slice(prefix.length);
    try {
      const { format, data } = envelopeSchema.parse(JSON.parse(text ?? ''));
      if (format > migrations.length + 1) throw new Error(`Format ${format} is a later release's.`);
      const latest = migrations.slice(format - 1).reduce((value, migrate) => migrate(value, field), data);
      fields.set(field, parseField(schema, field, latest));
      if (format <= migrations.length) migrated.push(field);
    } catch {
      useStorageStore.setState({ fault: 'damaged' });
      await AsyncStorage.setItem(`${owner}/damaged/${name}/${field}`, text ?? '');
      await AsyncStorage.removeItem(key);
    }
  }
  return { state: Object.fromEntries(fields) as State, migrated };
}

/**
 * A store that is kept on the device, each field under a key of its own: `owner/name/field`. So a tick rewrites one
 * list and not all of them, and no value nears the 2 MB that Android can read back. `schema` must accept `{}`.
 * `migrations[0]` leads from format 1 to format 2, and so on.
 */
export function createSavedStore<State extends Record<string, unknown>>(
  name: string,
  schema: z.ZodType<State>,
  migrations: readonly Migration[] = [],
): SavedStore<State> {
  const store = create<State>(() => schema.parse({}));
  const unsaved = new Set<string>();
  let openOwner: string | null = null;

  async function save(): Promise<void> {
    const fields = [...unsaved];
    const state = store.getState();
    unsaved.clear();
    try {
      await Promise.all(
        fields.map((field) => {
          const key = `${openOwner}/${name}/${field}`;
          const data = ownValue(state, field);
          if (data === undefined) return AsyncStorage.removeItem(key);
          return AsyncStorage.setItem(key, JSON.stringify({ format: migrations.length + 1, data }));
        }),
      );
    } catch {
      for (const field of fields) unsaved.add(field);
      useStorageStore.setState({ fault: 'full' });
    }
  }

  async function load(owner: string): Promise<() => void> {
    const read = await readState(owner, name, schema, migrations).catch(() =>
      useStorageStore.setState({ fault: 'unreadable' }),
    );
    return () => {
      openOwner = null;
      unsaved.clear();
      store.setState(read?.state ?? schema.parse({}), true);
      // What could not be read is not written over.
      if (!read) return;
      openOwner = owner;
      // The next save stores these in the present format, so that later launches need not migrate them.
      for (const field of read.migrated) unsaved.add(field);
    };
  }

  store.subscribe((state, before) => {
    if (openOwner === null) return;
    for (const field of [...Object.keys(before), ...Object.keys(state)]) {
      if (state[field] !== before[field]) unsaved.add(field);
    }
    void save();
  });

  return Object.assign(store, { load, save });
}
