import { isInBoundingBox, toBoundingBox } from '../geo';
import { getTravelMapRegion, groupCountriesByContinent } from './visitedPlaces';

const LISBON = { countryCode: 'PT', lat: 38.73, lng: -9.15 };
const ROME = { countryCode: 'IT', lat: 41.89, lng: 12.51 };
const CAIRO = { countryCode: 'EG', lat: 30.06, lng: 31.25 };
const TOKYO = { countryCode: 'JP', lat: 35.69, lng: 139.69 };

function listVisibleCities(cities) {
  const bbox = toBoundingBox(getTravelMapRegion({ countries: cities, cities }));
  return cities.filter((city) => isInBoundingBox(city, bbox));
}

test('the continent with the most countries comes first', () => {
  expect(groupCountriesByContinent([TOKYO, LISBON, ROME])).toEqual([
    { continent: 'Europe', countries: [LISBON, ROME] },
    { continent: 'Asia', countries: [TOKYO] },
  ]);
});

test('the map opens on every city when they fit', () => {
  expect(listVisibleCities([LISBON, ROME, CAIRO])).toEqual([LISBON, ROME, CAIRO]);
});

test('the map opens on the most visited continent when the cities span too far', () => {
  expect(listVisibleCities([TOKYO, LISBON, ROME])).toEqual([LISBON, ROME]);
});

test('the map opens on a country that has no visited city', () => {
  const region = getTravelMapRegion({ countries: [{ countryCode: 'IS' }], cities: [] });
  expect(Math.round(region.lat)).toBe(65);
});
