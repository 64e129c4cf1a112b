import {
  isActiveUser,
  isTripPublic,
  toUserSummary,
  type FeedEntry,
  type Insight,
  type Trip,
  type UserSummary,
} from '@wayleaf/domain';
import { collection, query, where } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchPage, type Page, type PageCursor } from '@/services/common/documents';
import { fetchPublishedInsights } from '@/services/insights/insights';
import { fetchTrip } from '@/services/trips/trips';

import { fetchProfiles } from './travelers';

const PAGE_SIZE = 20;

export type FeedPost = FeedEntry & ({ insight: Insight } | { trip: Trip; owner: UserSummary });

/** Null when the content is no longer public, which its entry reflects only after a trigger. */
async function fetchPost(backend: Backend, entry: FeedEntry): Promise<FeedPost | null> {
  if (entry.contentType === 'insight') {
    const [insight] = await fetchPublishedInsights(backend, [entry.contentId]);
    return insight ? { ...entry, insight } : null;
  }
  const [trip, [owner]] = await Promise.all([
    fetchTrip(backend, entry.contentId),
    fetchProfiles(backend, [entry.followeeId]),
  ]);
  // The rules refuse these trips to travelers, but let a moderator read some of them.
  if (!trip || !isTripPublic(trip) || trip.ownerId !== owner?.id || !isActiveUser(owner)) {
    return null;
  }
  return { ...entry, trip, owner: toUserSummary(owner) };
}

/** Newest first. A page reads its entries and their content, and no follow. */
export async function fetchFollowingFeedPage(
  backend: Backend,
  uid: string,
  cursor: PageCursor | null,
): Promise<Page<FeedPost>> {
  const { items, nextCursor } = await fetchPage<FeedEntry>(
    query(collection(backend.firestore, 'feedEntries'), where('followerId', '==', uid)),
    { orderField: 'publishedAt', direction: 'desc', pageSize: PAGE_SIZE, cursor },
  );
  const posts = await Promise.all(items.map((entry) => fetchPost(backend, entry)));
  return { items: posts.filter((post) => post !== null), nextCursor };
}
