import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { setUpRulesTests } from '../support/rules';

const { getDatabase, seedDocuments } = setUpRulesTests('insights');
const getReference = (uid, insightId) => doc(getDatabase(uid), 'insights', insightId);
const listInsights = (uid, ...filters) =>
  getDocs(query(collection(getDatabase(uid), 'insights'), ...filters));

beforeEach(() =>
  seedDocuments({
    'insights/published': { authorId: 'owner', status: 'published' },
    'insights/hidden': { authorId: 'owner', status: 'hidden' },
    'insights/deleted': { authorId: 'owner', status: 'deleted' },
  }),
);

test.each([
  ['other', 'published'],
  ['owner', 'hidden'],
  ['moderator', 'hidden'],
])('allows uid %s to read a %s insight', async (uid, insightId) => {
  await assertSucceeds(getDoc(getReference(uid, insightId)));
});

test.each([
  [null, 'published'],
  ['other', 'hidden'],
  ['other', 'deleted'],
])('denies uid %s reading a %s insight', async (uid, insightId) => {
  await assertFails(getDoc(getReference(uid, insightId)));
});

test('allows listing published insights', async () => {
  await assertSucceeds(listInsights('other', where('status', '==', 'published')));
});

test('allows an author to list their insights of any status', async () => {
  await assertSucceeds(listInsights('owner', where('authorId', '==', 'owner')));
});

test("denies listing another author's insights without the status filter", async () => {
  await assertFails(listInsights('other', where('authorId', '==', 'owner')));
});

describe.each(['owner', 'other', 'moderator', null])('with uid %s', (uid) => {
  test('denies creating an insight', async () => {
    await assertFails(setDoc(getReference(uid, 'new'), { authorId: uid, status: 'published' }));
  });

  test.each([{ title: 'New' }, { status: 'published' }, { saveCount: 9 }, { sponsored: true }])(
    'denies the update %j',
    async (fields) => {
      await assertFails(updateDoc(getReference(uid, 'hidden'), fields));
    },
  );

  test('denies deleting an insight', async () => {
    await assertFails(deleteDoc(getReference(uid, 'published')));
  });
});

describe.each(['owner', 'other', 'moderator', null])('the search entries, with uid %s', (uid) => {
  const getEntryReference = () => doc(getDatabase(uid), 'searchEntries/published');

  test('denies reading', async () => {
    await assertFails(getDoc(getEntryReference()));
  });

  test('denies writing', async () => {
    await assertFails(setDoc(getEntryReference(), { authorId: uid }));
  });
});
