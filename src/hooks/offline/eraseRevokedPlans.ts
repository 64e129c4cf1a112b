import { hashKey } from '@tanstack/react-query';
import type { SharedPlanPage } from '@wayleaf/domain';

import { getSharedPlanQueryOptions, getSharedPlansQueryOptions } from '@/hooks/plans/planQueries';
import { fetchAllPages } from '@/services/common/fetchAllItems';
import { fetchSharedPlanPage } from '@/services/plans/sharedPlans';

import type { SyncContext } from './syncContext';

/** Erases the mirrored plans of other users that have left "Shared with me". */
export async function eraseRevokedPlans(context: SyncContext): Promise<void> {
  const { backend, mirror, queryClient } = context;
  const planKeys = (await mirror.listQueryKeys()).filter(([resource]) => resource === 'sharedPlan');
  if (planKeys.length === 0) return;

  const pages = await fetchAllPages<SharedPlanPage>((cursor) =>
    fetchSharedPlanPage(backend, cursor),
  );
  const listedHashes = pages
    .flatMap(({ items }) => items)
    .map(({ shareToken }) => hashKey(getSharedPlanQueryOptions(backend, shareToken).queryKey));
  const revokedKeys = planKeys.filter((queryKey) => !listedHashes.includes(hashKey(queryKey)));
  if (revokedKeys.length === 0) return;

  const listKey = getSharedPlansQueryOptions(backend, queryClient).queryKey;
  const pageParams = [null, ...pages.slice(0, -1).map(({ nextCursor }) => nextCursor)];
  await mirror.writeData(listKey, { pages, pageParams });
  for (const queryKey of revokedKeys) await mirror.removeEntry(queryKey);
  for (const queryKey of [listKey, ...revokedKeys]) {
    queryClient.removeQueries({ queryKey, type: 'inactive' });
    void queryClient.invalidateQueries({ queryKey });
  }
}
