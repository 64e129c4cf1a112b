import { execFileSync } from 'node:child_process';

import { getOpeningDay, listPlanDays } from './planDates';
import { groupPlansByCity } from './planList';
import { formatPlanCountdown, formatPlanSummary } from './planText';

const PLAN = { startDate: '2027-03-12', days: 3 };

/** A process reads its time zone at start, and Jest's `process.env` is a copy. */
function listDatesInTimeZone(timeZone, plan) {
  const script = `
    const { getPlanDayDate, listPlanDays } = require(${JSON.stringify(`${__dirname}/planDates`)});
    const plan = ${JSON.stringify(plan)};
    console.log(JSON.stringify(listPlanDays(plan).map((day) => getPlanDayDate(plan, day))));`;
  const options = { env: { ...process.env, TZ: timeZone } };
  return JSON.parse(execFileSync(process.execPath, ['-r', 'tsx/cjs', '-e', script], options));
}

test.each([
  ['UTC-11', 'Pacific/Pago_Pago'],
  ['UTC+14', 'Pacific/Kiritimati'],
  ['a zone whose clocks change', 'Europe/Lisbon'],
])('four days have the same four dates in %s', (_, timeZone) => {
  expect(listDatesInTimeZone(timeZone, { startDate: '2027-10-29', days: 4 })).toEqual([
    '2027-10-29',
    '2027-10-30',
    '2027-10-31',
    '2027-11-01',
  ]);
});

test('a one-day plan has one day', () => {
  expect(listPlanDays({ days: 1 })).toEqual([1]);
});

test.each([
  ['today during the trip', '2027-03-14', [{ day: 2 }], 3],
  ['its first day with items after the trip', '2027-03-15', [{ day: null }, { day: 2 }], 2],
  ['"No day" when no item has a day', '2027-01-01', [{ day: null }], null],
  ['day 1 when it is empty', '2027-01-01', [], 1],
])('a plan opens on %s', (_, today, items, expectedDay) => {
  expect(getOpeningDay(PLAN, items, today)).toBe(expectedDay);
});

test.each([
  ['2027-01-10', 'In 61 days'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-13', 'Today: day 2 of 3'],
  ['2027-03-15', null],
])('the countdown on %s is %s', (today, expectedText) => {
  expect(formatPlanCountdown(PLAN, today)).toBe(expectedText);
});

test.each([
  ['2027-03-12', 'Mar 12 – 14 · 1 place'],
  ['2026-03-12', 'Mar 12 – 14, 2026 · 1 place'],
  [null, '3 days · 1 place'],
])('the summary for start date %s is %s', (startDate, expectedText) => {
  expect(formatPlanSummary({ startDate, days: 3, itemCount: 1 }, '2027-01-10')).toBe(expectedText);
});

test('the city of the next trip is listed first', () => {
  const plans = [
    { id: 'past', city: { id: 'rome' }, startDate: '2026-05-01', days: 2 },
    { id: 'undated', city: { id: 'lisbon' }, startDate: null, days: 2 },
    { id: 'later', city: { id: 'porto' }, startDate: '2027-09-01', days: 2 },
    { id: 'next', city: { id: 'lisbon' }, startDate: '2027-02-01', days: 2 },
  ];
  const groups = groupPlansByCity(plans, '2027-01-10').map((group) => group.map(({ id }) => id));
  expect(groups).toEqual([['next', 'undated'], ['later'], ['past']]);
});
