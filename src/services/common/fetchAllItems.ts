import type { Page, PageCursor } from './documents';

/** Fetches every page in order. */
export async function fetchAllPages<Result extends { nextCursor: unknown }>(
  fetchPage: (cursor: Result['nextCursor'] | null) => Promise<Result>,
): Promise<Result[]> {
  const pages: Result[] = [];
  let cursor: Result['nextCursor'] | null = null;
  do {
    const page: Result = await fetchPage(cursor);
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
}

export async function fetchAllItems<Item>(
  fetchPage: (cursor: PageCursor | null) => Promise<Page<Item>>,
): Promise<Item[]> {
  return (await fetchAllPages<Page<Item>>(fetchPage)).flatMap(({ items }) => items);
}
