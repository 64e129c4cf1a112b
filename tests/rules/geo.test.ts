import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { setUpRulesTests } from '../support/rules';

const { getDatabase, seedDocuments } = setUpRulesTests('geo');
const getCity = (uid, cityId = '3169070') => doc(getDatabase(uid), 'cities', cityId);

beforeEach(() => seedDocuments({ 'cities/3169070': { name: 'Rome', countryCode: 'IT' } }));

test('a signed-in user reads a city', () => assertSucceeds(getDoc(getCity('other'))));

test('a signed-out visitor cannot read a city', () => assertFails(getDoc(getCity(null))));

test('cities cannot be listed', () =>
  assertFails(getDocs(collection(getDatabase('other'), 'cities'))));

describe.each(['other', 'moderator', null])('user %s', (uid) => {
  test('cannot create a city', () => assertFails(setDoc(getCity(uid, '1'), { name: 'Atlantis' })));

  test('cannot update a city', () => assertFails(updateDoc(getCity(uid), { name: 'Roma' })));

  test('cannot delete a city', () => assertFails(deleteDoc(getCity(uid))));
});
