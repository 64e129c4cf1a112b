import { getCityGuide } from '../../functions/src/guides';
import { runCallable } from '../support/callables';
import { readDocument, writeDocument } from '../support/database';
import { createTestUser } from '../support/users';

const TOKYO_ID = '1850147';
const COIMBRA_ID = '2740637';
const BRAGA_ID = '2742032';

let user;
beforeAll(async () => {
  user = await createTestUser();
});

const fetchGuide = (cityId) => runCallable(getCityGuide, user, { cityId });

test("returns the specification's CityGuide fields", async () => {
  expect(await fetchGuide(TOKYO_ID)).toMatchObject({
    cityId: TOKYO_ID,
    currencyCode: 'JPY',
    sections: {
      culture: expect.any(String),
      transport: expect.any(String),
      entry: expect.any(String),
      emergency: 'Police: 110. Ambulance and fire: 119.',
    },
    phrases: expect.arrayContaining([
      { english: 'Thank you', local: 'ありがとう', pronunciation: 'arigatō' },
    ]),
    updatedAt: expect.any(Number),
  });
});

test('keeps the stored guide while the content is unchanged', async () => {
  await fetchGuide(COIMBRA_ID);
  await writeDocument(`cityGuides/${COIMBRA_ID}`, { updatedAt: new Date(1000) });

  expect((await fetchGuide(COIMBRA_ID)).updatedAt).toBe(1000);
});

test('replaces a stored guide whose content has changed', async () => {
  await writeDocument(`cityGuides/${BRAGA_ID}`, { currencyCode: 'PTE', contentHash: 'outdated' });

  await fetchGuide(BRAGA_ID);

  expect((await readDocument(`cityGuides/${BRAGA_ID}`)).currencyCode).toBe('EUR');
});

test.each([
  ['0', 'not-found'],
  ['a/b', 'invalid-argument'],
])('rejects cityId %j with %s', async (cityId, code) => {
  await expect(fetchGuide(cityId)).rejects.toMatchObject({ code });
});

test('rejects a signed-out caller', async () => {
  await expect(runCallable(getCityGuide, null, { cityId: TOKYO_ID })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
