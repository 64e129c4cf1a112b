/** The most values that an `in` or `array-contains-any` filter takes. */
export const MAX_IN_FILTER_VALUES = 30;
