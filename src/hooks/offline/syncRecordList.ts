import type { QueryKey } from '@tanstack/react-query';

import type { Page } from '@/services/common/documents';
import { getAllItemsKey, toPagedData } from '@/services/common/pagedData';
import { fetchOwnedRecords, type OwnedRecord } from '@/services/offline/ownedRecords';

import { syncEntry, type SyncContext } from './syncContext';

interface RecordList<Entity> {
  collectionName: 'trips' | 'plans';
  /** The paged query that a screen shows. */
  listOptions: { queryKey: QueryKey; fetchPage: (cursor: null) => Promise<Page<Entity>> };
  /** Puts the records into the form and order of that query. */
  toListItems: (records: Entity[]) => Entity[];
  /** The entries that go when a record is deleted. */
  listEntryKeys: (recordId: string) => QueryKey[];
}

/** Brings the mirror's copy of the user's trips or plans up to date, and returns it. */
export async function syncRecordList<Entity extends OwnedRecord>(
  context: SyncContext,
  { collectionName, listOptions, toListItems, listEntryKeys }: RecordList<Entity>,
): Promise<Entity[]> {
  const { backend, mirror, uid } = context;
  const allItemsKey = getAllItemsKey(listOptions.queryKey);
  const storedRecords = (await mirror.readData<Entity[]>(allItemsKey)) ?? [];
  const records = toListItems(await fetchOwnedRecords(backend, collectionName, uid, storedRecords));

  const recordIds = new Set(records.map(({ id }) => id));
  for (const { id } of storedRecords.filter((record) => !recordIds.has(record.id))) {
    for (const queryKey of listEntryKeys(id)) await mirror.removeEntry(queryKey);
  }

  const newestTime = records.reduce((time, { updatedAt }) => Math.max(time, updatedAt), 0);
  const revision = `${records.length}:${newestTime}`;
  const fetchFirstPage = async (): Promise<unknown> =>
    toPagedData(await listOptions.fetchPage(null));
  await syncEntry(context, { queryKey: allItemsKey, queryFn: () => records }, revision);
  await syncEntry(context, { queryKey: listOptions.queryKey, queryFn: fetchFirstPage }, revision);
  return records;
}
