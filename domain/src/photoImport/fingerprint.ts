import { hashText } from '../common';
import { parsePhotoMetadata, readTextTag, type ExifTags } from './photoMetadata';

export interface PhotoFile {
  fileName: string;
  width: number;
  height: number;
  /** Null for a photo from the library. */
  byteCount: number | null;
  exif: ExifTags | null;
}

export interface PhotoIdentity {
  /** Equal for all copies of a photo, also after resizing or removal of GPS data. */
  fingerprint: string;
  /**
   * Present when the capture time has no fraction of a second, in which case the shots of a burst
   * share a fingerprint: `<dimensions>:<has GPS>:<name hash>:<byte count>`.
   */
  fileSignature?: string;
}

function hashToHex(text: string): string {
  return hashText(text).toString(16).padStart(8, '0');
}

/** The digits after the decimal point of the capture time, without trailing zeros. */
function readSubseconds(exif: ExifTags | null): string {
  // iOS spells the tag with a lower-case s.
  const tag = readTextTag(exif?.SubSecTimeOriginal ?? exif?.SubsecTimeOriginal);
  const inlineDigits = /\.(\d+)/.exec(readTextTag(exif?.DateTimeOriginal))?.[1] ?? '';
  return (tag || inlineDigits).replace(/0+$/, '');
}

export function createPhotoIdentity(file: PhotoFile): PhotoIdentity {
  const { localDateTime, lat } = parsePhotoMetadata(file.exif);
  // Platforms disagree on whether the dimensions of a rotated photo are swapped.
  const dimensions = `${Math.max(file.width, file.height)}x${Math.min(file.width, file.height)}`;
  const nameHash = hashToHex(file.fileName.replace(/\.\w+$/, '').toLowerCase());
  if (!localDateTime) {
    return { fingerprint: `file-${nameHash}${hashToHex(`${dimensions}:${file.byteCount}`)}` };
  }
  const subseconds = readSubseconds(file.exif);
  const captureHash = hashToHex(`${subseconds}:${readTextTag(file.exif?.Model)}`);
  const fingerprint = `${localDateTime.replace(/\D/g, '')}-${captureHash}`;
  if (subseconds) return { fingerprint };
  const fileSignature = [dimensions, lat !== null, nameHash, file.byteCount ?? ''].join(':');
  return { fingerprint, fileSignature };
}

/** Shots of one burst have the same format, but are different files. */
function areBurstShots(signature: string, otherSignature: string): boolean {
  const [dimensions, hasGps, nameHash, byteCount] = signature.split(':');
  const [otherDimensions, otherHasGps, otherNameHash, otherByteCount] = otherSignature.split(':');
  const isSameFormat = dimensions === otherDimensions && hasGps === otherHasGps;
  const isSameFile =
    nameHash === otherNameHash || (byteCount !== '' && byteCount === otherByteCount);
  return isSameFormat && !isSameFile;
}

export function isSamePhoto(photo: PhotoIdentity, other: PhotoIdentity): boolean {
  if (photo.fingerprint !== other.fingerprint) return false;
  if (!photo.fileSignature || !other.fileSignature) return true;
  return !areBurstShots(photo.fileSignature, other.fileSignature);
}
