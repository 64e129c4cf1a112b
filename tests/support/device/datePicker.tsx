import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/device/datePicker';

/** A test picks a date by changing the text of "Date picker" to `YYYY-MM-DD`. */
function DatePicker({ initialDate, onConfirm }: DatePickerProps) {
  return <TextInput aria-label="Date picker" value={initialDate} onChangeText={onConfirm} />;
}

export function createTestDatePicker() {
  return { DatePicker };
}
