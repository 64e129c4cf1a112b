// SCAFFOLD (ui)
import type { DatePickerDevice } from '@/device/datePicker';

export const browserDatePicker: DatePickerDevice = {};
