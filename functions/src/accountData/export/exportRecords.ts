import { getAuth } from 'firebase-admin/auth';
import { Timestamp, type DocumentData, type DocumentSnapshot } from 'firebase-admin/firestore';

import { adminApp, firestore } from '../../common/firestore';
import { iteratePages } from '../../common/queryPages';
import { OWN_RECORDS } from '../userRecords';

/** A moderator's identity, and an index field that only repeats the content. */
const OMITTED_FIELDS = ['moderatorId', 'mapTileIds'];

export type RecordKind = keyof typeof OWN_RECORDS;

function toExportRecord(snapshot: DocumentSnapshot): DocumentData {
  const fields = Object.entries(snapshot.data() ?? {})
    .filter(([name]) => !OMITTED_FIELDS.includes(name))
    .map(([name, value]) => [
      name,
      value instanceof Timestamp ? value.toDate().toISOString() : value,
    ]);
  return { id: snapshot.id, ...Object.fromEntries(fields) };
}

export async function fetchExportRecords(uid: string, kind: RecordKind): Promise<DocumentData[]> {
  const records: DocumentData[] = [];
  for await (const page of iteratePages(OWN_RECORDS[kind](uid))) {
    records.push(...page.map(toExportRecord));
  }
  return records;
}

export async function fetchExportProfile(uid: string): Promise<DocumentData> {
  const [user, { email, emailVerified, providerData }] = await Promise.all([
    firestore.doc(`users/${uid}`).get(),
    getAuth(adminApp).getUser(uid),
  ]);
  const signInMethods = providerData.map(({ providerId }) => providerId);
  return { ...toExportRecord(user), email, emailVerified, signInMethods };
}
