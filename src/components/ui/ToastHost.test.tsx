import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { ToastHost } from './ToastHost';

test.each([
  ['above an open keyboard', { isVisible: true, height: 300 }, 384],
  ['above the tab bar after the keyboard has closed', { isVisible: false, height: 300 }, 84],
])('positions toasts %s', (_, keyboardState, expectedOffset) => {
  useKeyboardState.mockImplementation((select) => select(keyboardState));
  render(<ToastHost />);
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBe(expectedOffset);
});
