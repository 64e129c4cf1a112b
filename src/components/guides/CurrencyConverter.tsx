import { formatCalendarDate, formatExchangeRate } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Sheet, Text, Touchable } from '@/components/ui';
import type { CurrencyPair } from '@/hooks/guides/useAmountConversion';
import { useDecimalSeparator } from '@/hooks/guides/useDecimalSeparator';
import { useOwnRate, type DatedRate } from '@/hooks/guides/useOwnRate';

import { AmountFields } from './AmountFields';
import { OwnRateForm } from './OwnRateForm';

interface CurrencyConverterProps {
  pair: CurrencyPair;
  guideRate: DatedRate;
}

export function CurrencyConverter({ pair, guideRate }: CurrencyConverterProps): ReactElement {
  const { baseCurrencyCode, localCurrencyCode } = pair;
  const decimalSeparator = useDecimalSeparator();
  const { ownRate, setOwnRate } = useOwnRate(baseCurrencyCode, localCurrencyCode);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { rate, date } = ownRate ?? guideRate;

  function applyRate(newRate: number | null): void {
    setOwnRate(newRate);
    setIsSheetOpen(false);
  }

  return (
    <>
      <AmountFields pair={pair} rate={rate} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" tone="body">
            {`1 ${baseCurrencyCode} = ${formatExchangeRate(rate, decimalSeparator)} ${localCurrencyCode}`}
          </Text>
          <Text variant="caption" tone="muted">
            {`${ownRate ? 'Your rate' : 'Rate'} from ${formatCalendarDate(date)}`}
          </Text>
        </View>
        <Touchable
          className="min-h-11 max-w-[45%] justify-center"
          onPress={() => setIsSheetOpen(true)}
        >
          <Text variant="caption" weight="semibold" tone="primary">
            {ownRate ? 'Change my rate' : 'Use my own rate'}
          </Text>
        </Touchable>
      </View>
      <Sheet title="Today's rate" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <OwnRateForm
          pair={pair}
          guideRate={guideRate.rate}
          ownRate={ownRate?.rate ?? null}
          onSubmit={applyRate}
        />
      </Sheet>
    </>
  );
}
