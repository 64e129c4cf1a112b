/** Returns the 24-hour time, such as "21:14", at `instant` in the IANA zone `timeZone`. */
export function formatLocalTime(instant: Date, timeZone: string): string {
  return instant.toLocaleTimeString('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' });
}
