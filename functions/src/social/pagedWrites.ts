import type { Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { firestore } from '../common/firestore';

export const DOCUMENTS_PER_TRANSACTION = 200;

/**
 * Passes the results of `query` to `writePage`, one transaction a page. `writePage` reads its
 * source in that transaction, so a late or repeated event writes the current state.
 */
export async function writeInPages(
  query: Query,
  writePage: (transaction: Transaction, documents: QueryDocumentSnapshot[]) => Promise<void>,
): Promise<void> {
  let pageQuery = query.limit(DOCUMENTS_PER_TRANSACTION);
  for (;;) {
    const documents = await firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(pageQuery);
      if (docs.length > 0) await writePage(transaction, docs);
      return docs;
    });
    if (documents.length < DOCUMENTS_PER_TRANSACTION) return;
    pageQuery = pageQuery.startAfter(documents.at(-1));
  }
}
