import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { getPlaceKey, listUnique, type Plan, type PlanItem } from '@wayleaf/domain';

import type { Backend } from '@/services/common/backend';
import type { Page, PageCursor } from '@/services/common/documents';
import { createQueryKey } from '@/services/common/queryKeys';
import type { PlanKey } from '@/services/plans/planWrites';

import {
  getPlanQueryOptions,
  getPlansQueryOptions,
  getSavedItemsQueryKey,
  setMirroredData,
} from './planQueries';

/** Removes `planId` from the cached lists, and prepends `plan` to those that it belongs in. */
function replaceListedPlan(
  queryClient: QueryClient,
  { ownerId, planId }: PlanKey,
  plan: Plan | null,
): void {
  const replacePlan = (plans: Plan[], isFirst: boolean): Plan[] => [
    ...(plan && isFirst ? [plan] : []),
    ...plans.filter(({ id }) => id !== planId),
  ];
  const queryKey = createQueryKey('plans', { ownerId });
  const lists = queryClient.getQueriesData<InfiniteData<Page<Plan>> | Plan[]>({ queryKey });
  for (const [listKey, list] of lists) {
    if (Array.isArray(list)) {
      const [, { cityId }] = listKey as typeof queryKey;
      queryClient.setQueryData(listKey, replacePlan(list, cityId === plan?.cityId));
    } else if (list) {
      const pages = list.pages.map((page, index) => ({
        ...page,
        items: replacePlan(page.items, index === 0),
      }));
      queryClient.setQueryData(listKey, { ...list, pages });
    }
  }
}

/** A list that is only in the offline mirror would otherwise open without the change. */
async function replaceMirroredPlan(
  backend: Backend,
  queryClient: QueryClient,
  key: PlanKey,
  plan: Plan | null,
): Promise<void> {
  const { queryKey, fetchPage, meta } = getPlansQueryOptions(backend, key.ownerId);
  if (queryClient.getQueryData(queryKey)) return;
  await queryClient.prefetchInfiniteQuery({
    queryKey,
    meta,
    queryFn: ({ pageParam }) => fetchPage(pageParam as PageCursor | null),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (lastPage: Page<Plan>) => lastPage.nextCursor,
  });
  replaceListedPlan(queryClient, key, plan);
  await queryClient.invalidateQueries({ queryKey, exact: true });
}

/** Stores the result of a write in the plan's query and lists. A null `plan` was deleted. */
export function setCachedPlan(
  backend: Backend,
  queryClient: QueryClient,
  key: PlanKey,
  plan: Plan | null,
): void {
  setMirroredData(queryClient, getPlanQueryOptions(backend, key.planId), plan);
  replaceListedPlan(queryClient, key, plan);
  void replaceMirroredPlan(backend, queryClient, key, plan);
}

/** Does nothing for a plan that is not cached. */
export function updateCachedPlan(
  backend: Backend,
  queryClient: QueryClient,
  key: PlanKey,
  getFields: (plan: Plan) => Partial<Plan>,
): void {
  const { queryKey } = getPlanQueryOptions(backend, key.planId);
  const plan = queryClient.setQueryData<Plan | null>(
    queryKey,
    (cachedPlan) => cachedPlan && { ...cachedPlan, ...getFields(cachedPlan) },
  );
  if (plan) replaceListedPlan(queryClient, key, plan);
}

/** Updates the cached bookmarks of the places that a write added or removed. */
export function updateCachedBookmarks(
  queryClient: QueryClient,
  { addedItems = [], removedItems = [] }: { addedItems?: PlanItem[]; removedItems?: PlanItem[] },
): void {
  const changedItems = [...addedItems, ...removedItems];
  const isChanged = (item: PlanItem): boolean =>
    changedItems.some(({ id, planId }) => id === item.id && planId === item.planId);
  for (const placeKey of listUnique(changedItems.map(getPlaceKey))) {
    queryClient.setQueriesData<PlanItem[]>(
      { queryKey: getSavedItemsQueryKey(placeKey) },
      (savedItems = []) => [
        ...savedItems.filter((item) => !isChanged(item)),
        ...addedItems.filter((item) => getPlaceKey(item) === placeKey),
      ],
    );
  }
}
