import { z } from 'zod';

import type { CalendarDate } from '../common';
import { DAY_STORIES_MAX_LENGTH, dayStorySchema, tripStorySchema, type Trip } from './trip';

export const WHOLE_TRIP = 'trip';

/** A day of the trip, or `WHOLE_TRIP`. */
export type StorySection = CalendarDate | typeof WHOLE_TRIP;

/** Edited text by section. Sections that are absent keep their saved text. */
export type StoryDraft = Partial<Record<StorySection, string>>;

type TripStories = Pick<Trip, 'story' | 'dayStories'>;

export function getSavedStory({ story, dayStories }: TripStories, section: StorySection): string {
  const text: unknown = section === WHOLE_TRIP ? story : dayStories[section];
  // Rules cannot check the type of a map's values.
  return typeof text === 'string' ? text : '';
}

/** Validates a draft against the limits of each section and of all of `trip`'s days together. */
export function createStoryDraftSchema(trip: TripStories): z.ZodType<StoryDraft> {
  return z
    .object({ [WHOLE_TRIP]: tripStorySchema.optional() })
    .catchall(dayStorySchema)
    .refine(
      ({ [WHOLE_TRIP]: _story, ...days }) =>
        Object.values({ ...trip.dayStories, ...days }).join('').length <= DAY_STORIES_MAX_LENGTH,
      "This trip's daily stories are too long together. Shorten one to add more.",
    );
}
