import { AMOUNT_MAX, formatAmount, formatCount, parseAmount } from '@wayleaf/domain';
import { useState } from 'react';

import { useDecimalSeparator } from './useDecimalSeparator';

export interface CurrencyPair {
  baseCurrencyCode: string;
  localCurrencyCode: string;
}

export interface AmountInput {
  currencyCode: string;
  text: string;
  setText: (text: string) => void;
}

interface AmountConversion {
  baseInput: AmountInput;
  localInput: AmountInput;
  errorText: string | null;
}

const INITIAL_BASE_AMOUNT = '10';

/** Keeps the amount that was typed last as it is, and derives the other one through `rate`. */
export function useAmountConversion(
  { baseCurrencyCode, localCurrencyCode }: CurrencyPair,
  rate: number,
): AmountConversion {
  const decimalSeparator = useDecimalSeparator();
  const [typed, setTyped] = useState({ currencyCode: baseCurrencyCode, text: INITIAL_BASE_AMOUNT });
  const amount = parseAmount(typed.text, decimalSeparator);

  function createInput(currencyCode: string, rateFromOther: number): AmountInput {
    const convertedText =
      amount === null ? '' : formatAmount(amount * rateFromOther, currencyCode, decimalSeparator);
    return {
      currencyCode,
      text: typed.currencyCode === currencyCode ? typed.text : convertedText,
      setText: (text) => setTyped({ currencyCode, text }),
    };
  }

  const isInvalid = amount === null && typed.text.trim() !== '';
  return {
    baseInput: createInput(baseCurrencyCode, 1 / rate),
    localInput: createInput(localCurrencyCode, rate),
    errorText: isInvalid
      ? `Enter an amount like 12${decimalSeparator}50, up to ${formatCount(AMOUNT_MAX)}.`
      : null,
  };
}
