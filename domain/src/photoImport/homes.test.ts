import { findHomes, isNearHome } from './homes';

const LONDON = { lat: 51.51, lng: -0.12 };

const buildPhotos = (days) => days.map((day) => ({ ...LONDON, takenAt: Date.UTC(2020, 0, day) }));

test('a place with one photo a month is a home', () => {
  expect(findHomes(buildPhotos([1, 31, 61, 91, 121, 151, 181, 211]))).toEqual([LONDON]);
});

test('a holiday of 30 days is no home', () => {
  expect(findHomes(buildPhotos(Array.from({ length: 30 }, (_, index) => index + 1)))).toEqual([]);
});

test('a place that is visited once a year is no home', () => {
  expect(findHomes(buildPhotos(Array.from({ length: 10 }, (_, year) => year * 365)))).toEqual([]);
});

test.each([
  ['Watford', { lat: 51.66, lng: -0.4 }, true],
  ['Brighton', { lat: 50.82, lng: -0.14 }, false],
])('isNearHome for %s and a home in London', (_, coordinate, expected) => {
  expect(isNearHome(coordinate, [LONDON])).toBe(expected);
});
