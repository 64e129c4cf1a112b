import { useState, type ReactElement } from 'react';

import { Button, Dialog } from '@/components/ui';
import { FONT_FAMILIES } from '@/constants/theme';
import type { DatePickerDevice, DatePickerProps } from '@/device/datePicker';
import { useThemeColors } from '@/hooks/ui/useThemeColors';
import { useThemeScheme } from '@/hooks/ui/useThemeScheme';

function DatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const colors = useThemeColors();
  const [input, setInput] = useState({ date: initialDate, isValid: true });
  return (
    <Dialog title={title} onClose={onCancel}>
      <input
        required
        type="date"
        aria-label="Date picker"
        value={input.date}
        min={minimumDate}
        max={maximumDate ?? '9999-12-31'}
        onChange={({ target }) => setInput({ date: target.value, isValid: target.validity.valid })}
        style={{
          margin: '8px 0',
          padding: 14,
          border: `1px solid ${colors.borderStrong}`,
          borderRadius: 12,
          background: colors.surface,
          color: colors.ink,
          colorScheme: useThemeScheme(),
          font: `16px ${FONT_FAMILIES.regular}`,
        }}
      />
      <Button label="Done" isDisabled={!input.isValid} onPress={() => onConfirm(input.date)} />
      <Button label="Cancel" variant="neutral" onPress={onCancel} />
    </Dialog>
  );
}

export const browserDatePicker: DatePickerDevice = { DatePicker };
