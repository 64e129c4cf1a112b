import type { Insight } from '@wayleaf/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { firestore, toEntity } from '../common/firestore';
import { hasChangedFields, type DocumentChange } from '../common/snapshots';
import { computeTermScores } from './searchFields';

/** What ranking and the block check need of a published insight. It has the insight's id. */
export type SearchEntry = Pick<
  Insight,
  'id' | 'authorId' | 'title' | 'body' | 'placeName' | 'category' | 'rankScore'
> & { city: { name: string } };

type EntrySource = Omit<SearchEntry, 'id'> & Pick<Insight, 'city' | 'status'>;

/** The key of `termScores` for a search in every city. The other key is the insight's city id. */
export const GLOBAL_SCOPE = 'global';

export const searchEntries = firestore.collection('searchEntries');

/**
 * The fields of `searchEntries/{insightId}`. Firestore indexes every subfield of `termScores`, so
 * ordering by `termScores.{scope}.{term}` lists the insights with that term, best match first.
 */
export function buildSearchEntry(insight: EntrySource): object {
  const { authorId, title, body, placeName, category, rankScore, city } = insight;
  const termScores = computeTermScores(insight);
  return {
    authorId,
    title,
    body,
    placeName,
    category,
    rankScore,
    city: { name: city.name },
    termScores: { [GLOBAL_SCOPE]: termScores, [city.id]: termScores },
  };
}

/** Only a published insight has an entry. */
export function writeSearchEntry(
  transaction: Transaction,
  insightId: string,
  insight: EntrySource,
): void {
  const reference = searchEntries.doc(insightId);
  if (insight.status === 'published') transaction.set(reference, buildSearchEntry(insight));
  else transaction.delete(reference);
}

/** Writes or deletes the entry to match the insight's current document. */
export function updateSearchEntry(insightId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(`insights/${insightId}`));
    writeSearchEntry(transaction, insightId, toEntity<Insight>(snapshot));
  });
}

/** `publishInsight` writes the entry with the text, so only the other sources need a trigger. */
export async function updateSearchEntryOnChange(change: DocumentChange): Promise<void> {
  if (change.before.exists && hasChangedFields(change, ['status', 'rankScore'])) {
    await updateSearchEntry(change.after.id);
  }
}
