import type { AccountStorage } from '@/services/common/accountStorage';

export interface StoredCache<Value> {
  readEntries(): Promise<ReadonlyMap<string, Value>>;
  addEntries(entries: [string, Value][]): Promise<void>;
}

/** A map in one storage row that keeps its `maxEntryCount` newest entries. */
export function createStoredCache<Value>(
  storage: AccountStorage,
  storageKey: string,
  maxEntryCount: number,
): StoredCache<Value> {
  let loadedEntries: Promise<Map<string, Value>> | undefined;

  // A storage failure costs only a repeated request, so it must not fail the lookup.
  function readEntries(): Promise<Map<string, Value>> {
    loadedEntries ??= storage
      .getItem(storageKey)
      .then((json) => new Map<string, Value>(JSON.parse(json ?? '[]')))
      .catch(() => new Map());
    return loadedEntries;
  }

  async function addEntries(newEntries: [string, Value][]): Promise<void> {
    const entries = await readEntries();
    for (const [key, value] of newEntries) entries.set(key, value);
    for (const key of [...entries.keys()].slice(0, -maxEntryCount)) entries.delete(key);
    await storage.setItem(storageKey, JSON.stringify([...entries])).catch(() => undefined);
  }

  return { readEntries, addEntries };
}
