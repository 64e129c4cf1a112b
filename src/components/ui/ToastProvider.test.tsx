import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ToastProvider } from './ToastProvider';

test.each([
  ['above an open keyboard', { isVisible: true, height: 300 }, 372],
  ['above the tab bar after the keyboard has closed', { isVisible: false, height: 300 }, 72],
])('positions toasts %s', (_, keyboardState, expectedBottom) => {
  useKeyboardState.mockImplementation((select) => select(keyboardState));
  render(<ToastProvider />);
  expect(screen.getByTestId('toast-area')).toHaveStyle({ bottom: expectedBottom });
});
