import { formatExchangeRate, parseAmount } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { Button, TextField } from '@/components/ui';
import type { CurrencyPair } from '@/hooks/guides/useAmountConversion';
import { useDecimalSeparator } from '@/hooks/guides/useDecimalSeparator';

interface OwnRateFormProps {
  pair: CurrencyPair;
  guideRate: number;
  ownRate: number | null;
  /** Null selects the guide's rate. */
  onSubmit: (rate: number | null) => void;
}

export function OwnRateForm({
  pair,
  guideRate,
  ownRate,
  onSubmit,
}: OwnRateFormProps): ReactElement {
  const decimalSeparator = useDecimalSeparator();
  const [text, setText] = useState(ownRate ? formatExchangeRate(ownRate, decimalSeparator) : '');
  const [error, setError] = useState<string>();
  const guideRateText = formatExchangeRate(guideRate, decimalSeparator);

  function submitRate(): void {
    const rate = parseAmount(text, decimalSeparator);
    if (rate) onSubmit(rate);
    else setError(`Enter a rate above zero, like ${guideRateText}.`);
  }

  return (
    <>
      <TextField
        label={`${pair.localCurrencyCode} for 1 ${pair.baseCurrencyCode}`}
        hint="Use the rate from your bank or the exchange office."
        placeholder={guideRateText}
        inputMode="decimal"
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitRate}
      />
      <Button label="Use this rate" onPress={submitRate} />
      {ownRate !== null && (
        <Button label="Use the guide's rate" variant="text" onPress={() => onSubmit(null)} />
      )}
    </>
  );
}
