import { CASES_BY_SET, measureAccuracy } from '../../benchmarks/geo/cases';
import { reverseGeocodeCoordinates, searchCities } from '../../functions/src/geo';
import { fetchCity } from '../../functions/src/geo/fetchCity';
import { reverseGeocode } from '../../functions/src/geo/reverseGeocoder';
import { runCallable } from '../support/callables';
import { readDocument } from '../support/database';
import { createTestUser } from '../support/users';

const ROME = { lat: 41.89, lng: 12.49 };
const OPEN_SEA = { lat: -25, lng: 80 };

let user;
beforeAll(async () => {
  user = await createTestUser();
});
afterEach(() => jest.restoreAllMocks());

test('geocodes coordinates in request order', async () => {
  const response = await runCallable(reverseGeocodeCoordinates, user, {
    coordinates: [OPEN_SEA, ROME],
  });
  expect(response.geocodeResults).toMatchObject([
    { countryCode: null, city: null },
    { countryCode: 'IT', city: { name: 'Rome' } },
  ]);
});

test.each([
  ['201 coordinates', Array(201).fill(ROME)],
  ['a latitude of 91', [{ lat: 91, lng: 0 }]],
])('refuses %s', async (_, coordinates) => {
  await expect(runCallable(reverseGeocodeCoordinates, user, { coordinates })).rejects.toMatchObject(
    {
      code: 'invalid-argument',
    },
  );
});

test('refuses a search by a signed-out caller', async () => {
  await expect(runCallable(searchCities, null, { query: 'rome' })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('refuses the eleventh search in ten seconds', async () => {
  const caller = await createTestUser();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  for (let count = 0; count < 10; count++)
    await runCallable(searchCities, caller, { query: 'rome' });
  await expect(runCallable(searchCities, caller, { query: 'rome' })).rejects.toMatchObject({
    code: 'resource-exhausted',
  });
});

test('writes a city document on first use', async () => {
  await fetchCity('3042030');
  expect(await readDocument('cities/3042030')).toMatchObject({ name: 'Vaduz', countryCode: 'LI' });
});

test('rejects an unknown city id', async () => {
  await expect(fetchCity('1')).rejects.toMatchObject({ code: 'not-found' });
});

test.each([
  ['city', 97],
  ['country', 99.5],
])('names the right %s in at least %d percent of the labelled cases', (field, minPercent) => {
  const accuracy = measureAccuracy(reverseGeocode, Object.values(CASES_BY_SET).flat());
  expect(accuracy[field]).toBeGreaterThanOrEqual(minPercent);
});
