import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { phoneDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DatePicker } = phoneDatePicker;

const picker = Platform.select({
  android: {
    getOptions: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirmDate: (date) => picker.getOptions().onValueChange({ nativeEvent: {} }, date),
    cancel: () => picker.getOptions().onDismiss(),
  },
  ios: {
    getOptions: () => screen.UNSAFE_getByType('DateTimePicker').props,
    confirmDate(date) {
      fireEvent(
        screen.UNSAFE_getByType('DateTimePicker'),
        'valueChange',
        { nativeEvent: {} },
        date,
      );
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    cancel: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
  },
});

function renderPicker(props) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DatePicker title="Start" initialDate="2026-05-01" {...handlers} {...props} />);
  return handlers;
}

test('passes dates to the native picker as local noons', () => {
  renderPicker({ minimumDate: '2026-04-30', maximumDate: '2026-05-02' });
  expect(picker.getOptions()).toMatchObject({
    value: new Date(2026, 4, 1, 12),
    minimumDate: new Date(2026, 3, 30, 12),
    maximumDate: new Date(2026, 4, 2, 12),
  });
});

test('offers dates before 1970 when there is no minimum', () => {
  renderPicker();
  expect(picker.getOptions().minimumDate).toEqual(new Date(1900, 0, 1, 12));
});

test('returns the local day of a late-evening instant', () => {
  const { onConfirm } = renderPicker();
  picker.confirmDate(new Date(2026, 4, 9, 23, 59));
  expect(onConfirm).toHaveBeenCalledWith('2026-05-09');
});

test('reports a cancellation', () => {
  const { onCancel } = renderPicker();
  picker.cancel();
  expect(onCancel).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('reports a dialog that could not open as a cancellation', () => {
    const { onCancel } = renderPicker();
    picker.getOptions().onError(new Error('E_NO_ACTIVITY'));
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog when its field unmounts', () => {
    renderPicker();
    DateTimePickerAndroid.dismiss.mockClear();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
