import { z } from 'zod';

import {
  CATEGORIES,
  coordinateSchema,
  createTextSchema,
  documentIdSchema,
  listUnique,
} from '../common';
import { mediaIdSchema, VIDEO_MAX_SECONDS } from '../media';

export const INSIGHT_TITLE_MAX_LENGTH = 80;
const INSIGHT_BODY_MIN_LENGTH = 30;
export const INSIGHT_BODY_MAX_LENGTH = 2000;
export const INSIGHT_PLACE_NAME_MAX_LENGTH = 120;
export const INSIGHT_MEDIA_MAX_COUNT = 6;

const RATING_MESSAGE = 'Choose from 1 to 5 stars.';
const mediaReferenceSchema = z.string().max(2048).optional();

/** The media id is given as `mediaId`, as `id`, or as the last three path segments of `url`. */
const insightMediaSchema = z
  .object({
    mediaId: mediaReferenceSchema,
    id: mediaReferenceSchema,
    url: mediaReferenceSchema,
    type: z.enum(['photo', 'video']),
    durationSeconds: z
      .number()
      .min(0)
      .lt(VIDEO_MAX_SECONDS + 0.5, `Videos can be up to ${VIDEO_MAX_SECONDS} seconds.`)
      .nullish(),
  })
  .transform(({ mediaId, id, url = '', type, durationSeconds }) => ({
    mediaId: mediaId ?? id ?? url.split('?')[0].split('/').slice(-3).join('/'),
    type,
    // Firestore refuses a field whose value is undefined.
    ...(type === 'video' && durationSeconds ? { durationSeconds } : {}),
  }))
  .refine(({ mediaId }) => mediaIdSchema.safeParse(mediaId).success, {
    message: 'Add this photo or video again.',
  });

/** What an author writes. The form and `publishInsight` validate with these same fields. */
export const insightContentSchema = coordinateSchema.extend({
  cityId: documentIdSchema,
  placeName: createTextSchema({
    min: 1,
    max: INSIGHT_PLACE_NAME_MAX_LENGTH,
    minMessage: 'Name the place.',
  }),
  category: z.enum(CATEGORIES, { message: 'Choose a category.' }),
  title: createTextSchema({ min: 1, max: INSIGHT_TITLE_MAX_LENGTH, minMessage: 'Add a title.' }),
  body: createTextSchema({ min: INSIGHT_BODY_MIN_LENGTH, max: INSIGHT_BODY_MAX_LENGTH }),
  rating: z
    .number()
    .int(RATING_MESSAGE)
    .min(1, RATING_MESSAGE)
    .max(5, RATING_MESSAGE)
    .nullable()
    .default(null),
  media: z
    .array(insightMediaSchema)
    .max(INSIGHT_MEDIA_MAX_COUNT, `Add at most ${INSIGHT_MEDIA_MAX_COUNT} photos or videos.`)
    .refine((media) => listUnique(media.map(({ mediaId }) => mediaId)).length === media.length, {
      message: 'Add each photo or video only once.',
    }),
  /** Opts in to "Was here in May 2026". The server derives the month from a public trip. */
  showsVisit: z.boolean().default(false),
});
