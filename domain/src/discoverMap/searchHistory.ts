import type { City, CitySummary } from '../geo';

const SEARCH_HISTORY_MAX_COUNT = 10;

/** Stored on the device only. `city` lets an entry be opened offline. */
export interface SearchHistoryEntry {
  query: string;
  cityId: string;
  city: City | CitySummary;
  /** Epoch milliseconds. */
  at: number;
}

/** Returns the history, newest first, with one entry for each city. */
export function addSearchHistoryEntry(
  history: readonly SearchHistoryEntry[],
  city: City | CitySummary,
  at: number,
): SearchHistoryEntry[] {
  const otherEntries = history.filter(({ cityId }) => cityId !== city.id);
  const entry = { query: city.name, cityId: city.id, city, at };
  return [entry, ...otherEntries].slice(0, SEARCH_HISTORY_MAX_COUNT);
}
