import { getExchangeRate, selectBaseCurrency } from './exchangeRates';

const rates = { unitsPerEuro: { EUR: 1, GBP: 0.8, JPY: 160 } };

test('derives the cross rate from the euro rates', () => {
  expect(getExchangeRate(rates, 'GBP', 'JPY')).toBe(200);
});

test('returns null for a currency without a rate', () => {
  expect(getExchangeRate(rates, 'GBP', 'XXX')).toBeNull();
});

test.each([
  ['GBP', 'JPY', 'GBP'],
  ['EUR', 'EUR', 'USD'],
  ['USD', 'USD', 'EUR'],
  [undefined, 'JPY', 'USD'],
])('with home currency %s and local currency %s, converts from %s', (home, local, expected) => {
  expect(selectBaseCurrency(home, local)).toBe(expected);
});
