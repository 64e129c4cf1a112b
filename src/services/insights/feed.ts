import {
  FEED_PAGE_SIZE,
  mergeFeedPage,
  type FeedCursor,
  type FeedGroup,
  type FeedOptions,
  type FeedPage,
  type Insight,
} from '@wayleaf/domain';
import { where } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchPage } from '@/services/common/documents';

import { queryPublishedInsights } from './insights';

export async function fetchFeedGroup(
  backend: Backend,
  { categories, after }: FeedGroup,
): Promise<Insight[]> {
  const groupQuery = queryPublishedInsights(backend, where('category', 'in', categories));
  const { items } = await fetchPage<Insight>(groupQuery, {
    orderField: 'rankScore',
    direction: 'desc',
    pageSize: FEED_PAGE_SIZE,
    cursor: after && { id: after.id, value: after.rankScore },
  });
  return items;
}

export function fetchFeedPage(
  backend: Backend,
  options: FeedOptions,
  cursor: FeedCursor | null,
): Promise<FeedPage<Insight>> {
  return mergeFeedPage(options, cursor, (group) => fetchFeedGroup(backend, group));
}
