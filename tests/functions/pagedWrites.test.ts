import { firestore } from '../../functions/src/common/firestore';
import { DOCUMENTS_PER_TRANSACTION, writeInPages } from '../../functions/src/common/pagedWrites';
import { createTestId } from '../support/database';

test('writeInPages visits every result once while it deletes them', async () => {
  const records = firestore.collection(createTestId('pagedWrites'));
  const batch = firestore.batch();
  for (let index = 0; index <= DOCUMENTS_PER_TRANSACTION; index++) batch.set(records.doc(), {});
  await batch.commit();
  const pageSizes = [];
  await writeInPages(records, async (transaction, page) => {
    pageSizes.push(page.length);
    for (const { ref } of page) transaction.delete(ref);
  });

  expect(pageSizes).toEqual([200, 1]);
});
