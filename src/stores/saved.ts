import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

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

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function eraseOwner(owner: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(`${owner}/`));
}

function migrated(text: string, field: string, migrations: readonly Migration[]): unknown {
  const { format, data } = envelopeSchema.parse(JSON.parse(text));
  if (format > migrations.length + 1) throw new Error(`Format ${format} is a later release's.`);
  return migrations.slice(format - 1).reduce((value, migrate) => migrate(value, field), data);
}

/** A value that cannot be opened is set aside, where later writes leave it alone, and the others open. */
async function readState<State extends object>(
  owner: string,
  name: string,
  schema: z.ZodType<State>,
  migrations: readonly Migration[],
): Promise<State> {
  const prefix = `${owner}/${name}/`;
  const state = schema.parse({});
  for (const [key, text] of await AsyncStorage.multiGet(await keysUnder(prefix))) {
    const field = key.slice(prefix.length) as keyof State & string;
    try {
      state[field] = schema.parse({ [field]: migrated(text ?? '', field, migrations) })[field];
    } catch {
      useStorageStore.setState({ fault: 'damaged' });
      await AsyncStorage.setItem(`${owner}/damaged/${name}/${field}`, text ?? '');
      await AsyncStorage.removeItem(key);
    }
  }
  return state;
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
    unsaved.clear();
    try {
      await Promise.all(
        fields.map((field) => {
          const key = `${openOwner}/${name}/${field}`;
          const data = store.getState()[field];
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
    const state = await readState(owner, name, schema, migrations).catch(() =>
      useStorageStore.setState({ fault: 'unreadable' }),
    );
    return () => {
      openOwner = null;
      unsaved.clear();
      store.setState(state ?? schema.parse({}), true);
      // What could not be read is not written over.
      if (state) openOwner = owner;
    };
  }

  store.subscribe((state, before) => {
    if (openOwner === null) return;
    for (const field of Object.keys({ ...before, ...state })) if (state[field] !== before[field]) unsaved.add(field);
    void save();
  });

  return Object.assign(store, { load, save });
}
