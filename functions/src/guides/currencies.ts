import euroRates from '@fawazahmed0/currency-api/v1/currencies/eur.min.json';
import type { ExchangeRates } from '@wayleaf/domain';
import { countries } from 'countries-list';

/** ISO 4217's code for "no currency". */
const NO_CURRENCY_CODE = 'XXX';

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
const rateByLowerCaseCode: Record<string, number> = euroRates.eur;

const currencyCodeByCountry: Record<string, string> = Object.fromEntries(
  Object.entries(countries).flatMap(([countryCode, { currency }]) =>
    currency.length > 0 ? [[countryCode, currency[0]]] : [],
  ),
);

/** The package's rates, without its crypto assets and withdrawn currencies. */
export const exchangeRates: ExchangeRates = {
  date: euroRates.date,
  unitsPerEuro: Object.fromEntries(
    Object.values(currencyCodeByCountry).map((code) => [
      code,
      rateByLowerCaseCode[code.toLowerCase()],
    ]),
  ),
  currencyCodeByCountry,
};

export function getCurrencyCode(countryCode: string): string {
  return currencyCodeByCountry[countryCode] ?? NO_CURRENCY_CODE;
}

export function getCurrencyName(currencyCode: string): string {
  if (currencyCode === NO_CURRENCY_CODE) return 'No local currency';
  return currencyNames.of(currencyCode) ?? currencyCode;
}
