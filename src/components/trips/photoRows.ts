import {
  getPhotoDate,
  groupBy,
  listUnique,
  splitIntoChunks,
  type CalendarDate,
  type Photo,
} from '@wayleaf/domain';

import { getPhotoPlaceName } from './photoText';

export const PHOTO_COLUMN_COUNT = 3;

export interface PhotoDay {
  /** Null for photos without a date. */
  date: CalendarDate | null;
  placeNames: string[];
  photos: Photo[];
}

export type PhotoRow =
  { type: 'day'; id: string; day: PhotoDay } | { type: 'photos'; id: string; photos: Photo[] };

interface RowOptions {
  /** Days that get a heading even without photos. */
  storyDates: CalendarDate[];
  hasNextPage: boolean;
}

/** Splits into rows of three, ending with two rows of two where one photo would be left over. */
export function splitIntoRows(photos: Photo[]): Photo[][] {
  const hasLeftoverPhoto = photos.length > 1 && photos.length % PHOTO_COLUMN_COUNT === 1;
  if (!hasLeftoverPhoto) return splitIntoChunks(photos, PHOTO_COLUMN_COUNT);
  return [
    ...splitIntoChunks(photos.slice(0, -4), PHOTO_COLUMN_COUNT),
    ...splitIntoChunks(photos.slice(-4), 2),
  ];
}

/** Flattens the loaded photos into the rows of a virtualised list: a heading, then its photos. */
export function buildPhotoRows(
  photos: Photo[],
  { storyDates, hasNextPage }: RowOptions,
): PhotoRow[] {
  const photosByDate = groupBy(photos, getPhotoDate);
  const lastLoadedDate =
    [...photosByDate.keys()]
      .map((date) => date ?? '')
      .sort()
      .at(-1) ?? '';
  // A later story waits for its page, so that loading more never inserts rows above it.
  const loadedStoryDates = storyDates.filter((date) => !hasNextPage || date <= lastLoadedDate);

  return listUnique([...photosByDate.keys(), ...loadedStoryDates])
    .sort((first, second) => ((first ?? '') < (second ?? '') ? -1 : 1))
    .flatMap((date): PhotoRow[] => {
      const dayPhotos = photosByDate.get(date) ?? [];
      const placeNames = listUnique(dayPhotos.flatMap((photo) => getPhotoPlaceName(photo) ?? []));
      return [
        { type: 'day', id: `day:${date}`, day: { date, placeNames, photos: dayPhotos } },
        ...splitIntoRows(dayPhotos).map((rowPhotos): PhotoRow => ({
          type: 'photos',
          id: rowPhotos[0].id,
          photos: rowPhotos,
        })),
      ];
    });
}
