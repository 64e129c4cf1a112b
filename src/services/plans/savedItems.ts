import {
  getPlaceKey,
  listUnique,
  MAX_IN_FILTER_VALUES,
  PLAN_ITEM_QUERY_LIMIT,
  type PlanItem,
} from '@wayleaf/domain';
import DataLoader from 'dataloader';
import { collectionGroup, limit, query, where } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchDocuments } from '@/services/common/documents';
import { getSignedInUid } from '@/services/common/session';

const loaderByBackend = new WeakMap<Backend, DataLoader<string, PlanItem[]>>();

async function fetchItemsByPlaceKeys(
  { auth, firestore }: Backend,
  placeKeys: readonly string[],
): Promise<PlanItem[][]> {
  const items = await fetchDocuments<PlanItem>(
    query(
      collectionGroup(firestore, 'items'),
      where('ownerId', '==', getSignedInUid(auth)),
      where('placeKey', 'in', listUnique(placeKeys)),
      limit(PLAN_ITEM_QUERY_LIMIT),
    ),
  );
  return placeKeys.map((placeKey) => items.filter((item) => getPlaceKey(item) === placeKey));
}

/** The signed-in user's items for one place, in any plan. Calls in one tick share one query. */
export function fetchSavedItems(backend: Backend, placeKey: string): Promise<PlanItem[]> {
  const loader =
    loaderByBackend.get(backend) ??
    new DataLoader((placeKeys: readonly string[]) => fetchItemsByPlaceKeys(backend, placeKeys), {
      cache: false,
      maxBatchSize: MAX_IN_FILTER_VALUES,
    });
  loaderByBackend.set(backend, loader);
  return loader.load(placeKey);
}
