// SCAFFOLD (ui)
import type { DatePickerDevice } from '@/device/datePicker';

export const phoneDatePicker: DatePickerDevice = {};
