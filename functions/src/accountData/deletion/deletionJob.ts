import { getDataExportPath, HOUR_MS } from '@wayleaf/domain';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';

import { firestore } from '../../common/firestore';
import { deleteUserMedia } from '../../media/storedMedia';
import { OWN_RECORDS, RELATED_RECORDS } from '../userRecords';
import { anonymizeRestrictions, deleteInsights, deleteSaves, withdrawReports } from './corrections';
import { deleteAuthUser } from './deleteAuthUser';
import { deleteQueryResults } from './deleteDocuments';

/** An ID token and a signed upload URL each stay valid for an hour. */
const JOB_RETENTION_MS = 2 * HOUR_MS;

/** While this document exists, the rules refuse to create the user's record again. */
export function getDeletionJobReference(uid: string): DocumentReference {
  return firestore.doc(`accountDeletions/${uid}`);
}

/** Every step is safe to repeat. What other users can see goes first. */
export async function eraseAccount(uid: string): Promise<void> {
  await deleteInsights(uid);
  await deleteAuthUser(uid);
  // A trigger corrects the other users' counts.
  await deleteQueryResults(OWN_RECORDS.following(uid));
  await deleteQueryResults(OWN_RECORDS.followers(uid));
  for (const createQuery of Object.values(RELATED_RECORDS)) {
    await deleteQueryResults(createQuery(uid));
  }
  await deleteSaves(uid);
  await withdrawReports(uid);
  await anonymizeRestrictions(uid);

  // Removing this record stops an export that is being prepared.
  await firestore.doc(getDataExportPath(uid)).delete();
  await deleteUserMedia(uid);
  for (const createQuery of Object.values(OWN_RECORDS)) await deleteQueryResults(createQuery(uid));
  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
}

/**
 * Erases whatever is left of the account. The job record goes with the first complete run that
 * starts after every token has expired; that run also removes what a late request wrote.
 */
export async function runDeletionJob(uid: string, now: number): Promise<void> {
  const reference = getDeletionJobReference(uid);
  const job = await reference.get();
  if (!job.exists) return;
  await eraseAccount(uid);

  const erasedAt: Timestamp | undefined = job.get('erasedAt');
  if (!erasedAt) await reference.update({ erasedAt: Timestamp.now() });
  else if (now - erasedAt.toMillis() >= JOB_RETENTION_MS) await reference.delete();
}
