// SCAFFOLD (insights)
import type { Insight } from '@wayleaf/domain';

/** Those of the insights that are published and not blocked, in the order of the ids. Mirrored. */
export function useInsightsByIds(_insightIds: string[]): Insight[] {
  return [];
}
