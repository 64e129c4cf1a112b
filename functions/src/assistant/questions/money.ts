import { groupBy, listUnique, parseAmount } from '@wayleaf/domain';

import { exchangeRates, getCurrencyName } from '../../guides/currencies';
import { createWordSet, splitWords } from '../../search/words';

export interface MoneyRequest {
  amount: number | null;
  /** The source first, when the text says which it is. */
  currencyCodes: string[];
}

const UNIT_BY_ALIAS: Record<string, string> = {
  buck: 'dollar',
  quid: 'pound',
  sterling: 'pound',
  kroner: 'krone',
  kronor: 'krona',
  kronur: 'krona',
  crown: 'koruna',
  lire: 'lira',
  reais: 'real',
  rouble: 'ruble',
  renminbi: 'yuan',
  rmb: 'yuan',
  frank: 'franc',
  soles: 'sol',
  lei: 'leu',
  zlotych: 'zloty',
};
const UNIT_BY_SYMBOL: Record<string, string> = {
  $: 'dollar',
  '€': 'euro',
  '£': 'pound',
  '¥': 'yen',
  '₹': 'rupee',
  '₩': 'krw',
  '฿': 'baht',
};
/** What a shared unit such as "peso" means when neither the home nor the local currency has it. */
const DEFAULT_CODES = 'USD GBP MXN CHF INR SEK NOK AED RUB TRY KRW SAR KES JOD'.split(' ');
/** Units and codes that are also words or names, so they count only next to an amount or "in". */
const AMBIGUOUS_WORDS = createWordSet(`
  won real sol mark crown frank buck colon gold dram som rand all try top mad pen cup cop bob gel
  sos mop bam ron php amd lek lev kip bolivar cordoba balboa leone naira
`);
const NUMBER_BY_WORD = new Map<string, number>([
  ...'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
    .split(' ')
    .map((word, index): [string, number] => [word, index + 1]),
  ...'twenty thirty forty fifty sixty seventy eighty ninety'
    .split(' ')
    .map((word, index): [string, number] => [word, (index + 2) * 10]),
]);
const SCALE_BY_WORD = new Map([
  ['hundred', 100],
  ['thousand', 1000],
  ['k', 1000],
  ['grand', 1000],
  ['million', 1e6],
]);
const DIGITS_PATTERN = /\d+(?:[.,]\d+| \d{3}\b)*/;

const currencyCodes = Object.keys(exchangeRates.unitsPerEuro);
const listNameWords = (code: string): string[] => splitWords(getCurrencyName(code));
const codesByUnit = groupBy(currencyCodes, (code) => listNameWords(code).at(-1) ?? '');

export const CURRENCY_UNITS = [...codesByUnit.keys(), ...Object.keys(UNIT_BY_ALIAS)];

/** Reads "two hundred and fifty" or "5k". `initialValue` is a number in digits before `words`. */
function parseNumberWords(words: string[], initialValue = 0): number {
  let [total, group] = [0, initialValue];
  for (const word of words.filter((candidate) => candidate !== 'and')) {
    const scale = SCALE_BY_WORD.get(word);
    if (scale === 100) group = (group || 1) * scale;
    else if (scale) [total, group] = [total + (group || 1) * scale, 0];
    else if (NUMBER_BY_WORD.has(word) && !initialValue) group += NUMBER_BY_WORD.get(word) ?? 0;
    else break;
  }
  return total + group;
}

const isNumberWord = (word = ''): boolean =>
  /^\d/.test(word) || NUMBER_BY_WORD.has(word) || SCALE_BY_WORD.has(word);

/** The first number in `text`, in digits or in words. */
export function findAmount(text: string): number | null {
  const digits = DIGITS_PATTERN.exec(text);
  if (digits) {
    const amount = parseAmount(digits[0]);
    const [nextWord = ''] = splitWords(text.slice(digits.index + digits[0].length));
    return amount && parseNumberWords([nextWord], amount);
  }
  const words = splitWords(text);
  const start = words.findIndex(isNumberWord);
  return start < 0 ? null : parseNumberWords(words.slice(start));
}

function findCurrencyCode(words: string[], index: number, preferredCodes: string[]): string | null {
  const [word, previousWord = ''] = [words[index], words[index - 1]];
  const singular = word.replace(/s$/, '');
  const aliasedUnit = Object.entries(UNIT_BY_ALIAS).find(([alias]) =>
    [word, singular].includes(alias),
  );
  const codes =
    codesByUnit.get(aliasedUnit?.[1] ?? word) ??
    codesByUnit.get(singular) ??
    currencyCodes.filter((code) => code.toLowerCase() === word);
  const qualifier = previousWord === 'american' ? 'us' : previousWord;
  const qualifiedCodes = codes.filter((code) => listNameWords(code).at(-2) === qualifier);
  const selectCode = (candidates: string[]): string | null =>
    [...preferredCodes, ...DEFAULT_CODES, ...candidates].find((code) =>
      candidates.includes(code),
    ) ?? null;
  if (qualifiedCodes.length > 0) return selectCode(qualifiedCodes);
  const isExpected =
    isNumberWord(previousWord) ||
    (['in', 'to', 'into'].includes(previousWord) && index === words.length - 1);
  if ((AMBIGUOUS_WORDS.has(singular) || AMBIGUOUS_WORDS.has(word)) && !isExpected) return null;
  return selectCode(codes);
}

/** `preferredCodes` decide what a shared unit such as "dollar" means, earliest first. */
export function parseMoneyRequest(
  text: string,
  preferredCodes: string[],
  correctWord: (word: string) => string,
): MoneyRequest {
  const spelledText = text
    .replace(
      /([$€£¥₹₩฿]) ?([\d.,]*k?)/g,
      (_, symbol, digits) => ` ${digits} ${UNIT_BY_SYMBOL[symbol]} `,
    )
    .replace(/(\d)(?=[a-z])/gi, '$1 ');
  const words = splitWords(spelledText).map(correctWord);
  const mentions = words.flatMap((_, index) => {
    const code = findCurrencyCode(words, index, preferredCodes);
    const precedingWords = words.slice(Math.max(0, index - 2), index);
    const isSource = precedingWords.some(isNumberWord) || precedingWords.at(-1) === 'a';
    return code ? [{ code, isSource }] : [];
  });
  const sourcesFirst = mentions.sort((a, b) => Number(b.isSource) - Number(a.isSource));
  return {
    amount: findAmount(spelledText),
    currencyCodes: listUnique(sourcesFirst.map(({ code }) => code)),
  };
}
