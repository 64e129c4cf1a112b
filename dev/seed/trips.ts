import {
  addCalendarDays,
  deriveTripSummary,
  parseCalendarDate,
  roundCoordinate,
  toCitySummary,
  type CalendarDate,
  type Photo,
  type Trip,
} from '@wayleaf/domain';

import { toInstant } from '../../domain/src/photoImport/timeZones';
import { firestore } from '../../functions/src/common/firestore';
import { resolveCity } from './cities';
import { TRIPS } from './content/trips';
import type { SeedTrip, SeedTripDay } from './content/types';
import { UNASSIGNED_PHOTOS } from './content/unassignedPhotos';
import type { PictureFileName } from './illustrations/catalog';
import { deriveMediaId, uploadPicture } from './media';

const FIRST_PHOTO_HOUR = 10;
const HOURS_BETWEEN_PHOTOS = 3;

type PhotoSeries = Pick<SeedTrip, 'id' | 'ownerId' | 'start' | 'days'>;

interface PhotoWithFile {
  photo: Omit<Photo, 'createdAt'>;
  fileName: PictureFileName;
}

function getDayDate({ start }: PhotoSeries, day: SeedTripDay, now: Date): CalendarDate {
  return addCalendarDays(
    `${now.getFullYear() - start.yearsAgo}-${start.monthAndDay}`,
    day.dayIndex,
  );
}

async function buildPhotos(
  series: PhotoSeries,
  tripId: string | null,
  now: Date,
): Promise<PhotoWithFile[]> {
  const photos: PhotoWithFile[] = [];
  for (const day of series.days) {
    const city = await resolveCity(day);
    for (const [index, { fileName, caption = '' }] of day.photos.entries()) {
      const id = `${series.id}-photo-${photos.length + 1}`;
      const hour = FIRST_PHOTO_HOUR + index * HOURS_BETWEEN_PHOTOS;
      const localDateTime = `${getDayDate(series, day, now)}T${hour}:20:00`;
      const photo: PhotoWithFile['photo'] = {
        id,
        ownerId: series.ownerId,
        tripId,
        mediaId: deriveMediaId('private', series.ownerId, id),
        localDateTime,
        takenAt: toInstant(localDateTime, { ...city, utcOffset: null }),
        ...roundCoordinate(city),
        countryCode: city.countryCode,
        cityId: city.id,
        city: toCitySummary(city),
        isCityCorrected: false,
        fingerprint: id,
        caption,
        status: 'ready',
      };
      photos.push({ photo, fileName });
    }
  }
  return photos;
}

async function storePhotos(photos: PhotoWithFile[], createdAt: Date): Promise<void> {
  await Promise.all(photos.map(({ photo, fileName }) => uploadPicture(photo.mediaId, fileName)));
  const batch = firestore.batch();
  for (const { id, ...fields } of photos.map(({ photo }) => photo)) {
    batch.set(firestore.doc(`photos/${id}`), { ...fields, createdAt });
  }
  await batch.commit();
}

async function seedTrip(source: SeedTrip, now: Date): Promise<Trip> {
  const { id, ownerId, title, visibility, story, days, coverFileName } = source;
  const photos = await buildPhotos(source, id, now);
  const coverPhotoId = photos.find(({ fileName }) => fileName === coverFileName)?.photo.id;
  const summary = deriveTripSummary(
    photos.map(({ photo }) => photo),
    { coverPhotoId },
  );
  const dayStories = Object.fromEntries(
    days.flatMap((day) => (day.story ? [[getDayDate(source, day, now), day.story]] : [])),
  );
  const createdAt = parseCalendarDate(addCalendarDays(summary.endDate, 1));
  const fields = {
    ownerId,
    title,
    visibility,
    story,
    dayStories,
    moderationStatus: 'visible' as const,
    ...summary,
  };
  await storePhotos(photos, createdAt);
  await firestore.doc(`trips/${id}`).set({ ...fields, createdAt, updatedAt: createdAt });
  return { id, ...fields, createdAt: createdAt.getTime(), updatedAt: createdAt.getTime() };
}

export async function seedTrips(now: Date): Promise<Trip[]> {
  await storePhotos(await buildPhotos(UNASSIGNED_PHOTOS, null, now), now);
  return Promise.all(TRIPS.map((trip) => seedTrip(trip, now)));
}
