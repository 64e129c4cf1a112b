import { toCalendarDate, type CalendarDate } from '@wayleaf/domain';

import { useStoredValue } from '@/hooks/common/useStoredValue';

export interface DatedRate {
  /** Units of the local currency for one unit of the base currency. */
  rate: number;
  date: CalendarDate;
}

interface OwnRate {
  ownRate: DatedRate | null;
  /** Null returns to the guide's rate. */
  setOwnRate: (rate: number | null) => void;
}

/** The rate that the user typed for a currency pair. All guides with that pair share it. */
export function useOwnRate(baseCurrencyCode: string, localCurrencyCode: string): OwnRate {
  const { value, setValue } = useStoredValue<DatedRate>(
    `ownRate:${baseCurrencyCode}:${localCurrencyCode}`,
  );
  return {
    ownRate: value,
    setOwnRate: (rate) =>
      setValue(rate === null ? null : { rate, date: toCalendarDate(new Date()) }),
  };
}
