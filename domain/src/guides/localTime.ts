/**
 * Returns the 24-hour time, such as "21:14", at `instant` in the IANA zone `timeZone`. Returns null
 * for a zone that is newer than the device's time zone database, such as Europe/Kyiv on Android 12.
 */
export function formatLocalTime(instant: Date, timeZone: string): string | null {
  try {
    return instant.toLocaleTimeString('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' });
  } catch {
    return null;
  }
}
