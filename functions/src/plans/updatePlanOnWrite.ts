import { computePlanCounts, type PlanItem } from '@wayleaf/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { firestore, toEntity } from '../common/firestore';
import { FAN_OUT_TRIGGER_OPTIONS } from '../common/triggerOptions';
import { queryPlanItems } from './planItems';
import { updateSaves } from './saves';

const getInsightIds = (plan: DocumentSnapshot): string[] => plan.get('insightIds') ?? [];

/** Recomputes `itemCount` and `insightIds`, or deletes the items that a deleted plan has left. */
async function reconcilePlanItems(planId: string, ownerId: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const plan = await transaction.get(firestore.doc(`plans/${planId}`));
    const { docs } = await transaction.get(queryPlanItems(planId, ownerId));
    if (plan.get('ownerId') !== ownerId) {
      for (const { ref } of docs) transaction.delete(ref);
      return;
    }
    const items = docs.map((document) => toEntity<PlanItem>(document));
    transaction.update(plan.ref, {
      ...computePlanCounts(items, getInsightIds(plan)),
      placesCountedAt: plan.get('placesUpdatedAt') ?? null,
    });
  });
}

function listChangedIds(beforeIds: string[], afterIds: string[]): string[] {
  return [
    ...beforeIds.filter((id) => !afterIds.includes(id)),
    ...afterIds.filter((id) => !beforeIds.includes(id)),
  ];
}

/**
 * Watches the plan instead of its items, so a batch of 300 items is one event. The write of
 * `insightIds` causes a second event, which updates the saves.
 */
export const updatePlanOnWrite = onDocumentWritten(
  { ...FAN_OUT_TRIGGER_OPTIONS, document: 'plans/{planId}' },
  async ({ data, params }) => {
    if (!data) return;
    const { before, after } = data;
    const ownerId = (after.exists ? after : before).get('ownerId');
    const hasNewPlaces =
      before.get('placesUpdatedAt')?.valueOf() !== after.get('placesUpdatedAt')?.valueOf();
    if (hasNewPlaces || !after.exists) await reconcilePlanItems(params.planId, ownerId);
    await updateSaves(ownerId, listChangedIds(getInsightIds(before), getInsightIds(after)));
  },
);
