import type { Page, PageCursor } from './documents';

/** Fetches every page in order, and returns the items of all of them. */
export async function fetchAllItems<Item>(
  fetchPage: (cursor: PageCursor | null) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: PageCursor | null = null;
  do {
    const page: Page<Item> = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
