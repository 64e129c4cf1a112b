import type { QueryClient } from '@tanstack/react-query';
import {
  applyPlanItemChanges,
  computePlanCounts,
  diffPlanItems,
  hasAddedOrRemovedItems,
  type PlanItem,
} from '@wayleaf/domain';

import type { Backend } from '@/services/common/backend';
import { createQueryKey } from '@/services/common/queryKeys';
import { assertItemLimit, writeItemChanges, type PlanKey } from '@/services/plans/planWrites';

import { updateCachedBookmarks, updateCachedPlan } from './planCache';
import { getPlanItemsQueryOptions, invalidatePlanLists } from './planQueries';

export type ItemEdit = (items: readonly PlanItem[]) => PlanItem[];

/**
 * Shows the result of `editItems` at once, writes the difference in one batch, and rolls back
 * when the write fails. Returns the edit that undoes it.
 */
export async function applyItemEdit(
  backend: Backend,
  queryClient: QueryClient,
  key: PlanKey,
  editItems: ItemEdit,
): Promise<ItemEdit> {
  const options = getPlanItemsQueryOptions(backend, key.ownerId, key.planId);
  const { queryKey } = options;
  await queryClient.ensureQueryData(options);
  await queryClient.cancelQueries({ queryKey });

  // Nothing is awaited between this read and the write, so rapid edits build on each other.
  const before = queryClient.getQueryData<PlanItem[]>(queryKey) ?? [];
  const after = editItems(before);
  if (after.length > before.length) assertItemLimit(after.length);
  queryClient.setQueryData(queryKey, after);

  const changes = diffPlanItems(before, after);
  const revertEdit: ItemEdit = (items) => applyPlanItemChanges(items, diffPlanItems(after, before));
  try {
    await writeItemChanges(backend, key, changes);
    if (hasAddedOrRemovedItems(changes)) {
      updateCachedBookmarks(queryClient, changes);
      updateCachedPlan(backend, queryClient, key, (plan) =>
        computePlanCounts(after, plan.insightIds),
      );
    }
    return revertEdit;
  } catch (error) {
    queryClient.setQueryData<PlanItem[]>(queryKey, (items) => items && revertEdit(items));
    void queryClient.invalidateQueries({ queryKey });
    throw error;
  } finally {
    if (hasAddedOrRemovedItems(changes)) {
      invalidatePlanLists(queryClient, [...changes.addedItems, ...changes.removedItems]);
    }
    // The save sheet shows a saved item's day and preselects the last changed plan. It reads both
    // again when it next opens.
    if (changes.updatesById.size > 0) {
      for (const resource of ['savedItems', 'plans']) {
        void queryClient.invalidateQueries({
          queryKey: createQueryKey(resource),
          refetchType: 'none',
        });
      }
    }
  }
}
