import fc from 'fast-check';

import { formatAmount, parseAmount } from './amounts';

describe('parseAmount', () => {
  test.each([
    ['1.234,50', 1234.5],
    ['1,234.50', 1234.5],
    ['1 234,5', 1234.5],
    ['1\u202f234,5', 1234.5],
    ['1’234.50', 1234.5],
    ['1,234,567', 1234567],
    ['1.234.567', 1234567],
    ['1,23,456', 123456],
    ['0,125', 0.125],
    ['1234,567', 1234.567],
    ['12,5', 12.5],
    ['12.', 12],
    ['.5', 0.5],
    [' € 20 ', 20],
    ['１２３', 123],
    ['١٢٫٥', 12.5],
    ['۱۲', 12],
  ])('parses %j as %d in every locale', (text, expected) => {
    expect([parseAmount(text, '.'), parseAmount(text, ',')]).toEqual([expected, expected]);
  });

  test.each([
    ['1,234', '.', 1234],
    ['1,234', ',', 1.234],
    ['1.234', '.', 1.234],
    ['1.234', ',', 1234],
  ])('parses %j with decimal separator %j as %d', (text, decimalSeparator, expected) => {
    expect(parseAmount(text, decimalSeparator)).toBe(expected);
  });

  test.each(['', '.', 'ten', '-5', '1e3', '1.2.3', '1,234,5', '12 34', '1,2.5', '1000000000000'])(
    'returns null for %j',
    (text) => {
      expect(parseAmount(text)).toBeNull();
    },
  );

  test('parses an amount in cents alike from any notation in any locale', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 99_999_999_999 }),
        fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'fa-IR'),
        fc.constantFrom('.', ','),
        (cents, notation, decimalSeparator) => {
          const text = (cents / 100).toLocaleString(notation, { minimumFractionDigits: 2 });
          expect(parseAmount(text, decimalSeparator)).toBe(cents / 100);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('parses the output of formatAmount for a currency with three decimals', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom('.', ','), (fils, decimalSeparator) => {
        const text = formatAmount(fils / 1000, 'KWD', decimalSeparator);
        expect(parseAmount(text, decimalSeparator)).toBe(fils / 1000);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('returns null or a non-negative number for any text', () => {
    const unit = fc.constantFrom(..."0123456789.,' -e€");
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        expect(parseAmount(text) ?? 0).toBeGreaterThanOrEqual(0);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('formatAmount', () => {
  test.each([
    [1999.6, 'JPY', '.', '2,000'],
    [9.8, 'GBP', '.', '9.80'],
    [1234.5, 'EUR', ',', '1.234,50'],
    [10, 'EUR', '.', '10'],
    [0.0000341, 'EUR', '.', '0.000034'],
  ])('formats %d %s with separator %j as %s', (amount, currencyCode, separator, expected) => {
    expect(formatAmount(amount, currencyCode, separator)).toBe(expected);
  });
});
