import { HOUR_MS } from '../common';

export const TRIP_GAP_MS = 72 * HOUR_MS;

interface TimedPhoto {
  takenAt: number;
}

interface LocatedPhoto {
  location: { countryCode: string };
}

export function sortByTakenAt<Item extends TimedPhoto>(items: readonly Item[]): Item[] {
  return [...items].sort((item, other) => item.takenAt - other.takenAt);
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
