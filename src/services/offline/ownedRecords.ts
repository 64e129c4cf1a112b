import {
  collection,
  getCountFromServer,
  query,
  Timestamp,
  where,
  type Query,
} from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchPage } from '@/services/common/documents';
import { fetchAllItems } from '@/services/common/fetchAllItems';
import { sendRequest } from '@/services/common/request';

const PAGE_SIZE = 100;

export interface OwnedRecord {
  id: string;
  updatedAt: number;
}

function fetchAllRecords<Entity>(recordsQuery: Query): Promise<Entity[]> {
  return fetchAllItems((cursor) =>
    fetchPage<Entity>(recordsQuery, {
      orderField: 'updatedAt',
      direction: 'desc',
      pageSize: PAGE_SIZE,
      cursor,
    }),
  );
}

/**
 * Returns all of the owner's records, reading only those written since the newest of
 * `storedRecords`. A deletion leaves nothing to read, so a count detects it and the list is read again.
 */
export async function fetchOwnedRecords<Entity extends OwnedRecord>(
  { firestore }: Backend,
  collectionName: 'trips' | 'plans',
  ownerId: string,
  storedRecords: Entity[],
): Promise<Entity[]> {
  const ownedQuery = query(collection(firestore, collectionName), where('ownerId', '==', ownerId));
  const newestTime = storedRecords.reduce((time, { updatedAt }) => Math.max(time, updatedAt), 0);
  const since = Timestamp.fromMillis(Math.floor(newestTime));
  const changedRecords = await fetchAllRecords<Entity>(
    query(ownedQuery, where('updatedAt', '>=', since)),
  );
  if (storedRecords.length === 0) return changedRecords;

  const recordById = new Map(
    [...storedRecords, ...changedRecords].map((record) => [record.id, record]),
  );
  const { count } = (await sendRequest(() => getCountFromServer(ownedQuery))).data();
  return count === recordById.size ? [...recordById.values()] : fetchAllRecords(ownedQuery);
}
