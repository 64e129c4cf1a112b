import { deleteInsightContract, searchInsightsContract, type Insight } from '@wayleaf/domain';
import {
  collection,
  doc,
  query,
  where,
  type DocumentReference,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { callFunction } from '@/services/common/callFunction';
import {
  fetchDocument,
  fetchPage,
  watchDocument,
  type Page,
  type PageCursor,
  type Subscribe,
} from '@/services/common/documents';
import { ignorePermissionDenied } from '@/services/common/errors';
import { getSignedInUid } from '@/services/common/session';

const PAGE_SIZE = 20;

function getInsightReference({ firestore }: Backend, insightId: string): DocumentReference {
  return doc(firestore, 'insights', insightId);
}

/** The rules allow a list of other users' insights only with this status filter. */
export function queryPublishedInsights(
  { firestore }: Backend,
  ...constraints: QueryConstraint[]
): Query {
  return query(
    collection(firestore, 'insights'),
    where('status', '==', 'published'),
    ...constraints,
  );
}

function omitDeleted(insight: Insight | null): Insight | null {
  return insight?.status === 'deleted' ? null : insight;
}

/** Null when the insight is missing, deleted, or hidden from this user. */
export async function fetchInsight(backend: Backend, insightId: string): Promise<Insight | null> {
  const reference = getInsightReference(backend, insightId);
  return omitDeleted(await fetchDocument<Insight>(reference).catch(ignorePermissionDenied));
}

export function watchInsight(backend: Backend, insightId: string): Subscribe<Insight | null> {
  return (onData, onError) =>
    watchDocument<Insight>(getInsightReference(backend, insightId))(
      (insight) => onData(omitDeleted(insight)),
      onError,
    );
}

/** Those of the insights that are published, in the order of `insightIds`. */
export async function fetchPublishedInsights(
  backend: Backend,
  insightIds: readonly string[],
): Promise<Insight[]> {
  const insights = await Promise.all(insightIds.map((id) => fetchInsight(backend, id)));
  return insights.filter((insight): insight is Insight => insight?.status === 'published');
}

export function fetchCityInsightPage(
  backend: Backend,
  cityId: string,
  cursor: PageCursor | null,
  pageSize = PAGE_SIZE,
): Promise<Page<Insight>> {
  return fetchPage(queryPublishedInsights(backend, where('cityId', '==', cityId)), {
    orderField: 'rankScore',
    direction: 'desc',
    pageSize,
    cursor,
  });
}

/** Newest first. The author's own list includes hidden insights. */
export function fetchAuthorInsightPage(
  backend: Backend,
  authorId: string,
  cursor: PageCursor | null,
): Promise<Page<Insight>> {
  const isAuthor = getSignedInUid(backend.auth) === authorId;
  const authorQuery = query(
    collection(backend.firestore, 'insights'),
    where('authorId', '==', authorId),
    where('status', 'in', isAuthor ? ['published', 'hidden'] : ['published']),
  );
  return fetchPage(authorQuery, {
    orderField: 'createdAt',
    direction: 'desc',
    pageSize: PAGE_SIZE,
    cursor,
  });
}

export async function searchInsights(backend: Backend, text: string): Promise<Insight[]> {
  return (await callFunction(backend, searchInsightsContract, { query: text })).insights;
}

export async function deleteInsight(backend: Backend, insightId: string): Promise<void> {
  await callFunction(backend, deleteInsightContract, { insightId });
}
