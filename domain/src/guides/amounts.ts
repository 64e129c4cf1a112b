export type DecimalSeparator = '.' | ',';

export const AMOUNT_MAX = 999_999_999_999;

const CURRENCY_SYMBOL_AT_EITHER_END = /^[$€£¥₩₹฿₫₺]\s*|\s*[$€£¥₩₹฿₫₺]$/g;
const PLAIN_INTEGER = /^\d*$/;
/** Groups of three digits, or of two before the last one as in India's `1,23,456`. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([ .,])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** Maps the characters of full-width, Arabic, Persian and Swiss input to ASCII. */
function normalizeAmountText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/['’\u066c]/g, ' ')
    .trim()
    .replace(CURRENCY_SYMBOL_AT_EITHER_END, '');
}

function isWholeNumber(text: string, decimalSeparator: DecimalSeparator): boolean {
  if (!GROUPED_INTEGER.test(text)) return false;
  // `1,234` is the one form that reads both ways, so it is the one that the locale decides.
  return text.split(decimalSeparator).length !== 2;
}

/**
 * Parses a non-negative amount in any common notation: `1.234,50`, `1,234.50`, `1 234,5`.
 * `decimalSeparator` is the locale's. Returns null for other text and above `AMOUNT_MAX`.
 */
export function parseAmount(text: string, decimalSeparator: DecimalSeparator = '.'): number | null {
  const amountText = normalizeAmountText(text);
  if (!/\d/.test(amountText)) return null;

  const decimalParts = isWholeNumber(amountText, decimalSeparator)
    ? null
    : /^(.*)([.,])(\d*)$/.exec(amountText);
  const [, integerText, separator, fractionText] = decimalParts ?? ['', amountText, null, ''];
  if (separator && integerText.includes(separator)) return null;
  if (!PLAIN_INTEGER.test(integerText) && !GROUPED_INTEGER.test(integerText)) return null;

  const amount = Number(`0${integerText.replace(/\D/g, '')}.${fractionText}`);
  return amount <= AMOUNT_MAX ? amount : null;
}

function formatNumber(
  value: number,
  decimalSeparator: DecimalSeparator,
  options: Intl.NumberFormatOptions,
): string {
  return value.toLocaleString(decimalSeparator === '.' ? 'en-US' : 'de-DE', options);
}

/** Rounds to the currency's minor unit, but never rounds a positive amount to zero. */
export function formatAmount(
  amount: number,
  currencyCode: string,
  decimalSeparator: DecimalSeparator = '.',
): string {
  const { maximumFractionDigits = 2 } = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency: currencyCode,
  }).resolvedOptions();
  if (amount > 0 && amount < 10 ** -maximumFractionDigits) {
    return formatNumber(amount, decimalSeparator, { maximumSignificantDigits: 2 });
  }
  const minimumFractionDigits = Number.isInteger(amount) ? 0 : maximumFractionDigits;
  return formatNumber(amount, decimalSeparator, { minimumFractionDigits, maximumFractionDigits });
}

export function formatExchangeRate(rate: number, decimalSeparator: DecimalSeparator = '.'): string {
  return formatNumber(rate, decimalSeparator, { maximumSignificantDigits: 5 });
}
