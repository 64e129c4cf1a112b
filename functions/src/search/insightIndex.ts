import type { Insight } from '@wayleaf/domain';
import { FieldPath, type Query } from 'firebase-admin/firestore';

import { firestore, toEntity } from '../common/firestore';
import { GLOBAL_SCOPE, searchEntries, type SearchEntry } from './searchEntries';

/** The published insights of one city, or of all. */
export interface InsightIndex {
  countEntries: (term: string) => Promise<number>;
  /** Best match for `term` first. */
  fetchEntries: (term: string, limit: number) => Promise<SearchEntry[]>;
  /** Keeps the order, and omits an insight that has left `published` since its entry was written. */
  fetchInsights: (entries: SearchEntry[]) => Promise<Insight[]>;
  /** Highest `rankScore` first. */
  fetchTopInsights: (limit: number) => Promise<Insight[]>;
}

/** Firestore bills a count as one read per 1,000 index entries, so this bounds it at 5 reads. */
const MAX_COUNTED_ENTRIES = 5000;
const ENTRY_FIELDS = ['authorId', 'title', 'body', 'placeName', 'category', 'rankScore', 'city'];

const insights = firestore.collection('insights');

/** Null `cityId` covers every city. */
export function createInsightIndex(cityId: string | null): InsightIndex {
  const queryEntries = (term: string): Query =>
    searchEntries.orderBy(new FieldPath('termScores', cityId ?? GLOBAL_SCOPE, term), 'desc');
  return {
    async countEntries(term) {
      const snapshot = await queryEntries(term).limit(MAX_COUNTED_ENTRIES).count().get();
      return snapshot.data().count;
    },
    async fetchEntries(term, limit) {
      const { docs } = await queryEntries(term)
        .select(...ENTRY_FIELDS)
        .limit(limit)
        .get();
      return docs.map((document) => toEntity<SearchEntry>(document));
    },
    async fetchInsights(entries) {
      if (entries.length === 0) return [];
      const snapshots = await firestore.getAll(...entries.map(({ id }) => insights.doc(id)));
      return snapshots
        .map((snapshot) => toEntity<Insight>(snapshot))
        .filter(({ status }) => status === 'published');
    },
    async fetchTopInsights(limit) {
      const published = insights.where('status', '==', 'published');
      const query = cityId ? published.where('cityId', '==', cityId) : published;
      const { docs } = await query.orderBy('rankScore', 'desc').limit(limit).get();
      return docs.map((document) => toEntity<Insight>(document));
    },
  };
}
