import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseCalendarDate, toCalendarDate, type CalendarDate } from '@wayleaf/domain';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button, Dialog } from '@/components/ui';
import type { DatePickerDevice, DatePickerProps } from '@/device/datePicker';
import { useThemeColors } from '@/hooks/ui/useThemeColors';
import { useThemeScheme } from '@/hooks/ui/useThemeScheme';

/** Without a minimum, Android's picker moves a selection before 1970 to that year. */
const EARLIEST_DATE = '1900-01-01';

/**
 * Hermes keeps the UTC offset that it started with, while the picker follows the phone into a new
 * time zone. Noon is on the same day in both while they differ by less than 12 hours.
 */
function toLocalNoon(date: CalendarDate): Date {
  const instant = parseCalendarDate(date);
  instant.setHours(12);
  return instant;
}

function getDateLimits({ minimumDate = EARLIEST_DATE, maximumDate }: DatePickerProps): {
  minimumDate: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: toLocalNoon(minimumDate),
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  };
}

/** Uses the imperative API, because the component reopens the dialog when its props change. */
function AndroidDatePicker(props: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(toCalendarDate(date)));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(props.initialDate),
      ...getDateLimits(props),
      onValueChange: (_, date) => confirmDate(date),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    // The dialog belongs to the activity, so it would outlive its field.
    return () => void Promise.allSettled([DateTimePickerAndroid.dismiss('date')]);
  }, []);
  return null;
}

/** iOS provides a calendar view without buttons, so the app supplies the dialog. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => toLocalNoon(props.initialDate));
  return (
    <Dialog title={props.title} onClose={props.onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        {...getDateLimits(props)}
        accentColor={useThemeColors().primary}
        themeVariant={useThemeScheme()}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, selectedDate) => setDate(selectedDate)}
      />
      <Button label="Done" onPress={() => props.onConfirm(toCalendarDate(date))} />
      <Button label="Cancel" variant="neutral" onPress={props.onCancel} />
    </Dialog>
  );
}

export const phoneDatePicker: DatePickerDevice = {
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
};
