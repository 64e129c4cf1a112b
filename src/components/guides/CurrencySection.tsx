import { getExchangeRate, selectBaseCurrency, type CityGuide } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { Accordion, Text } from '@/components/ui';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';

import { CurrencyConverter } from './CurrencyConverter';

export function CurrencySection({ guide }: { guide: CityGuide }): ReactElement {
  const { homeCountry } = useCurrentUser();
  const { currencyCode, currencyName, exchangeRates } = guide;
  const homeCurrencyCode = exchangeRates.currencyCodeByCountry[homeCountry];
  const isHomeCurrency = homeCurrencyCode === currencyCode;
  const baseCurrencyCode = selectBaseCurrency(homeCurrencyCode, currencyCode);
  const rate = getExchangeRate(exchangeRates, baseCurrencyCode, currencyCode);
  const summary = isHomeCurrency ? `${currencyName}, the same as at home` : currencyName;
  return (
    <Accordion title="Currency" icon="cash" preview={summary} isInitiallyExpanded={!isHomeCurrency}>
      <Text variant="secondary" tone="body" className="-mt-1">
        {summary}
      </Text>
      {rate !== null && (
        <CurrencyConverter
          key={`${baseCurrencyCode}:${currencyCode}`}
          pair={{ baseCurrencyCode, localCurrencyCode: currencyCode }}
          guideRate={{ rate, date: exchangeRates.date }}
        />
      )}
    </Accordion>
  );
}
