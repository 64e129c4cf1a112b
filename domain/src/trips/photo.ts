import { createTextSchema, roundCoordinate, type CalendarDate } from '../common';
import { toCitySummary, type CitySummary } from '../geo';
import { isAllowedText, SLUR_MESSAGE } from '../moderation/wordFilter';

export const PHOTO_CAPTION_MAX_LENGTH = 500;

export const photoCaptionSchema = createTextSchema({ max: PHOTO_CAPTION_MAX_LENGTH }).refine(
  isAllowedText,
  SLUR_MESSAGE,
);

export type PhotoStatus = 'uploading' | 'ready' | 'failed' | 'needsLocation';

/** `photos/{photoId}` */
export interface Photo {
  id: string;
  ownerId: string;
  tripId: string | null;
  mediaId: string;
  /** Wall-clock time where the photo was taken, `2026-05-01T09:30:00`. Determines trip dates. */
  localDateTime: string | null;
  /** The instant, in epoch milliseconds. Determines order and the gap between trips. */
  takenAt: number | null;
  /** Rounded to 2 decimals. */
  lat: number | null;
  lng: number | null;
  countryCode: string | null;
  cityId: string | null;
  city: CitySummary | null;
  /** True when the owner chose the city, which geocoding then never overwrites. */
  isCityCorrected: boolean;
  /** Equal for two imports of one photo, also after resizing or removal of GPS data. */
  fingerprint: string;
  /** Distinguishes burst shots that share a fingerprint. */
  fileSignature?: string;
  caption: string;
  status: PhotoStatus;
  createdAt: number;
}

export type PhotoLocation = Pick<
  Photo,
  'lat' | 'lng' | 'countryCode' | 'cityId' | 'city' | 'isCityCorrected'
>;

export function getPhotoDate({ localDateTime }: Pick<Photo, 'localDateTime'>): CalendarDate | null {
  return localDateTime?.slice(0, 10) ?? null;
}

/** The location fields of a photo that its owner assigns to `city`. */
export function toCorrectedPhotoLocation(city: CitySummary): PhotoLocation {
  return {
    ...roundCoordinate(city),
    countryCode: city.countryCode,
    cityId: city.id,
    city: toCitySummary(city),
    isCityCorrected: true,
  };
}
