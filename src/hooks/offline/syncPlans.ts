import type { QueryKey } from '@tanstack/react-query';
import { listUnique, type Insight, type Plan, type PlanItem } from '@wayleaf/domain';

import {
  getPlanItemsQueryOptions,
  getPlanQueryOptions,
  getPlansQueryOptions,
  getPlanTipQueryOptions,
} from '@/hooks/plans/planQueries';

import { getPeriodRevision, syncEntry, type SyncContext } from './syncContext';
import { syncRecordList } from './syncRecordList';

const UPCOMING_TIP_REFRESH_DAYS = 1;
const OTHER_TIP_REFRESH_DAYS = 30;

export interface SyncedPlan {
  entryKeys: QueryKey[];
  tipMediaIds: string[];
}

function listPlanEntryKeys({ backend, uid }: SyncContext, planId: string): QueryKey[] {
  return [
    getPlanQueryOptions(backend, planId).queryKey,
    getPlanItemsQueryOptions(backend, uid, planId).queryKey,
  ];
}

/** Most recently changed first. */
export function syncPlanList(context: SyncContext): Promise<Plan[]> {
  return syncRecordList<Plan>(context, {
    collectionName: 'plans',
    listOptions: getPlansQueryOptions(context.backend, context.uid),
    toListItems: (plans) => plans.sort((first, second) => second.updatedAt - first.updatedAt),
    listEntryKeys: (planId) => listPlanEntryKeys(context, planId),
  });
}

/** Tips in `syncedTipIds` are not fetched again, and this plan's tips are added to it. */
export async function syncPlan(
  context: SyncContext,
  plan: Plan,
  { isUpcoming, syncedTipIds }: { isUpcoming: boolean; syncedTipIds: Set<string> },
): Promise<SyncedPlan> {
  const { backend, mirror, uid } = context;
  const planOptions = { ...getPlanQueryOptions(backend, plan.id), queryFn: () => plan };
  const itemsOptions = getPlanItemsQueryOptions(backend, uid, plan.id);
  // The server writes `itemCount` after an edit, without changing `updatedAt`.
  await syncEntry(context, planOptions, `${plan.updatedAt}:${plan.itemCount}`);
  await syncEntry(context, itemsOptions, String(plan.updatedAt));

  const items = (await mirror.readData<PlanItem[]>(itemsOptions.queryKey)) ?? [];
  const revision = getPeriodRevision(
    isUpcoming ? UPCOMING_TIP_REFRESH_DAYS : OTHER_TIP_REFRESH_DAYS,
  );
  const synced: SyncedPlan = { entryKeys: listPlanEntryKeys(context, plan.id), tipMediaIds: [] };
  for (const insightId of listUnique(items.flatMap((item) => item.insightId ?? []))) {
    if (syncedTipIds.has(insightId)) continue;
    syncedTipIds.add(insightId);
    const tipOptions = getPlanTipQueryOptions(backend, insightId);
    await syncEntry(context, tipOptions, revision);
    const cover = (await mirror.readData<Insight | null>(tipOptions.queryKey))?.media.at(0);
    synced.entryKeys.push(tipOptions.queryKey);
    if (cover) synced.tipMediaIds.push(cover.mediaId);
  }
  return synced;
}
