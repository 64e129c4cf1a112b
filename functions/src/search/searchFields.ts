// SCAFFOLD (assistant)
import type { Insight } from '@wayleaf/domain';

/** The fields that every write of an insight's text must store, so that search finds it. */
export function buildSearchFields(
  _insight: Pick<Insight, 'title' | 'body' | 'placeName' | 'category' | 'city'>,
): { searchTerms: string[] } {
  return { searchTerms: [] };
}
