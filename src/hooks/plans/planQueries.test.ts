import { QueryClient } from '@tanstack/react-query';

import {
  getSavedItemsQueryKey,
  getSharedPlanQueryOptions,
  getSharedPlansQueryOptions,
  invalidatePlanLists,
} from './planQueries';

jest.mock('@/services/plans/sharedPlans', () => ({
  fetchSharedPlanPage: async () => ({ items: [], nextCursor: null, revokedTokens: ['revoked'] }),
}));

const createQueryClient = () =>
  new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

test("a save invalidates only its own place's bookmark", () => {
  const queryClient = createQueryClient();
  const queryKeys = ['saved', 'other'].map(getSavedItemsQueryKey);
  for (const queryKey of queryKeys) queryClient.setQueryData(queryKey, []);

  invalidatePlanLists(queryClient, [{ insightId: 'saved' }]);

  expect(queryKeys.map((key) => queryClient.getQueryState(key).isInvalidated)).toEqual([
    true,
    false,
  ]);
});

test('listing shared plans replaces the mirrored copy of a revoked one', async () => {
  const queryClient = createQueryClient();

  await getSharedPlansQueryOptions({}, queryClient).fetchPage(null);

  const { queryKey } = getSharedPlanQueryOptions({}, 'revoked');
  expect(queryClient.getQueryCache().find({ queryKey })).toMatchObject({
    meta: { isMirrored: true },
    state: { data: { status: 'invalid' } },
  });
});
