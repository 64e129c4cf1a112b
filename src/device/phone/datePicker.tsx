import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseCalendarDate, toCalendarDate } from '@wayleaf/domain';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button, Dialog } from '@/components/ui';
import type { DatePickerDevice, DatePickerProps } from '@/device/datePicker';
import { useThemeColors } from '@/hooks/ui/useThemeColors';
import { useThemeScheme } from '@/hooks/ui/useThemeScheme';

function getDateLimits({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
  };
}

/** Uses the imperative API, because the component reopens the dialog when its props change. */
function AndroidDatePicker(props: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(toCalendarDate(date)));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(props.initialDate),
      ...getDateLimits(props),
      onValueChange: (_, date) => confirmDate(date),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

/** iOS provides a calendar view without buttons, so the app supplies the dialog. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => parseCalendarDate(props.initialDate));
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
