import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';

import { firestore } from '../../common/firestore';
import { iteratePages } from '../../common/queryPages';

export async function deleteDocuments(documents: DocumentSnapshot[]): Promise<void> {
  const batch = firestore.batch();
  for (const { ref } of documents) batch.delete(ref);
  await batch.commit();
}

export async function deleteQueryResults(query: Query): Promise<void> {
  for await (const page of iteratePages(query.select())) await deleteDocuments(page);
}
