import type { Category } from '@wayleaf/domain';

import type { IconName } from './Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  food: 'restaurant',
  nightlife: 'moon',
  hiddenGems: 'diamond',
  outdoors: 'leaf',
  cafes: 'cafe',
  art: 'color-palette',
  localEvents: 'ticket',
  other: 'location',
};

export const CATEGORY_OUTLINE_ICONS: Record<Category, IconName> = {
  food: 'restaurant-outline',
  nightlife: 'moon-outline',
  hiddenGems: 'diamond-outline',
  outdoors: 'leaf-outline',
  cafes: 'cafe-outline',
  art: 'color-palette-outline',
  localEvents: 'ticket-outline',
  other: 'location-outline',
};
