import { isDeepStrictEqual } from 'node:util';

import { FieldPath, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { firestore } from '../common/firestore';
import type { IndexedInsight } from './insightIndex';
import { buildSearchFields } from './searchFields';

const PAGE_SIZE = 200;

/** Null when the stored fields are current, or when deletion has erased them. */
function buildUpdate(document: QueryDocumentSnapshot): { searchTerms: string[] } | null {
  const insight = document.data() as Partial<IndexedInsight>;
  if (!insight.searchTerms?.length) return null;
  const fields = buildSearchFields(insight as IndexedInsight);
  return isDeepStrictEqual(fields.searchTerms, insight.searchTerms) ? null : fields;
}

/** Rereads in a transaction, so that a concurrent edit or deletion is not overwritten. */
function rebuildDocument({ ref }: QueryDocumentSnapshot): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const current = await transaction.get(ref);
    const update = current.exists && buildUpdate(current as QueryDocumentSnapshot);
    if (update) transaction.update(ref, update);
  });
}

/** Rewrites every insight's stale search fields, and returns the number of stale insights. */
export async function rebuildSearchFields(): Promise<number> {
  const query = firestore.collection('insights').orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  let staleCount = 0;
  let page = await query.get();
  while (!page.empty) {
    const staleDocuments = page.docs.filter(buildUpdate);
    for (const document of staleDocuments) await rebuildDocument(document);
    staleCount += staleDocuments.length;
    page = await query.startAfter(page.docs.at(-1)).get();
  }
  return staleCount;
}
