import { roundCoordinate, type CalendarDate, type Coordinate } from '../common';
import { toCitySummary, type City, type CitySummary, type GeocodeResult } from '../geo';
import { createPhotoIdentity, type PhotoFile, type PhotoIdentity } from './fingerprint';
import { parseEditDateTime, parsePhotoMetadata } from './photoMetadata';
import { toInstant } from './timeZones';

export const IMPORT_BATCH_MAX_PHOTOS = 200;

/** A photo that the user chose, from the library (`assetId`) or from the system picker. */
export interface SelectedPhoto extends PhotoFile {
  uri: string;
  assetId: string | null;
}

export interface DraftLocation extends Coordinate {
  countryCode: string;
  /** Null far from any town. */
  city: CitySummary | null;
  timeZone: string | null;
  isCityCorrected: boolean;
}

/** A photo between selection and Save. */
export interface DraftPhoto extends PhotoIdentity {
  id: string;
  uri: string;
  assetId: string | null;
  fileName: string;
  pixelCount: number;
  localDateTime: string | null;
  utcOffset: string | null;
  editDateTime: string | null;
  /** From the GPS tags, rounded. */
  coordinate: Coordinate | null;
  location: DraftLocation | null;
}

/** A photo with a date and a location, which is what a trip needs. */
export interface CompletePhoto extends DraftPhoto {
  localDateTime: string;
  location: DraftLocation;
  takenAt: number;
}

export type AssignableCity = CitySummary & Partial<Pick<City, 'timeZone'>>;

export function createDraftPhoto(id: string, photo: SelectedPhoto): DraftPhoto {
  const { localDateTime, utcOffset, lat, lng } = parsePhotoMetadata(photo.exif);
  return {
    ...createPhotoIdentity(photo),
    id,
    uri: photo.uri,
    assetId: photo.assetId,
    fileName: photo.fileName,
    pixelCount: photo.width * photo.height,
    localDateTime,
    utcOffset,
    editDateTime: parseEditDateTime(photo.exif),
    coordinate: lat === null || lng === null ? null : roundCoordinate({ lat, lng }),
    location: null,
  };
}

/** Returns null for open sea. */
export function toGeocodedLocation(
  coordinate: Coordinate,
  { countryCode, city }: GeocodeResult,
): DraftLocation | null {
  if (!countryCode) return null;
  return {
    ...coordinate,
    countryCode,
    city: city && toCitySummary(city),
    timeZone: city?.timeZone ?? null,
    isCityCorrected: false,
  };
}

export function toAssignedLocation(city: AssignableCity): DraftLocation {
  return {
    ...roundCoordinate(city),
    countryCode: city.countryCode,
    city: toCitySummary(city),
    timeZone: city.timeZone ?? null,
    isCityCorrected: true,
  };
}

/** Returns null while `photo` lacks a date or a location. */
export function toCompletePhoto(photo: DraftPhoto): CompletePhoto | null {
  const { localDateTime, location, utcOffset } = photo;
  if (!localDateTime || !location) return null;
  const takenAt = toInstant(localDateTime, { ...location, utcOffset });
  return { ...photo, localDateTime, location, takenAt };
}

export function getLocalDate({ localDateTime }: { localDateTime: string }): CalendarDate {
  return localDateTime.slice(0, 10);
}
