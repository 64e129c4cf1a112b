import { formatLocalTime } from '@wayleaf/domain';
import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 10_000;

/** The current time in the IANA zone `timeZone`, such as "21:14"; null for an unknown zone. */
export function useLocalTime(timeZone: string): string | null {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return formatLocalTime(now, timeZone);
}
