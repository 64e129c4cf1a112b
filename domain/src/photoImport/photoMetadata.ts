import { calendarDateSchema, coordinateSchema, type Coordinate } from '../common';

export type ExifTags = Record<string, unknown>;

export interface PhotoMetadata {
  /** Wall-clock time at capture, `2026-05-01T09:30:00`. */
  localDateTime: string | null;
  /** `+01:00` */
  utcOffset: string | null;
  lat: number | null;
  lng: number | null;
}

interface ExifDateTime {
  localDateTime: string;
  utcOffset: string | null;
}

const DATE_TIME_PATTERN =
  /^(\d{4})[:/-](\d{2})[:/-](\d{2})[ T]((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d)(?:\.\d+)?\s*(Z|[+-][\d:]+)?$/;
const UTC_OFFSET_PATTERN = /^([+-](?:0\d|1[0-4])):?([0-5]\d)$/;
/** Earlier years are a camera's placeholder, not a capture time. */
const MIN_YEAR = 1826;

/** EXIF strings are padded with spaces or NUL characters. */
export function readTextTag(value: unknown): string {
  const isText = typeof value === 'string' || typeof value === 'number';
  return isText ? String(value).replaceAll('\0', '').trim() : '';
}

function parseUtcOffset(value: unknown): string | null {
  const text = readTextTag(value);
  if (text === 'Z') return '+00:00';
  const match = UTC_OFFSET_PATTERN.exec(text);
  return match && `${match[1]}:${match[2]}`;
}

function parseDateTime(value: unknown): ExifDateTime | null {
  const match = DATE_TIME_PATTERN.exec(readTextTag(value));
  if (!match) return null;
  const [, year, month, day, time, offset] = match;
  const date = `${year}-${month}-${day}`;
  if (Number(year) < MIN_YEAR || !calendarDateSchema.safeParse(date).success) return null;
  return { localDateTime: `${date}T${time}`, utcOffset: parseUtcOffset(offset) };
}

/** Reads `38.7`, `"38.7"` or the rational `"387/10"`. Anything else is NaN. */
function parseNumber(value: unknown): number {
  const [numerator, denominator = '1'] = readTextTag(value).split('/');
  return numerator === '' ? NaN : Number(numerator) / Number(denominator);
}

/** `value` is decimal degrees, or degrees, minutes and seconds in an array or a list. */
function parseDegrees(value: unknown, reference: unknown, negativeReference: 'S' | 'W'): number {
  const parts = Array.isArray(value) ? value : readTextTag(value).split(',');
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.slice(0, 3).map(parseNumber);
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  // Android signs the value and also sets the reference, so the sign is applied only once.
  const isNegative =
    degrees < 0 || readTextTag(reference).toUpperCase().startsWith(negativeReference);
  return isNegative && magnitude !== 0 ? -magnitude : magnitude;
}

/** `0, 0` is what a camera without a fix writes, and what Android leaves after redaction. */
export function isUsableCoordinate(coordinate: Coordinate): boolean {
  const isOrigin = coordinate.lat === 0 && coordinate.lng === 0;
  return !isOrigin && coordinateSchema.safeParse(coordinate).success;
}

/** Reads the capture time and position from flat EXIF tags. Each field is null if unknown. */
export function parsePhotoMetadata(exif: ExifTags | null): PhotoMetadata {
  const captureTime = parseDateTime(exif?.DateTimeOriginal);
  const coordinate = {
    lat: parseDegrees(exif?.GPSLatitude, exif?.GPSLatitudeRef, 'S'),
    lng: parseDegrees(exif?.GPSLongitude, exif?.GPSLongitudeRef, 'W'),
  };
  return {
    localDateTime: captureTime?.localDateTime ?? null,
    // `OffsetTime` belongs to the last edit, which may have happened in another time zone.
    utcOffset: captureTime && (parseUtcOffset(exif?.OffsetTimeOriginal) ?? captureTime.utcOffset),
    ...(isUsableCoordinate(coordinate) ? coordinate : { lat: null, lng: null }),
  };
}

/** The time of the scan or the last edit: only a suggestion for a photo without a capture time. */
export function parseEditDateTime(exif: ExifTags | null): string | null {
  const editTime =
    parseDateTime(exif?.DateTimeDigitized) ?? parseDateTime(exif?.DateTime ?? exif?.ModifyDate);
  return editTime?.localDateTime ?? null;
}
