import { callFunction } from '@/services/common/callFunction';

import { createGeocoder } from './geocoder';

jest.mock('@/services/common/callFunction', () => ({ callFunction: jest.fn() }));

const ROME = { lat: 41.8902, lng: 12.4922 };
const SYDNEY = { lat: -33.8568, lng: 151.2153 };

function createStorage() {
  const rows = new Map();
  return {
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
  };
}

const listRequests = () => callFunction.mock.calls.map(([, , request]) => request);
const toResult = ({ lat }) => ({ countryCode: lat > 0 ? 'IT' : 'AU', city: null });

beforeEach(() => {
  jest.useFakeTimers();
  callFunction
    .mockReset()
    .mockImplementation(async (_backend, _contract, { coordinates }) =>
      coordinates ? { geocodeResults: coordinates.map(toResult) } : { cities: [] },
    );
});
afterEach(() => jest.useRealTimers());

test('sends unique rounded coordinates in one request', async () => {
  await createGeocoder({}, createStorage()).geocodeCoordinates([
    ROME,
    SYDNEY,
    { ...ROME, lat: 41.891 },
  ]);
  expect(listRequests()).toEqual([
    {
      coordinates: [
        { lat: 41.89, lng: 12.49 },
        { lat: -33.86, lng: 151.22 },
      ],
    },
  ]);
});

test('returns a result for each coordinate in order', async () => {
  const results = await createGeocoder({}, createStorage()).geocodeCoordinates([
    ROME,
    SYDNEY,
    ROME,
  ]);
  expect(results.map(({ countryCode }) => countryCode)).toEqual(['IT', 'AU', 'IT']);
});

test('answers from storage after a restart', async () => {
  const storage = createStorage();
  await createGeocoder({}, storage).geocodeCoordinates([ROME]);
  await createGeocoder({}, storage).geocodeCoordinates([ROME]);
  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('returns every result of a batch that is larger than the cache', async () => {
  const coordinates = Array.from({ length: 2100 }, (_, index) => ({ lat: 1, lng: index / 100 }));
  const results = createGeocoder({}, createStorage()).geocodeCoordinates(coordinates);
  await jest.runAllTimersAsync();
  expect(await results).toEqual(Array(2100).fill({ countryCode: 'IT', city: null }));
});

test('starts searches one second apart', async () => {
  const geocoder = createGeocoder({}, createStorage());
  const startedAt = Date.now();
  const offsetsMs = [];
  callFunction.mockImplementation(async () => {
    offsetsMs.push(Date.now() - startedAt);
    return { cities: [] };
  });
  for (const query of ['ro', 'rom', 'rome']) void geocoder.searchCities(query);
  await jest.runAllTimersAsync();
  expect(offsetsMs).toEqual([0, 1000, 2000]);
});

test('drops a search that is aborted while it waits', async () => {
  const geocoder = createGeocoder({}, createStorage());
  const controller = new AbortController();
  const searches = Promise.allSettled([
    geocoder.searchCities('ro'),
    geocoder.searchCities('rom', controller.signal),
    geocoder.searchCities('rome'),
  ]);
  controller.abort();
  await jest.runAllTimersAsync();
  await searches;
  expect(listRequests()).toEqual([{ query: 'ro' }, { query: 'rome' }]);
});

test('caches a search whatever its case and spacing', async () => {
  const geocoder = createGeocoder({}, createStorage());
  await geocoder.searchCities('rome');
  await geocoder.searchCities(' ROME ');
  expect(callFunction).toHaveBeenCalledTimes(1);
});
