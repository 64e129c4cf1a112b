import { z } from 'zod';

import { normalizeText, type Category } from '../common';
import { citySummarySchema } from '../geo';
import { isAllowedText, SLUR_MESSAGE } from '../moderation';
import { insightContentSchema } from './insightContent';

const { placeName, lat, lng } = insightContentSchema.shape;

export const namedPlaceSchema = z.object(
  {
    placeName: placeName.refine(isAllowedText, SLUR_MESSAGE),
    lat,
    lng,
    city: z.object(citySummarySchema.shape, { message: 'Choose the nearest city.' }),
  },
  { message: 'Choose a place.' },
);
export type NamedPlace = z.infer<typeof namedPlaceSchema>;

/** `category` is null for a spot that the user pinned. */
export interface PickedPlace extends NamedPlace {
  category: Category | null;
  /** The best insight about a posted place, otherwise null. */
  insightId: string | null;
}

/** Whether `name` contains every word of `query`, ignoring case, accents and word order. */
export function matchesPlaceName(name: string, query: string): boolean {
  const normalizedName = normalizeText(name);
  return normalizeText(query)
    .split(' ')
    .every((word) => normalizedName.includes(word));
}
