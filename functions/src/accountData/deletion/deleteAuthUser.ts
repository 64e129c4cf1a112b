import { getEmailCodeReference } from '../../accounts/emailCodeStore';
import { hashIdentifier } from '../../accounts/hashIdentifier';
import { adminApp } from '../../common/firestore';
import { RELATED_RECORDS } from '../userRecords';
import { deleteQueryResults } from './deleteDocuments';

/** The records keyed by email address go first, because only the Auth user knows the address. */
export async function deleteAuthUser(uid: string): Promise<void> {
  const { getAuth } = await import('firebase-admin/auth');
  const auth = getAuth(adminApp);
  const [account] = (await auth.getUsers([{ uid }])).users;
  if (!account) return;
  if (account.email) {
    await getEmailCodeReference(account.email).delete();
    await deleteQueryResults(RELATED_RECORDS.rateLimits(hashIdentifier(account.email)));
  }
  await auth.deleteUser(uid);
}
