import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore, Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';

export const adminApp = getApps()[0] ?? initializeApp();
export const firestore = getFirestore(adminApp);

/** Returns the document's fields with its `id`, and top-level timestamps as epoch milliseconds. */
export function toEntity<Entity>(snapshot: DocumentSnapshot): Entity {
  const fields = Object.entries(snapshot.data() ?? {}).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

export async function fetchEntity<Entity>(path: string): Promise<Entity | null> {
  const snapshot = await firestore.doc(path).get();
  return snapshot.exists ? toEntity<Entity>(snapshot) : null;
}
