import { QueryClient } from '@tanstack/react-query';

import { createQueryKey } from '@/services/common/queryKeys';

import { setCachedPlan, updateCachedBookmarks, updateCachedPlan } from './planCache';
import { getSavedItemsQueryKey, listCachedPlans } from './planQueries';

jest.mock('@/services/plans/plans', () => ({
  fetchPlanPage: async () => ({ items: [], nextCursor: null }),
}));

const KEY = { ownerId: 'owner', planId: 'plan' };
const PLAN = { id: 'plan', cityId: 'lisbon' };
const ITEM = { id: 'item', planId: 'plan', insightId: 'cafe' };
const BOOKMARK_KEY = getSavedItemsQueryKey('cafe');

let queryClient;
beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

const setList = (items) =>
  queryClient.setQueryData(createQueryKey('plans', { ownerId: 'owner' }), {
    pages: [{ items, nextCursor: null }],
    pageParams: [null],
  });
const listPlanIds = () => listCachedPlans(queryClient, 'owner').map(({ id }) => id);

describe('plan cache', () => {
  test('a created plan is listed first', () => {
    setList([{ id: 'older' }]);
    setCachedPlan({}, queryClient, KEY, PLAN);
    expect(listPlanIds()).toEqual(['plan', 'older']);
  });

  test('a created plan is added to a list that was not in memory', async () => {
    setCachedPlan({}, queryClient, KEY, PLAN);
    await new Promise(setImmediate);
    expect(listPlanIds()).toEqual(['plan']);
  });

  test("a created plan enters only its own city's list", () => {
    const cityKeys = ['lisbon', 'rome'].map((cityId) =>
      createQueryKey('plans', { ownerId: 'owner', cityId }),
    );
    for (const cityKey of cityKeys) queryClient.setQueryData(cityKey, []);
    setCachedPlan({}, queryClient, KEY, PLAN);
    expect(cityKeys.map((cityKey) => queryClient.getQueryData(cityKey))).toEqual([[PLAN], []]);
  });

  test('a deleted plan leaves the list', () => {
    setList([PLAN, { id: 'older' }]);
    setCachedPlan({}, queryClient, KEY, null);
    expect(listPlanIds()).toEqual(['older']);
  });

  test('an updated plan is listed with its new fields', () => {
    setList([]);
    setCachedPlan({}, queryClient, KEY, PLAN);
    updateCachedPlan({}, queryClient, KEY, () => ({ itemCount: 3 }));
    expect(listCachedPlans(queryClient, 'owner')).toEqual([{ ...PLAN, itemCount: 3 }]);
  });

  test('an added item sets its bookmark', () => {
    queryClient.setQueryData(BOOKMARK_KEY, []);
    updateCachedBookmarks(queryClient, { addedItems: [ITEM] });
    expect(queryClient.getQueryData(BOOKMARK_KEY)).toEqual([ITEM]);
  });

  test("a removed item leaves another plan's item in the bookmark", () => {
    const otherItem = { ...ITEM, planId: 'other' };
    queryClient.setQueryData(BOOKMARK_KEY, [ITEM, otherItem]);
    updateCachedBookmarks(queryClient, { removedItems: [ITEM] });
    expect(queryClient.getQueryData(BOOKMARK_KEY)).toEqual([otherItem]);
  });
});
