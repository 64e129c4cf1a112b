import { DAY_MS, formatCalendarDate, formatQuantity, HOUR_MS, MINUTE_MS } from '../common';

const AGE_UNITS = [
  { name: 'year', durationMs: 365 * DAY_MS },
  { name: 'month', durationMs: 30 * DAY_MS },
  { name: 'week', durationMs: 7 * DAY_MS },
  { name: 'day', durationMs: DAY_MS },
  { name: 'hour', durationMs: HOUR_MS },
  { name: 'minute', durationMs: MINUTE_MS },
];

/** Returns "2 days ago". Hermes has no `Intl.RelativeTimeFormat`. */
export function formatPostAge(createdAt: number, now = Date.now()): string {
  const ageMs = now - createdAt;
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (!unit) return 'just now';
  return `${formatQuantity(Math.floor(ageMs / unit.durationMs), unit.name)} ago`;
}

/** Returns "0:12". */
export function formatVideoDuration(durationSeconds: number): string {
  const seconds = Math.max(1, Math.round(durationSeconds));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns "Was here in May 2026" for `2026-05`. */
export function formatVisit(visitedMonth: string): string {
  return `Was here in ${formatCalendarDate(`${visitedMonth}-01`, 'MMMM yyyy')}`;
}
