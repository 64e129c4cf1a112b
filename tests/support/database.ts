import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  where,
  type DocumentData,
} from 'firebase/firestore/lite';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/environment';
import { waitUntil } from './waitUntil';

// The emulator skips the rules for the token "owner". Unlike the Admin SDK, this client also
// loads under the phone presets. A `Date` value is stored as a timestamp.
const database = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'owner'));
connectFirestoreEmulator(database, LOOPBACK_HOST, PORTS.firestore, { mockUserToken: 'owner' });

export function createTestId(prefix = 't') {
  return `${prefix}${Math.random().toString(36).slice(2, 12)}`;
}

/**
 * Merges `fields` into the document, bypassing the rules. Unlike the app's client, this one does
 * not retry a write that a trigger's transaction has locked out, so the retry is here.
 */
export function writeDocument(path: string, fields: object) {
  return waitUntil(() => setDoc(doc(database, path), fields, { merge: true }));
}

export function removeDocument(path: string) {
  return waitUntil(() => deleteDoc(doc(database, path)));
}

export async function readDocument(path: string): Promise<DocumentData | null> {
  const snapshot = await getDoc(doc(database, path));
  return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;
}

/**
 * Returns the documents whose fields equal all of `filters`. Only the first filter is part of the
 * query, so that a test's own lookups never appear as composite indexes in the coverage check.
 */
export async function findDocuments(collectionPath: string, filters = {}): Promise<DocumentData[]> {
  const entries = Object.entries(filters);
  const clauses = entries.slice(0, 1).map(([field, value]) => where(field, '==', value));
  const { docs } = await getDocs(query(collection(database, collectionPath), ...clauses));
  return docs
    .filter((snapshot) => entries.every(([field, value]) => snapshot.get(field) === value))
    .map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}
