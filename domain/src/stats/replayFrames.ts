import type { CitySummary } from '../geo';
import type { Photo } from '../trips';

export interface ReplayFrame {
  id: string;
  /** Index into the trip's `cities`. */
  stopIndex: number;
  /** Null for a stop without photos. */
  photo: Photo | null;
}

/** Prefers a visit at or after `fromIndex`. A photo outside the route stays at `fromIndex`. */
function findStopIndex(route: readonly CitySummary[], photo: Photo, fromIndex: number): number {
  const laterIndex = route.findIndex(({ id }, index) => index >= fromIndex && id === photo.cityId);
  if (laterIndex >= 0) return laterIndex;
  const earlierIndex = route.findIndex(({ id }) => id === photo.cityId);
  return earlierIndex >= 0 ? earlierIndex : fromIndex;
}

/**
 * One frame for each of `photos` (oldest first) and for each stop without a photo. While
 * `hasMorePhotos` is true the frames end at the last photo, so that a next page only appends.
 */
export function buildReplayFrames(
  route: readonly CitySummary[],
  photos: readonly Photo[],
  { hasMorePhotos = false } = {},
): ReplayFrame[] {
  const frames: ReplayFrame[] = [];
  let stopIndex = 0;
  let reachedStopCount = 0;

  function appendStopsBefore(endIndex: number): void {
    for (; reachedStopCount < endIndex; reachedStopCount++) {
      frames.push({ id: `stop-${reachedStopCount}`, stopIndex: reachedStopCount, photo: null });
    }
  }

  for (const photo of photos) {
    stopIndex = findStopIndex(route, photo, stopIndex);
    appendStopsBefore(stopIndex);
    frames.push({ id: photo.id, stopIndex, photo });
    reachedStopCount = Math.max(reachedStopCount, stopIndex + 1);
  }
  if (!hasMorePhotos) appendStopsBefore(route.length);
  return frames;
}
