import { HOUR_MS, type Coordinate } from '@wayleaf/domain';

export interface StoredPhoto {
  id: string;
  uri: string;
  fileName: string;
  /** `2026-05-01T09:30:00`, in UTC. */
  localDateTime: string | null;
  coordinate: Coordinate | null;
  sizeBytes?: number;
  /** The original is in the cloud, and its download fails. */
  isInCloud?: boolean;
  isUnreadable?: boolean;
}

const NEWEST_DAY = Date.UTC(2026, 4, 11);
const CYCLE_DAYS = 60;
const JOURNEY_DAYS = 4;
const PHOTOS_PER_JOURNEY_DAY = 10;

const LONDON = { lat: 51.51, lng: -0.12 };
/** The two stops of each journey, latest first. */
const ROUTES: [Coordinate, Coordinate][] = [
  [
    { lat: 41.15, lng: -8.61 },
    { lat: 38.72, lng: -9.14 },
  ],
  [
    { lat: 41.9, lng: 12.49 },
    { lat: 41.89, lng: 12.48 },
  ],
  [
    { lat: 35.01, lng: 135.77 },
    { lat: 35.68, lng: 139.76 },
  ],
  [
    { lat: 31.63, lng: -7.99 },
    { lat: 31.62, lng: -7.98 },
  ],
  [
    { lat: 48.21, lng: 16.37 },
    { lat: 50.08, lng: 14.42 },
  ],
];

/** Null stands for a photo without GPS data. */
function listDayCoordinates(daysAgo: number): (Coordinate | null)[] {
  const cycleDay = daysAgo % CYCLE_DAYS;
  if (cycleDay >= JOURNEY_DAYS) return [LONDON];
  const route = ROUTES[Math.floor(daysAgo / CYCLE_DAYS) % ROUTES.length];
  const stop = route[cycleDay < JOURNEY_DAYS / 2 ? 0 : 1];
  return Array.from({ length: PHOTOS_PER_JOURNEY_DAY }, (_, index) => (index === 4 ? null : stop));
}

/**
 * The library of someone who lives in London, newest first. Every 60 days it has a four-day journey
 * of 40 photos, 4 of them without GPS data, and between journeys one photo a day at home.
 */
export function generateLibrary(photoCount: number, imageUris: readonly string[]): StoredPhoto[] {
  const photos: StoredPhoto[] = [];
  for (let daysAgo = 0; photos.length < photoCount; daysAgo += 1) {
    listDayCoordinates(daysAgo).forEach((coordinate, index) => {
      const takenAt = NEWEST_DAY + (18 - index - daysAgo * 24) * HOUR_MS;
      const fileNumber = String(photoCount - photos.length).padStart(5, '0');
      photos.push({
        id: `asset-${fileNumber}`,
        uri: imageUris[photos.length % imageUris.length],
        fileName: `IMG_${fileNumber}.jpg`,
        localDateTime: new Date(takenAt).toISOString().slice(0, 19),
        coordinate,
      });
    });
  }
  return photos.slice(0, photoCount);
}
