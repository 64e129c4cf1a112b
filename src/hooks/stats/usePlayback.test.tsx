import { act, renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { usePlayback } from './usePlayback';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderPlayback({ isMotionReduced = false } = {}) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  return renderHook(() => usePlayback(2, false)).result;
}

const advanceFrame = () => act(() => jest.advanceTimersByTime(2800));

test('playback starts paused when motion is reduced', () => {
  const playback = renderPlayback({ isMotionReduced: true });
  advanceFrame();
  expect(playback.current).toMatchObject({ index: 0, isPlaying: false });
});

test('pausing holds the current frame', () => {
  const playback = renderPlayback();
  act(() => playback.current.pause());
  advanceFrame();
  expect(playback.current.index).toBe(0);
});

test('playing after the last frame starts again from the first', () => {
  const playback = renderPlayback();
  advanceFrame();
  expect(playback.current.hasEnded).toBe(true);
  act(() => playback.current.play());
  expect(playback.current).toMatchObject({ index: 0, isPlaying: true });
});
