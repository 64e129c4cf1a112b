import { DAY_MS } from '../common';

const RANK_HALF_LIFE_MS = 14 * DAY_MS;

/**
 * The logarithm of the feed score, less a term that is equal for all insights at any instant.
 * It therefore changes only when `saveCount` does.
 */
export function computeRankScore(createdAt: number, saveCount: number): number {
  return (createdAt * Math.LN2) / RANK_HALF_LIFE_MS + Math.log1p(Math.log1p(saveCount));
}
