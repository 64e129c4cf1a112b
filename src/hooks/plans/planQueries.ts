import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import {
  getPlaceKey,
  listUnique,
  type Insight,
  type Plan,
  type PlanItem,
  type PlanPlace,
  type SharedPlanPage,
  type SharedPlanResult,
} from '@wayleaf/domain';

import type { MirroredOptions, MirroredPageOptions } from '@/hooks/common/mirroredQueries';
import type { Backend } from '@/services/common/backend';
import { fetchDocument, type Page, type PageCursor } from '@/services/common/documents';
import { createQueryKey, MIRRORED } from '@/services/common/queryKeys';
import { fetchPublishedInsights } from '@/services/insights/insights';
import { fetchPlanItems, fetchPlanPage, getPlanReference } from '@/services/plans/plans';
import { fetchSharedPlanPage, openSharedPlan } from '@/services/plans/sharedPlans';

export function getPlansQueryOptions(
  backend: Backend,
  ownerId: string,
): MirroredPageOptions<Page<Plan>, PageCursor> {
  return {
    queryKey: createQueryKey('plans', { ownerId }),
    fetchPage: (cursor) => fetchPlanPage(backend, ownerId, cursor),
    meta: MIRRORED,
  };
}

export function getPlanQueryOptions(
  backend: Backend,
  planId: string,
): MirroredOptions<Plan | null> {
  return {
    queryKey: createQueryKey('plan', { planId }),
    queryFn: () => fetchDocument<Plan>(getPlanReference(backend, planId)),
    meta: MIRRORED,
  };
}

export function getPlanItemsQueryOptions(
  backend: Backend,
  ownerId: string,
  planId: string,
): MirroredOptions<PlanItem[]> {
  return {
    queryKey: createQueryKey('planItems', { planId }),
    queryFn: () => fetchPlanItems(backend, ownerId, planId),
    meta: MIRRORED,
  };
}

/** The insight behind a stop; null unless it is published, also for its author. */
export function getPlanTipQueryOptions(
  backend: Backend,
  insightId: string,
): MirroredOptions<Insight | null> {
  return {
    queryKey: createQueryKey('insight', { tipId: insightId }),
    queryFn: async () => (await fetchPublishedInsights(backend, [insightId])).at(0) ?? null,
    meta: MIRRORED,
  };
}

export function getSharedPlanQueryOptions(
  backend: Backend,
  shareToken: string,
): MirroredOptions<SharedPlanResult> {
  return {
    queryKey: createQueryKey('sharedPlan', { shareToken }),
    queryFn: () => openSharedPlan(backend, shareToken),
    meta: MIRRORED,
  };
}

/** Fetching a page also erases the offline copies of the plans that have left the list. */
export function getSharedPlansQueryOptions(
  backend: Backend,
  queryClient: QueryClient,
): MirroredPageOptions<SharedPlanPage, number> {
  return {
    queryKey: createQueryKey('sharedPlans'),
    async fetchPage(cursor) {
      const page = await fetchSharedPlanPage(backend, cursor);
      for (const shareToken of page.revokedTokens) {
        const options = getSharedPlanQueryOptions(backend, shareToken);
        setMirroredData(queryClient, options, { status: 'invalid' });
      }
      return page;
    },
    meta: MIRRORED,
  };
}

/** Registers `meta` first, without which data for a query that was never used is not stored. */
export function setMirroredData<Data>(
  queryClient: QueryClient,
  { queryKey, meta }: MirroredOptions<Data>,
  data: Data,
): void {
  queryClient.setQueryDefaults(queryKey, { meta });
  queryClient.setQueryData(queryKey, data);
}

export function listCachedPlans(queryClient: QueryClient, ownerId: string): Plan[] {
  const data = queryClient.getQueryData<InfiniteData<Page<Plan>>>(
    createQueryKey('plans', { ownerId }),
  );
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

export function getSavedItemsQueryKey(placeKey: string): QueryKey {
  return createQueryKey('savedItems', { placeKey });
}

/** Refreshes the lists of plans, and only the bookmarks of `changedPlaces`. */
export function invalidatePlanLists(
  queryClient: QueryClient,
  changedPlaces: readonly PlanPlace[] = [],
): void {
  const queryKeys = [
    createQueryKey('plans'),
    createQueryKey('reviewSuggestions'),
    ...listUnique(changedPlaces.map(getPlaceKey)).map(getSavedItemsQueryKey),
  ];
  for (const queryKey of queryKeys) void queryClient.invalidateQueries({ queryKey });
}
