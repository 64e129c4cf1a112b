import { CATEGORIES, type Category } from '../common';
import type { Insight } from './insight';

export const FEED_PAGE_SIZE = 20;
const INTEREST_BOOST = 1.5;

type RankedInsight = Pick<Insight, 'id' | 'category' | 'rankScore'>;

export interface FeedOptions {
  interests: readonly Category[];
  /** The selected chip; null lists every category. */
  category: Category | null;
}

/** Categories with the same boost, whose order by `rankScore` is therefore their feed order. */
export interface FeedGroup {
  categories: Category[];
  /** The last of the group's insights that a page has listed. */
  after: Pick<Insight, 'id' | 'rankScore'> | null;
}

/** The groups that may have further insights. */
export type FeedCursor = FeedGroup[];

export interface FeedPage<Item> {
  items: Item[];
  nextCursor: FeedCursor | null;
}

function createFeedCursor({ interests, category }: FeedOptions): FeedCursor {
  const listedCategories = category ? [category] : CATEGORIES;
  return [
    listedCategories.filter((candidate) => interests.includes(candidate)),
    listedCategories.filter((candidate) => !interests.includes(candidate)),
  ]
    .filter((categories) => categories.length > 0)
    .map((categories) => ({ categories, after: null }));
}

function getFeedScore(insight: RankedInsight, interests: readonly Category[]): number {
  return insight.rankScore + (interests.includes(insight.category) ? Math.log(INTEREST_BOOST) : 0);
}

/**
 * Merges one page of the feed. `fetchGroup` returns a group's next `FEED_PAGE_SIZE` insights by
 * descending `rankScore`, so a page costs at most twice that many reads.
 */
export async function mergeFeedPage<Item extends RankedInsight>(
  options: FeedOptions,
  cursor: FeedCursor | null,
  fetchGroup: (group: FeedGroup) => Promise<Item[]>,
): Promise<FeedPage<Item>> {
  const groups = cursor ?? createFeedCursor(options);
  const candidatesByGroup = await Promise.all(groups.map(fetchGroup));
  // The sort is stable, so the page holds a prefix of each group's candidates.
  const items = candidatesByGroup
    .flat()
    .sort((a, b) => getFeedScore(b, options.interests) - getFeedScore(a, options.interests))
    .slice(0, FEED_PAGE_SIZE);

  const nextGroups = groups.flatMap((group, index): FeedGroup[] => {
    const candidates = candidatesByGroup[index];
    const listedItems = candidates.filter((candidate) => items.includes(candidate));
    if (candidates.length < FEED_PAGE_SIZE && listedItems.length === candidates.length) return [];
    const lastItem = listedItems.at(-1);
    if (!lastItem) return [group];
    return [{ ...group, after: { id: lastItem.id, rankScore: lastItem.rankScore } }];
  });
  return { items, nextCursor: nextGroups.length > 0 ? nextGroups : null };
}
