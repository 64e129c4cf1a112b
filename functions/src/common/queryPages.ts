import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const DEFAULT_PAGE_SIZE = 300;

/** Yields all results of `query`, which has no order or range filter, in non-empty pages. */
export async function* iteratePages(
  query: Query,
  pageSize = DEFAULT_PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < pageSize) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
