import type { CalendarDate } from '@wayleaf/domain';
import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onCancel: () => void;
}

export interface DatePickerDevice {
  /** A modal picker that is open while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
