import { isActiveUser, type User } from '@wayleaf/domain';

import { firestore, toEntity } from '../common/firestore';
import { writeInPages } from '../common/pagedWrites';
import { isMissingOrDeleted, type DocumentChange } from '../common/snapshots';
import { toInsightVisibility } from './targets';

function applyAuthorStatus(uid: string): Promise<void> {
  const insights = firestore.collection('insights').where('authorId', '==', uid);
  return writeInPages(insights, async (transaction, page) => {
    const snapshot = await transaction.get(firestore.doc(`users/${uid}`));
    const author = toEntity<User>(snapshot);
    if (isMissingOrDeleted(snapshot)) return;
    for (const insight of page) {
      if (isActiveUser(author) && insight.get('hiddenBy') === 'suspension') {
        transaction.update(insight.ref, toInsightVisibility(null));
      } else if (!isActiveUser(author) && insight.get('status') === 'published') {
        transaction.update(insight.ref, toInsightVisibility('suspension'));
      }
    }
  });
}

/** Trips, photos and stats need no update, because their rules read the owner's status. */
export async function updateInsightsOnSuspension({ before, after }: DocumentChange): Promise<void> {
  const wasSuspended = before.get('status') === 'suspended';
  const isSuspended = after.get('status') === 'suspended';
  if (wasSuspended !== isSuspended) await applyAuthorStatus(after.id);
}
