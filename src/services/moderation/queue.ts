import type { Restriction } from '@wayleaf/domain';
import { collection, limit, orderBy, query, where, type Query } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchPage, type Page, type PageCursor } from '@/services/common/documents';

const RESTRICTION_PAGE_SIZE = 20;

/** Newest first. */
export function queryOpenReports({ firestore }: Backend, reportLimit: number): Query {
  return query(
    collection(firestore, 'reports'),
    where('status', '==', 'open'),
    orderBy('createdAt', 'desc'),
    limit(reportLimit),
  );
}

export function fetchRestrictionPage(
  { firestore }: Backend,
  cursor: PageCursor | null,
): Promise<Page<Restriction>> {
  return fetchPage(collection(firestore, 'restrictions'), {
    orderField: 'createdAt',
    direction: 'desc',
    pageSize: RESTRICTION_PAGE_SIZE,
    cursor,
  });
}
