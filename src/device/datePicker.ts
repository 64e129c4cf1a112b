// SCAFFOLD (ui)
export interface DatePickerDevice {}
