import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { setUpRulesTests } from '../support/rules';

const { getDatabase, seedDocuments } = setUpRulesTests('guides');
const getGuideReference = (uid, cityId = 'tokyo') => doc(getDatabase(uid), 'cityGuides', cityId);

beforeEach(() => seedDocuments({ 'cityGuides/tokyo': { currencyCode: 'JPY' } }));

test('allows a signed-in user to read a guide', async () => {
  await assertSucceeds(getDoc(getGuideReference('owner')));
});

test('denies a signed-out read', async () => {
  await assertFails(getDoc(getGuideReference(null)));
});

test('denies listing the guides', async () => {
  await assertFails(getDocs(collection(getDatabase('owner'), 'cityGuides')));
});

describe.each(['owner', 'moderator', null])('with uid %s', (uid) => {
  test('denies creating a guide', async () => {
    await assertFails(setDoc(getGuideReference(uid, 'kyoto'), { currencyCode: 'JPY' }));
  });

  test('denies updating a guide', async () => {
    await assertFails(updateDoc(getGuideReference(uid), { currencyCode: 'EUR' }));
  });

  test('denies deleting a guide', async () => {
    await assertFails(deleteDoc(getGuideReference(uid)));
  });
});
