import { HOUR_MS } from '../common';

/** Constructing a formatter costs far more than using one. */
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** `@date-fns/tz` does the same, but on Hermes only with several `Intl` polyfills. */
function getZoneOffsetMs(instant: number, timeZone: string): number {
  const fields = getFormatter(timeZone).format(instant).match(/\d+/g) ?? [];
  const [month, day, year, hour, minute, second] = fields.map(Number);
  // Some engines format midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - instant;
}

/** Reads `localDateTime` as if it were UTC, which orders wall-clock times without a time zone. */
export function toWallClockMs(localDateTime: string): number {
  return Date.parse(`${localDateTime}Z`);
}

interface TimeZoneSources {
  utcOffset: string | null;
  timeZone: string | null;
  lng: number;
}

/** Uses the photo's own offset, else its city's time zone, else the solar time at `lng`. */
export function toInstant(
  localDateTime: string,
  { utcOffset, timeZone, lng }: TimeZoneSources,
): number {
  if (utcOffset) return Date.parse(localDateTime + utcOffset);
  const wallClockMs = toWallClockMs(localDateTime);
  const solarInstant = wallClockMs - Math.round(lng / 15) * HOUR_MS;
  if (!timeZone) return solarInstant;
  try {
    // The second lookup corrects an estimate on the wrong side of a daylight-saving change.
    const estimate = wallClockMs - getZoneOffsetMs(wallClockMs, timeZone);
    return wallClockMs - getZoneOffsetMs(estimate, timeZone);
  } catch {
    // Hermes throws for a zone that the phone's system lacks, such as Europe/Kyiv before 2022.
    return solarInstant;
  }
}
