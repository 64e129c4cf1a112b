import { toUserSummary, type User } from '@wayleaf/domain';

import { firestore, toEntity } from '../common/firestore';
import { writeInPages } from '../common/pagedWrites';
import { hasChangedFields, isMissingOrDeleted, type DocumentChange } from '../common/snapshots';

const AUTHOR_FIELDS = ['username', 'avatarMediaId'];

/** Copies the user's current username and avatar into each of their insights. */
function updateEmbeddedAuthor(uid: string): Promise<void> {
  const insights = firestore.collection('insights').where('authorId', '==', uid);
  return writeInPages(insights, async (transaction, page) => {
    const user = await transaction.get(firestore.doc(`users/${uid}`));
    if (isMissingOrDeleted(user)) return;
    const author = toUserSummary(toEntity<User>(user));
    for (const insight of page) {
      if (insight.get('author')) transaction.update(insight.ref, { author });
    }
  });
}

export async function updateInsightAuthorsOnChange(userChange: DocumentChange): Promise<void> {
  if (hasChangedFields(userChange, AUTHOR_FIELDS)) await updateEmbeddedAuthor(userChange.after.id);
}
