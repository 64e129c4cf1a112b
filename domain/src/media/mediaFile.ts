export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const PHOTO_MAX_BYTES = 25 * BYTES_PER_MEGABYTE;
export const VIDEO_MAX_BYTES = 100 * BYTES_PER_MEGABYTE;
export const VIDEO_MAX_SECONDS = 60;
export const THUMBNAIL_MAX_BYTES = BYTES_PER_MEGABYTE;

export type MediaType = 'photo' | 'video';

/** A file on the device. It is plain JSON, so a draft can store it. */
export interface MediaFile {
  uri: string;
  name: string;
  type: MediaType;
  /** Null when the picker does not report it. */
  sizeBytes: number | null;
  durationSeconds?: number;
  /** The path of a copy that outlives a restart, which `uri` may not. */
  keptPath?: string;
}

/** Returns the reason why `file` cannot be uploaded, in words for the user, or null. */
export function getMediaLimitMessage(
  file: Pick<MediaFile, 'name' | 'type' | 'sizeBytes' | 'durationSeconds'>,
): string | null {
  const isVideo = file.type === 'video';
  const maxBytes = isVideo ? VIDEO_MAX_BYTES : PHOTO_MAX_BYTES;
  if ((file.sizeBytes ?? 0) > maxBytes) {
    const kind = isVideo ? 'Videos' : 'Photos';
    return `${file.name} is too large. ${kind} can be up to ${maxBytes / BYTES_PER_MEGABYTE} MB.`;
  }
  // A clip that a gallery shows as 1:00 is often a few frames longer.
  if (isVideo && Math.round(file.durationSeconds ?? 0) > VIDEO_MAX_SECONDS) {
    return `${file.name} is too long. Videos can be up to ${VIDEO_MAX_SECONDS} seconds.`;
  }
  return null;
}
