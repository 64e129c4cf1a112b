import {
  computeMapTileIds,
  computeRankScore,
  toCitySummary,
  toUserSummary,
  type Insight,
} from '@wayleaf/domain';

import type { VisitFields } from './visits';

type InsightSource = Omit<Insight, 'id' | 'authorId' | 'cityId' | 'rankScore'> & VisitFields;

export type InsightDocument = Omit<Insight, 'id' | 'createdAt'> & {
  mediaIds: string[];
  mapTileIds: Record<string, string>;
  createdAt: Date;
};

/** The fields of `insights/{insightId}`: `source` and everything that is derived from it. */
export function buildInsightDocument(source: InsightSource): InsightDocument {
  return {
    ...source,
    authorId: source.author.id,
    author: toUserSummary(source.author),
    cityId: source.city.id,
    city: toCitySummary(source.city),
    mediaIds: source.media.map(({ mediaId }) => mediaId),
    mapTileIds: computeMapTileIds(source),
    rankScore: computeRankScore(source.createdAt, source.saveCount),
    createdAt: new Date(source.createdAt),
  };
}
