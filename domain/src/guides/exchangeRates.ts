import type { CalendarDate } from '../common';

export interface ExchangeRates {
  date: CalendarDate;
  /** By ISO 4217 code. */
  unitsPerEuro: Record<string, number>;
  /** Lets the converter follow a change of home country while offline. */
  currencyCodeByCountry: Record<string, string>;
}

/** Units of `toCurrencyCode` for one `fromCurrencyCode`; null when either has no rate. */
export function getExchangeRate(
  { unitsPerEuro }: ExchangeRates,
  fromCurrencyCode: string,
  toCurrencyCode: string,
): number | null {
  const rate = unitsPerEuro[toCurrencyCode] / unitsPerEuro[fromCurrencyCode];
  return Number.isFinite(rate) ? rate : null;
}

/** The home country's currency; dollars or euros when it has none or it is the local one. */
export function selectBaseCurrency(
  homeCurrencyCode: string | undefined,
  localCurrencyCode: string,
): string {
  if (homeCurrencyCode && homeCurrencyCode !== localCurrencyCode) return homeCurrencyCode;
  return localCurrencyCode === 'USD' ? 'EUR' : 'USD';
}
