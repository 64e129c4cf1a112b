import { z } from 'zod';

/** Anyone who knows a `public` id can read it; reading a `private` one needs a signed URL. */
export const MEDIA_SCOPES = ['public', 'private'] as const;
export type MediaScope = (typeof MEDIA_SCOPES)[number];

/** A video's `display` object is the video, and its `thumbnail` is the poster image. */
export const MEDIA_VARIANTS = ['display', 'thumbnail'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export const MEDIA_ID_RANDOM_BYTES = 16;
const THUMBNAIL_SUFFIX = '_thumbnail';

export const mediaIdSchema = z
  .string()
  .regex(/^(public|private)\/[A-Za-z0-9_-]{1,128}\/[0-9a-f]{32}$/);

export function formatMediaId(scope: MediaScope, uid: string, randomHex: string): string {
  return `${scope}/${uid}/${randomHex}`;
}

export function getMediaOwnerId(mediaId: string): string {
  return mediaId.split('/')[1];
}

export function isPublicMediaId(mediaId: string): boolean {
  return mediaId.startsWith('public/');
}

export function isOwnMediaId(mediaId: string, uid: string, scope?: MediaScope): boolean {
  return (
    mediaIdSchema.safeParse(mediaId).success &&
    getMediaOwnerId(mediaId) === uid &&
    (!scope || mediaId.startsWith(`${scope}/`))
  );
}

/** The object's key in the bucket. */
export function getMediaKey(mediaId: string, variant: MediaVariant): string {
  return variant === 'thumbnail' ? mediaId + THUMBNAIL_SUFFIX : mediaId;
}

export function getMediaIdFromKey(key: string): string {
  return key.endsWith(THUMBNAIL_SUFFIX) ? key.slice(0, -THUMBNAIL_SUFFIX.length) : key;
}
