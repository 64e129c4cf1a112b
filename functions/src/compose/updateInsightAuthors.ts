import { splitIntoChunks, toUserSummary, type User } from '@wayleaf/domain';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { firestore, toEntity } from '../common/firestore';
import { hasChangedFields, isMissingOrDeleted } from '../common/snapshots';
import { FAN_OUT_TRIGGER_OPTIONS } from '../common/triggerOptions';

const AUTHOR_FIELDS = ['username', 'avatarMediaId'];
const INSIGHTS_PER_TRANSACTION = 100;

/** Copies the user's current username and avatar into each of their insights. */
export async function updateEmbeddedAuthor(uid: string): Promise<void> {
  const { docs } = await firestore
    .collection('insights')
    .where('authorId', '==', uid)
    .select()
    .get();
  const references = docs.map(({ ref }) => ref);
  for (const chunk of splitIntoChunks(references, INSIGHTS_PER_TRANSACTION)) {
    await firestore.runTransaction(async (transaction) => {
      const [user, ...insights] = await transaction.getAll(firestore.doc(`users/${uid}`), ...chunk);
      if (isMissingOrDeleted(user)) return;
      const author = toUserSummary(toEntity<User>(user));
      for (const insight of insights) {
        if (insight.get('author')) transaction.update(insight.ref, { author });
      }
    });
  }
}

export const updateInsightAuthorsOnUserUpdate = onDocumentUpdated(
  { ...FAN_OUT_TRIGGER_OPTIONS, document: 'users/{uid}' },
  async ({ data, params }) => {
    if (!data || !hasChangedFields(data, AUTHOR_FIELDS)) return;
    await updateEmbeddedAuthor(params.uid);
  },
);
