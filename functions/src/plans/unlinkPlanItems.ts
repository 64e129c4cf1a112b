import { getPlaceKey, listUnique, type PlanItem } from '@wayleaf/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { firestore, toEntity } from '../common/firestore';
import { writeInPages } from '../common/pagedWrites';
import { isMissingOrDeleted, type DocumentChange } from '../common/snapshots';

/** The items keep their place name and coordinates. */
async function unlinkPlanItems(insightId: string): Promise<void> {
  const itemsQuery = firestore.collectionGroup('items').where('insightId', '==', insightId);
  await writeInPages(itemsQuery, async (transaction, items) => {
    const planPaths = listUnique(items.map((item) => `plans/${item.get('planId')}`));
    const plans = await transaction.getAll(...planPaths.map((path) => firestore.doc(path)));
    for (const item of items) {
      const placeKey = getPlaceKey({ ...toEntity<PlanItem>(item), insightId: null });
      transaction.update(item.ref, { insightId: null, placeKey });
    }
    const now = FieldValue.serverTimestamp();
    for (const plan of plans.filter(({ exists }) => exists)) {
      transaction.update(plan.ref, { updatedAt: now, placesUpdatedAt: now });
    }
  });
}

/** An author's deletion sets the status; an account's deletion removes the document. */
export async function unlinkPlanItemsOnInsightDelete({ after }: DocumentChange): Promise<void> {
  if (isMissingOrDeleted(after)) await unlinkPlanItems(after.id);
}
