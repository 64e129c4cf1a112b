import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FieldError, Icon, Text, TextField } from '@/components/ui';
import { FONT_FAMILIES } from '@/constants/theme';
import {
  useAmountConversion,
  type AmountInput,
  type CurrencyPair,
} from '@/hooks/guides/useAmountConversion';

const SIDE_BY_SIDE_MIN_WIDTH = 375;
const SIDE_BY_SIDE_MAX_LENGTH = 7;
const AMOUNT_STYLE = { fontFamily: FONT_FAMILIES.bold, fontSize: 18 };

function AmountField({
  input,
  className,
}: {
  input: AmountInput;
  className: string;
}): ReactElement {
  return (
    <TextField
      label={`Amount in ${input.currencyCode}`}
      isLabelHidden
      value={input.text}
      onChangeText={input.setText}
      placeholder="0"
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      style={AMOUNT_STYLE}
      className={className}
      trailing={
        <Text variant="caption" tone="muted">
          {input.currencyCode}
        </Text>
      }
    />
  );
}

/** Two amounts, either of which can be typed. They stack when a row would cut off digits. */
export function AmountFields({ pair, rate }: { pair: CurrencyPair; rate: number }): ReactElement {
  const { baseInput, localInput, errorText } = useAmountConversion(pair, rate);
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide =
    width / fontScale >= SIDE_BY_SIDE_MIN_WIDTH &&
    Math.max(baseInput.text.length, localInput.text.length) <= SIDE_BY_SIDE_MAX_LENGTH;
  const fieldClassName = isSideBySide ? 'flex-1' : 'self-stretch';
  return (
    <View className="gap-1.5">
      <View className={`items-center ${isSideBySide ? 'flex-row gap-2' : 'gap-1'}`}>
        <AmountField input={baseInput} className={fieldClassName} />
        <Icon name={isSideBySide ? 'swap-horizontal' : 'swap-vertical'} tone="primary" />
        <AmountField input={localInput} className={fieldClassName} />
      </View>
      {errorText && <FieldError message={errorText} />}
    </View>
  );
}
