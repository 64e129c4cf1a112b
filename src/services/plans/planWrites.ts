import {
  addPlanItems,
  diffPlanItems,
  fitItemsToDays,
  getPlaceKey,
  hasAddedOrRemovedItems,
  PLAN_MAX_ITEMS,
  planDetailsSchema,
  type PlanDetails,
  type PlanItem,
  type PlanItemChanges,
  type PlanPlace,
} from '@wayleaf/domain';
import { doc, serverTimestamp, writeBatch, type WriteBatch } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { AppError } from '@/services/common/errors';
import { explainRefusal } from '@/services/common/refusals';
import { sendRequest } from '@/services/common/request';

import { fetchPlanItems, getPlanReference } from './plans';

export interface PlanKey {
  ownerId: string;
  planId: string;
}

export interface NewPlan extends PlanDetails {
  planId: string;
  /** In visiting order within each day. */
  places: (PlanPlace & { day: number | null; note?: string | null })[];
}

export function assertItemLimit(itemCount: number): void {
  if (itemCount <= PLAN_MAX_ITEMS) return;
  throw new AppError('plan-full', `itemCount=${itemCount} exceeds ${PLAN_MAX_ITEMS}.`, {
    userMessage: `A plan holds up to ${PLAN_MAX_ITEMS} places. Remove some, or start another plan.`,
  });
}

function commitBatch(batch: WriteBatch): Promise<void> {
  return explainRefusal(
    sendRequest(() => batch.commit()),
    "That wasn't saved. The plan may have been changed or deleted on another device.",
  );
}

function toDetailFields(details: PlanDetails): PlanDetails & { cityId: string } {
  return { ...planDetailsSchema.parse(details), cityId: details.city.id };
}

function createItemBatch(
  backend: Backend,
  { ownerId, planId }: PlanKey,
  { addedItems, removedItems, updatesById }: PlanItemChanges,
): WriteBatch {
  const batch = writeBatch(backend.firestore);
  const plan = getPlanReference(backend, planId);
  for (const item of addedItems) {
    const { id, ...fields } = item;
    batch.set(doc(plan, 'items', id), { ...fields, ownerId, placeKey: getPlaceKey(item) });
  }
  for (const [id, fields] of updatesById) batch.update(doc(plan, 'items', id), fields);
  for (const { id } of removedItems) batch.delete(doc(plan, 'items', id));
  return batch;
}

/** One batch. The item ids follow from the order of `places`, so a retry overwrites. */
export async function createPlan(
  backend: Backend,
  ownerId: string,
  { planId, places, ...details }: NewPlan,
): Promise<PlanItem[]> {
  assertItemLimit(places.length);
  const newItems = places.map((place, index) => ({ ...place, id: `${planId}-${index}`, planId }));
  const items = fitItemsToDays(addPlanItems([], newItems), details.days);
  const batch = createItemBatch(backend, { ownerId, planId }, diffPlanItems([], items));
  const now = serverTimestamp();
  const fields = {
    ...toDetailFields(details),
    ownerId,
    visibility: 'private',
    shareToken: null,
    createdAt: now,
    updatedAt: now,
    placesUpdatedAt: now,
  };
  batch.set(getPlanReference(backend, planId), fields, { merge: true });
  await commitBatch(batch);
  return items;
}

/** One batch, which also moves the items of removed days to "No day". */
export async function updatePlanDetails(
  backend: Backend,
  key: PlanKey,
  details: PlanDetails,
): Promise<PlanItem[]> {
  const storedItems = await fetchPlanItems(backend, key.ownerId, key.planId);
  const items = fitItemsToDays(storedItems, details.days);
  const batch = createItemBatch(backend, key, diffPlanItems(storedItems, items));
  const fields = { ...toDetailFields(details), updatedAt: serverTimestamp() };
  batch.update(getPlanReference(backend, key.planId), fields);
  await commitBatch(batch);
  return items;
}

/** One batch. */
export async function writeItemChanges(
  backend: Backend,
  key: PlanKey,
  changes: PlanItemChanges,
): Promise<void> {
  const batch = createItemBatch(backend, key, changes);
  batch.update(getPlanReference(backend, key.planId), {
    updatedAt: serverTimestamp(),
    ...(hasAddedOrRemovedItems(changes) && { placesUpdatedAt: serverTimestamp() }),
  });
  await commitBatch(batch);
}

/** Returns the items that were deleted with the plan. */
export async function deletePlan(backend: Backend, key: PlanKey): Promise<PlanItem[]> {
  const items = await fetchPlanItems(backend, key.ownerId, key.planId);
  const batch = createItemBatch(backend, key, diffPlanItems(items, []));
  batch.delete(getPlanReference(backend, key.planId));
  await commitBatch(batch);
  return items;
}
