import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { hashKey, onlineManager, type Query, type QueryKey } from '@tanstack/react-query';

import type { AccountStorage } from './accountStorage';
import { createMirrorStorage, type MirrorStorage } from './mirrorStorage';
import { isPagedData, keepFirstPage } from './pagedData';

/** Increase when the shape of mirrored data changes; older entries are then fetched again. */
const MIRROR_VERSION = 'v1';
const KEY_PREFIX = `${MIRROR_VERSION}-`;
/** The bound, in characters, on the entries that are not the user's own. */
const MAX_EVICTABLE_LENGTH = 10_000_000;

export const isMirrored = (query: Query): boolean => query.meta?.isMirrored === true;

const toStorageKey = (queryKey: QueryKey): string => KEY_PREFIX + hashKey(queryKey);
const toQueryKey = (storageKey: string): QueryKey =>
  JSON.parse(storageKey.slice(KEY_PREFIX.length));

function parseEntry(text: string): PersistedQuery {
  const entry: PersistedQuery = JSON.parse(text);
  const { data } = entry.state;
  // The refetch that follows a restore would otherwise read every stored page.
  if (isPagedData(data) && onlineManager.isOnline()) entry.state.data = keepFirstPage(data);
  return entry;
}

/** One account's offline copies of queries, one entry for each query key. */
export class Mirror {
  readonly persister;
  private readonly storage: MirrorStorage;

  constructor(accountStorage: AccountStorage) {
    this.storage = createMirrorStorage(accountStorage);
    this.persister = experimental_createQueryPersister({
      storage: this.storage,
      prefix: MIRROR_VERSION,
      maxAge: Infinity,
      refetchOnRestore: 'always',
      filters: { predicate: isMirrored },
      deserialize: parseEntry,
    });
  }

  readData<Data>(queryKey: QueryKey): Promise<Data | undefined> {
    return this.persister.retrieveQuery<Data>(hashKey(queryKey));
  }

  /** Stores `data` for a query's first use, without loading it into the query cache. */
  async writeData(queryKey: QueryKey, data: unknown, revision?: string): Promise<void> {
    const state = { data, dataUpdatedAt: Date.now(), errorUpdatedAt: 0 };
    const entry = { buster: '', queryKey, queryHash: hashKey(queryKey), state };
    await this.storage.setItem(toStorageKey(queryKey), JSON.stringify(entry));
    if (revision) await this.storage.setRevision(toStorageKey(queryKey), revision);
  }

  async getRevision(queryKey: QueryKey): Promise<string | undefined> {
    return (await this.storage.getHeader(toStorageKey(queryKey)))?.revision;
  }

  removeEntry(queryKey: QueryKey): Promise<void> {
    return this.storage.removeItem(toStorageKey(queryKey));
  }

  async listQueryKeys(): Promise<QueryKey[]> {
    const keys = await this.storage.listKeys();
    return keys.filter((key) => key.startsWith(KEY_PREFIX)).map(toQueryKey);
  }

  /** Removes other versions' entries, and the least recently used unpinned ones above the bound. */
  async evictEntries(isPinned: (queryKey: QueryKey) => boolean): Promise<void> {
    const candidates = [];
    for (const key of await this.storage.listKeys()) {
      if (!key.startsWith(KEY_PREFIX)) {
        await this.storage.removeItem(key);
      } else if (!isPinned(toQueryKey(key))) {
        const header = await this.storage.getHeader(key);
        if (header) candidates.push({ key, ...header });
      }
    }
    let totalLength = 0;
    for (const { key, length } of candidates.sort(
      (first, second) => second.usedAt - first.usedAt,
    )) {
      totalLength += length;
      if (totalLength > MAX_EVICTABLE_LENGTH) await this.storage.removeItem(key);
    }
  }
}

const mirrorByStorage = new WeakMap<AccountStorage, Mirror>();

/** The query client and the offline sync share one instance, which orders their writes. */
export function getMirror(storage: AccountStorage): Mirror {
  const mirror = mirrorByStorage.get(storage) ?? new Mirror(storage);
  mirrorByStorage.set(storage, mirror);
  return mirror;
}
