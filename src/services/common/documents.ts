import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type OrderByDirection,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';

import type { Backend } from './backend';
import { sendRequest } from './request';

// Reads here never come from the SDK's cache: offline it reports an empty result instead of an
// error, which would overwrite the offline mirror.

/** Generates an id on the client, so that a retried write addresses the same document. */
export function createDocumentId({ firestore }: Backend): string {
  return doc(collection(firestore, 'ids')).id;
}

/** Returns the document's fields with its `id`, and top-level timestamps as epoch milliseconds. */
export function toEntity<Entity>(snapshot: DocumentSnapshot): Entity {
  const fields = Object.entries(snapshot.data({ serverTimestamps: 'estimate' }) ?? {}).map(
    ([name, value]) => [name, value instanceof Timestamp ? value.toMillis() : value],
  );
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

export async function fetchDocument<Entity>(reference: DocumentReference): Promise<Entity | null> {
  const snapshot = await sendRequest(() => getDocFromServer(reference));
  return snapshot.exists() ? toEntity<Entity>(snapshot) : null;
}

export async function fetchDocuments<Entity>(boundedQuery: Query): Promise<Entity[]> {
  const snapshot = await sendRequest(() => getDocsFromServer(boundedQuery));
  return snapshot.docs.map((document) => toEntity<Entity>(document));
}

/** A position in a list. It is plain JSON, so the offline mirror can store it. */
export interface PageCursor {
  id: string;
  value: string | number | null | { seconds: number; nanoseconds: number };
}

export interface Page<Entity> {
  items: Entity[];
  nextCursor: PageCursor | null;
}

interface PageOptions {
  orderField: string;
  direction: OrderByDirection;
  pageSize: number;
  cursor: PageCursor | null;
}

function toCursor(snapshot: DocumentSnapshot, orderField: string): PageCursor {
  const value = snapshot.get(orderField);
  return {
    id: snapshot.id,
    value:
      value instanceof Timestamp
        ? { seconds: value.seconds, nanoseconds: value.nanoseconds }
        : value,
  };
}

function toFieldValue({ value }: PageCursor): unknown {
  return value && typeof value === 'object'
    ? new Timestamp(value.seconds, value.nanoseconds)
    : value;
}

/** `filteredQuery` has `where` clauses only; order, limit and cursor are added here. */
export async function fetchPage<Entity>(
  filteredQuery: Query,
  { orderField, direction, pageSize, cursor }: PageOptions,
): Promise<Page<Entity>> {
  const pageQuery = query(
    filteredQuery,
    orderBy(orderField, direction),
    orderBy(documentId(), direction),
    ...(cursor ? [startAfter(toFieldValue(cursor), cursor.id)] : []),
    limit(pageSize),
  );
  const { docs } = await sendRequest(() => getDocsFromServer(pageQuery));
  return {
    items: docs.map((document) => toEntity<Entity>(document)),
    nextCursor: docs.length === pageSize ? toCursor(docs[pageSize - 1], orderField) : null,
  };
}

export type Subscribe<Data> = (
  onData: (data: Data) => void,
  onError: (error: Error) => void,
) => Unsubscribe;

/** Reports only states that the server has confirmed. */
export function watchDocument<Entity>(reference: DocumentReference): Subscribe<Entity | null> {
  return (onData, onError) =>
    onSnapshot(
      reference,
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
        onData(snapshot.exists() ? toEntity<Entity>(snapshot) : null);
      },
      onError,
    );
}

/** Reports only states that the server has confirmed. */
export function watchDocuments<Entity>(boundedQuery: Query): Subscribe<Entity[]> {
  return (onData, onError) =>
    onSnapshot(
      boundedQuery,
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
        onData(snapshot.docs.map((document) => toEntity<Entity>(document)));
      },
      onError,
    );
}
