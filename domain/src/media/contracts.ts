import { z } from 'zod';

import { DAY_MS, DAY_SECONDS, type CallableContract } from '../common';
import { PHOTO_MAX_BYTES, THUMBNAIL_MAX_BYTES, VIDEO_MAX_BYTES } from './mediaFile';
import { isPublicMediaId, MEDIA_VARIANTS, mediaIdSchema, type MediaVariant } from './mediaId';

export const MEDIA_URL_TTL_SECONDS = 10 * 60;
export const MEDIA_URL_MAX_BATCH_SIZE = 100;
/** The sweep keeps media for this long after its last upload and after its last reference. */
export const UNREFERENCED_MEDIA_RETENTION_MS = 7 * DAY_MS;
/** Counts bytes; about 12,000 photos or 50 videos of the maximum size. */
export const DAILY_UPLOAD_QUOTA = { maxCalls: 5 * 1024 ** 3, windowSeconds: DAY_SECONDS };

const createSizeSchema = (maxBytes: number): z.ZodNumber => z.number().int().min(1).max(maxBytes);

const displayObjectSchema = z.discriminatedUnion('contentType', [
  z.object({ contentType: z.literal('image/jpeg'), sizeBytes: createSizeSchema(PHOTO_MAX_BYTES) }),
  z.object({
    contentType: z.enum(['video/mp4', 'video/quicktime']),
    sizeBytes: createSizeSchema(VIDEO_MAX_BYTES),
  }),
]);

export type MediaContentType = z.infer<typeof displayObjectSchema>['contentType'];

export const signMediaUploadContract = {
  name: 'signMediaUpload',
  request: z.object({
    mediaId: mediaIdSchema,
    display: displayObjectSchema,
    thumbnailSizeBytes: createSizeSchema(THUMBNAIL_MAX_BYTES),
  }),
  response: z.custom<{ urls: Record<MediaVariant, string> }>(),
  rateLimit: { maxCalls: 10_000, windowSeconds: DAY_SECONDS },
} satisfies CallableContract;

export const signMediaDownloadsContract = {
  name: 'signMediaDownloads',
  request: z.object({
    objects: z
      .array(z.object({ mediaId: mediaIdSchema, variant: z.enum(MEDIA_VARIANTS) }))
      .min(1)
      .max(MEDIA_URL_MAX_BATCH_SIZE),
  }),
  /** In request order; null where the caller has no access. */
  response: z.custom<{ urls: (string | null)[] }>(),
  rateLimit: { maxCalls: 600, windowSeconds: 60 },
} satisfies CallableContract;

export const removeMediaContract = {
  name: 'removeMedia',
  request: z.object({ mediaId: mediaIdSchema }),
  response: z.custom<Record<string, never>>(),
  rateLimit: { maxCalls: 300, windowSeconds: 60 },
} satisfies CallableContract;

export const copyMediaContract = {
  name: 'copyMedia',
  request: z.object({
    sourceMediaId: mediaIdSchema,
    targetMediaId: mediaIdSchema.refine(isPublicMediaId, 'targetMediaId must be public.'),
  }),
  response: z.custom<Record<string, never>>(),
  rateLimit: { maxCalls: 300, windowSeconds: DAY_SECONDS },
} satisfies CallableContract;
