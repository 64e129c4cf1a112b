/**
 * expo-video's web player discards the promise of `HTMLMediaElement.play`, which rejects with an
 * `AbortError` when the video is paused or removed before its first frame. That is not a failure.
 */
export function ignoreAbortedPlayback(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playUnlessAborted() {
    return play.call(this).catch((error: DOMException) => {
      if (error.name !== 'AbortError') throw error;
    });
  };
}
