import { formatCityLocation } from './city';
import {
  COUNTRIES,
  findCountry,
  getCountryFlag,
  getWorldSharePercent,
  searchCountries,
} from './countries';
import { isInBoundingBox } from './region';

test('lists the 249 ISO 3166-1 countries and Kosovo', () => {
  expect(COUNTRIES).toHaveLength(250);
});

test.each([
  [' PORTU ', 'PT'],
  ['usa', 'US'],
  ['uk', 'GB'],
  ['turkey', 'TR'],
  ['Deutschland', 'DE'],
  ["cote d'ivoire", 'CI'],
  ['zealand', 'NZ'],
])('the search "%s" returns %s first', (query, code) => {
  expect(searchCountries(query)[0].code).toBe(code);
});

test('an empty search returns all countries', () => {
  expect(searchCountries('')).toEqual(COUNTRIES);
});

test('builds a flag from regional indicators', () => {
  expect(getCountryFlag('JP')).toBe('🇯🇵');
});

test('the bounds of France exclude French Guiana', () => {
  expect(isInBoundingBox({ lat: 4.9, lng: -52.3 }, findCountry('FR').bbox)).toBe(false);
});

test.each([
  [0, 0],
  [1, 1],
  [14, 7],
  [250, 100],
])('%d countries are %d percent of the world', (countryCount, percent) => {
  const codes = COUNTRIES.slice(0, countryCount).map(({ code }) => code);
  expect(getWorldSharePercent(codes)).toBe(percent);
});

test.each([
  [{ name: 'Rome', region: 'Lazio', countryCode: 'IT' }, 'Lazio, Italy'],
  [{ name: 'Lisbon', region: 'Lisbon', countryCode: 'PT' }, 'Lisbon, Portugal'],
  [{ name: 'Singapore', region: null, countryCode: 'SG' }, 'Singapore'],
])('formats the location of %j as "%s"', (city, location) => {
  expect(formatCityLocation(city)).toBe(location);
});
