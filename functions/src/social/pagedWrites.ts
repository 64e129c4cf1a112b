import type { DocumentSnapshot, Query, Transaction } from 'firebase-admin/firestore';

import { firestore } from '../common/firestore';

export const DOCUMENTS_PER_TRANSACTION = 200;

/**
 * Passes the results of `query`, which has equality filters only, to `writePage`, one transaction a page. `writePage` reads its
 * source in that transaction, so a late or repeated event writes the current state.
 */
export async function writeInPages(
  query: Query,
  writePage: (transaction: Transaction, documents: DocumentSnapshot[]) => Promise<void>,
): Promise<void> {
  // The query runs outside the transaction, where it would lock its whole index range.
  let pageQuery = query.select().limit(DOCUMENTS_PER_TRANSACTION);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length === 0) return;
    await firestore.runTransaction(async (transaction) => {
      const snapshots = await transaction.getAll(...docs.map(({ ref }) => ref));
      await writePage(
        transaction,
        snapshots.filter(({ exists }) => exists),
      );
    });
    if (docs.length < DOCUMENTS_PER_TRANSACTION) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
