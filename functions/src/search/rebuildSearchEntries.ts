import { iteratePages } from '../common/queryPages';
import { searchEntries, updateSearchEntry } from './searchEntries';

const CONCURRENT_ENTRY_COUNT = 20;

/** Derives every entry from its insight again, and returns the number of entries. */
export async function rebuildSearchEntries(): Promise<number> {
  let entryCount = 0;
  for await (const page of iteratePages(searchEntries.select(), CONCURRENT_ENTRY_COUNT)) {
    await Promise.all(page.map(({ id }) => updateSearchEntry(id)));
    entryCount += page.length;
  }
  return entryCount;
}
