import type { DocumentSnapshot, Query, Transaction } from 'firebase-admin/firestore';

import { firestore } from './firestore';
import { iteratePages } from './queryPages';

export const DOCUMENTS_PER_TRANSACTION = 200;

/**
 * Passes the results of `query`, which has equality filters only, to `writePage`, one transaction
 * a page. `writePage` reads its source in that transaction, so a late or repeated event writes the
 * current state.
 */
export async function writeInPages(
  query: Query,
  writePage: (transaction: Transaction, documents: DocumentSnapshot[]) => Promise<void>,
): Promise<void> {
  // The query runs outside the transaction, where it would lock its whole index range.
  for await (const page of iteratePages(query.select(), DOCUMENTS_PER_TRANSACTION)) {
    await firestore.runTransaction(async (transaction) => {
      const snapshots = await transaction.getAll(...page.map(({ ref }) => ref));
      await writePage(
        transaction,
        snapshots.filter(({ exists }) => exists),
      );
    });
  }
}
