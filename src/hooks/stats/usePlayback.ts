import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const FRAME_DURATION_MS = 2800;

export interface Playback {
  index: number;
  isPlaying: boolean;
  hasEnded: boolean;
  /** After the last frame, starts again from the first. */
  play: () => void;
  pause: () => void;
  /** Shows the frame at `index` and pauses. */
  seek: (index: number) => void;
}

/** Advances through frames, waiting at the last one while `hasMoreFrames`. */
export function usePlayback(frameCount: number, hasMoreFrames: boolean): Playback {
  const isMotionReduced = useReducedMotion();
  const [isPaused, setIsPaused] = useState(isMotionReduced);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const index = Math.min(requestedIndex, frameCount - 1);
  const isLastFrame = index === frameCount - 1;
  const hasEnded = isLastFrame && !hasMoreFrames;

  useEffect(() => {
    if (isPaused || isLastFrame) return;
    const timer = setTimeout(() => setRequestedIndex(index + 1), FRAME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [index, isLastFrame, isPaused]);

  return {
    index,
    isPlaying: !isPaused && !hasEnded,
    hasEnded,
    play() {
      if (hasEnded) setRequestedIndex(0);
      setIsPaused(false);
    },
    pause: () => setIsPaused(true),
    seek(nextIndex) {
      setIsPaused(true);
      setRequestedIndex(nextIndex);
    },
  };
}
