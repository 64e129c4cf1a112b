import fc from 'fast-check';

import { addCalendarDays } from '../common';
import { computeTravelStats } from './computeTravelStats';
import { EMPTY_TRAVEL_STATS, selectStatsPeriod } from './travelStats';

const LISBON = { id: 'lisbon', name: 'Lisbon', countryCode: 'PT', lat: 38.73, lng: -9.15 };
const PORTO = { id: 'porto', name: 'Porto', countryCode: 'PT', lat: 41.15, lng: -8.61 };
const ROME = { id: 'rome', name: 'Rome', countryCode: 'IT', lat: 41.89, lng: 12.51 };

function createTrip(startDate, endDate, cities = [LISBON]) {
  const countryCodes = [...new Set(cities.map((city) => city.countryCode))];
  return { startDate, endDate, cities, countryCodes, photoCount: 10 };
}

const TRIPS = [
  createTrip('2025-03-01', '2025-03-02', [ROME]),
  createTrip('2025-06-01', '2025-06-03'),
  createTrip('2026-05-01', '2026-05-05', [LISBON, PORTO, LISBON]),
];

test('gives empty stats for no trips', () => {
  expect(computeTravelStats([])).toEqual(EMPTY_TRAVEL_STATS);
});

test('totals distinct countries and cities, and sums the rest', () => {
  expect(computeTravelStats(TRIPS).totals).toEqual({
    countryCount: 2,
    cityCount: 3,
    tripCount: 3,
    photoCount: 30,
    dayCount: 10,
    distanceKm: 546,
  });
});

test('counts a city once for each trip, most visited first', () => {
  const counts = computeTravelStats(TRIPS).cities.map((city) => [city.name, city.tripCount]);
  expect(counts).toEqual([
    ['Lisbon', 2],
    ['Porto', 1],
    ['Rome', 1],
  ]);
});

test('narrows totals and places to one year', () => {
  expect(selectStatsPeriod(computeTravelStats(TRIPS), '2026')).toMatchObject({
    totals: { countryCount: 1, cityCount: 2, tripCount: 1, dayCount: 5 },
    countries: [{ countryCode: 'PT', tripCount: 1 }],
  });
});

test('splits the days of a trip across New Year between the years', () => {
  expect(computeTravelStats([createTrip('2025-12-30', '2026-01-03')]).totalsByYear).toMatchObject({
    2025: { tripCount: 1, dayCount: 2 },
    2026: { tripCount: 0, dayCount: 3 },
  });
});

test('counts each day away once, however the trips overlap', () => {
  const dayRanges = fc.array(fc.tuple(fc.nat(90), fc.nat(20)));
  fc.assert(
    fc.property(dayRanges, (ranges) => {
      const trips = ranges.map(([offset, length]) =>
        createTrip(
          addCalendarDays('2023-12-01', offset),
          addCalendarDays('2023-12-01', offset + length),
        ),
      );
      const days = ranges.flatMap(([offset, length]) =>
        Array.from({ length: length + 1 }, (_, index) => offset + index),
      );
      expect(computeTravelStats(trips).totals.dayCount).toBe(new Set(days).size);
    }),
    { seed: 1 },
  );
});
