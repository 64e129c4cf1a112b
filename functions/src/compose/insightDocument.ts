import {
  computeRankScore,
  listMapTileIds,
  toCitySummary,
  toUserSummary,
  type Insight,
} from '@wayleaf/domain';

import { buildSearchFields } from '../search/searchFields';
import type { VisitFields } from './visits';

type InsightSource = Omit<Insight, 'id' | 'authorId' | 'cityId' | 'rankScore'> & VisitFields;

/** The fields of `insights/{insightId}`: `source` and everything that is derived from it. */
export function buildInsightDocument(source: InsightSource): Record<string, unknown> {
  return {
    ...source,
    ...buildSearchFields(source),
    authorId: source.author.id,
    author: toUserSummary(source.author),
    cityId: source.city.id,
    city: toCitySummary(source.city),
    mediaIds: source.media.map(({ mediaId }) => mediaId),
    mapTileIds: listMapTileIds(source),
    rankScore: computeRankScore(source.createdAt, source.saveCount),
    createdAt: new Date(source.createdAt),
  };
}
