import type { Insight } from '@wayleaf/domain';
import type { Query } from 'firebase-admin/firestore';

import { firestore, toEntity } from '../common/firestore';

export type IndexedInsight = Insight & { searchTerms: string[] };

/** Published insights by term. Null `terms` selects all; otherwise any one term must match. */
export interface InsightIndex {
  countInsights: (terms: string[] | null) => Promise<number>;
  /** Highest `rankScore` first. */
  fetchInsights: (terms: string[] | null, limit: number) => Promise<IndexedInsight[]>;
}

/** Firestore bills a count as one read per 1,000 entries, so this bounds it at 5 reads. */
const MAX_COUNTED_INSIGHTS = 5000;

/** Null `cityId` covers every city. */
export function createInsightIndex(cityId: string | null): InsightIndex {
  function buildQuery(terms: string[] | null): Query {
    let query = firestore.collection('insights').where('status', '==', 'published');
    if (cityId) query = query.where('cityId', '==', cityId);
    if (terms) query = query.where('searchTerms', 'array-contains-any', terms);
    return query.orderBy('rankScore', 'desc');
  }
  return {
    async countInsights(terms) {
      const snapshot = await buildQuery(terms).limit(MAX_COUNTED_INSIGHTS).count().get();
      return snapshot.data().count;
    },
    async fetchInsights(terms, limit) {
      const { docs } = await buildQuery(terms).limit(limit).get();
      return docs.map((document) => toEntity<IndexedInsight>(document));
    },
  };
}
