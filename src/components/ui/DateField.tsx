import { formatCalendarDate, toCalendarDate, type CalendarDate } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useDependencies } from '@/hooks/common/useDependencies';

import { SelectField, type SelectFieldProps } from './SelectField';

interface DateFieldProps extends Omit<SelectFieldProps, 'value' | 'onPress' | 'icon' | 'leading'> {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

function clampDate(
  date: CalendarDate,
  minimumDate?: CalendarDate,
  maximumDate?: CalendarDate,
): CalendarDate {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder = 'Choose a date',
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDependencies().device.datePicker;
  const [initialDate, setInitialDate] = useState<CalendarDate | null>(null);

  const openPicker = (): void => {
    Keyboard.dismiss();
    setInitialDate(clampDate(value || toCalendarDate(new Date()), minimumDate, maximumDate));
  };

  return (
    <>
      <SelectField
        icon="calendar-outline"
        value={value && formatCalendarDate(value)}
        placeholder={placeholder}
        onPress={openPicker}
        {...fieldProps}
      />
      {initialDate && (
        <DatePicker
          title={fieldProps.label}
          initialDate={initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setInitialDate(null)}
          onConfirm={(date) => {
            setInitialDate(null);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
