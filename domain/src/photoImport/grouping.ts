import { HOUR_MS } from '../common';

export const TRIP_GAP_MS = 72 * HOUR_MS;
const ITEMS_PER_BUCKET = 8;

interface TimedPhoto {
  takenAt: number;
}

interface LocatedPhoto {
  location: { countryCode: string };
}

/** Splits the time span of `items` into equal intervals, and returns the items of each. */
function distributeByTakenAt<Item extends TimedPhoto>(items: readonly Item[]): Item[][] {
  const start = items.reduce((min, { takenAt }) => Math.min(min, takenAt), Infinity);
  const end = items.reduce((max, { takenAt }) => Math.max(max, takenAt), -Infinity) + 1;
  const bucketCount = Math.ceil(items.length / ITEMS_PER_BUCKET);
  const buckets = Array.from({ length: bucketCount }, (): Item[] => []);
  for (const item of items) {
    buckets[Math.floor((bucketCount * (item.takenAt - start)) / (end - start))].push(item);
  }
  return buckets;
}

/** A stable bucket sort: linear for evenly spread times, and n log n if they share one bucket. */
export function sortByTakenAt<Item extends TimedPhoto>(items: readonly Item[]): Item[] {
  const sorted: Item[] = [];
  for (const bucket of distributeByTakenAt(items)) {
    bucket.sort((item, other) => item.takenAt - other.takenAt);
    for (const item of bucket) sorted.push(item);
  }
  return sorted;
}

function splitBetween<Item>(
  items: readonly Item[],
  isBoundary: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || isBoundary(items[index - 1], item)) groups.push([item]);
    else groups[groups.length - 1].push(item);
  });
  return groups;
}

/** Sorts `photos` and starts a new group wherever two are more than 72 hours apart. */
export function groupPhotosByGap<Item extends TimedPhoto>(photos: readonly Item[]): Item[][] {
  return splitBetween(
    sortByTakenAt(photos),
    (previous, next) => next.takenAt - previous.takenAt > TRIP_GAP_MS,
  );
}

/** Starts a new group wherever `sortedPhotos` enter or leave `homeCountry`. */
export function groupPhotosByHomeStay<Item extends LocatedPhoto>(
  sortedPhotos: readonly Item[],
  homeCountry: string,
): Item[][] {
  const isAtHome = (photo: Item): boolean => photo.location.countryCode === homeCountry;
  return splitBetween(sortedPhotos, (previous, next) => isAtHome(previous) !== isAtHome(next));
}

export function isLocalTrip(photos: readonly LocatedPhoto[], homeCountry: string): boolean {
  return photos.every((photo) => photo.location.countryCode === homeCountry);
}
