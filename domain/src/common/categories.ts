import { z } from 'zod';

export const INTERESTS = [
  'food',
  'nightlife',
  'hiddenGems',
  'outdoors',
  'cafes',
  'art',
  'localEvents',
] as const;
export const CATEGORIES = [...INTERESTS, 'other'] as const;

export const interestSchema = z.enum(INTERESTS);
export const categorySchema = z.enum(CATEGORIES);

export type Interest = z.infer<typeof interestSchema>;
export type Category = z.infer<typeof categorySchema>;

export const CATEGORY_LABELS: Record<Category, string> = {
  food: 'Food',
  nightlife: 'Nightlife',
  hiddenGems: 'Hidden gems',
  outdoors: 'Outdoors',
  cafes: 'Cafes',
  art: 'Art',
  localEvents: 'Local events',
  other: 'Other',
};
