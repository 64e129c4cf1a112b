import {
  formatAmount,
  formatCalendarDate,
  formatExchangeRate,
  getExchangeRate,
  selectBaseCurrency,
} from '@wayleaf/domain';

import { compilePatterns } from '../questions/patterns';
import { formatCountry, joinNames, joinSentences, type Answer, type AnswerSources } from './answer';

const PAYMENT_PATTERN = compilePatterns('cards?, cash, atms?, contactless, pay, where');

export function answerCurrency({ question, guide, homeCountryCode }: AnswerSources): Answer {
  const { amount, currencyCodes } = question.money;
  const { exchangeRates, currencyCode: localCode } = guide;
  const baseCode = selectBaseCurrency(
    exchangeRates.currencyCodeByCountry[homeCountryCode],
    localCode,
  );
  const [sourceCode = baseCode, ...namedTargetCodes] = currencyCodes;
  const isImplicit = namedTargetCodes.length === 0;
  const targetCodes = isImplicit
    ? [sourceCode === localCode ? baseCode : localCode]
    : namedTargetCodes;

  const results = targetCodes.flatMap((code) => {
    const rate = getExchangeRate(exchangeRates, sourceCode, code);
    if (rate === null) return [];
    return `${amount === null ? formatExchangeRate(rate) : formatAmount(amount * rate, code)} ${code}`;
  });
  const source = `${amount === null ? 1 : formatAmount(amount, sourceCode)} ${sourceCode}`;
  const rateDate = formatCalendarDate(exchangeRates.date);
  return {
    text: joinSentences([
      isImplicit &&
        `The currency in ${formatCountry(guide.countryCode)} is the ${guide.currencyName} (${localCode}).`,
      results.length > 0
        ? `${source} is about ${joinNames(results)}, at the rate of ${rateDate}.`
        : "I don't have an exchange rate for that.",
      currencyCodes.length === 0 &&
        PAYMENT_PATTERN.test(question.correctedText) &&
        "The guide doesn't cover cards or cash machines.",
    ]),
    highlights: results,
  };
}
