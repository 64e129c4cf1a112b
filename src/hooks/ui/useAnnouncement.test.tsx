import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

function listAnnouncements(texts, { platform = 'ios', isFocused = true } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  announce.mockClear();
  const navigation = { isFocused: () => isFocused };
  const wrapper = ({ children }) => (
    <NavigationContext value={navigation}>{children}</NavigationContext>
  );
  const { rerender } = renderHook(useAnnouncement, { wrapper, initialProps: null });
  texts.forEach((text) => rerender(text));
  return announce.mock.calls.map(([text]) => text);
}

test('announces each new text once', () => {
  const texts = ['Too short', 'Too short', null, 'Already taken'];
  expect(listAnnouncements(texts)).toEqual(['Too short', 'Already taken']);
});

test('announces nothing on a screen that is not focused', () => {
  expect(listAnnouncements(['Too short'], { isFocused: false })).toEqual([]);
});

test('announces nothing on Android, which has live regions', () => {
  expect(listAnnouncements(['Too short'], { platform: 'android' })).toEqual([]);
});
