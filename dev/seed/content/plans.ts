import type { CityReference } from './types';

export interface SeedPlan extends CityReference {
  id: string;
  ownerId: string;
  name: string;
  /** Days from now; omit for a plan without dates. */
  startsInDays?: number;
  /** The numbers of the seeded insights on each day. The first one provides the cover. */
  insightNumbersByDay: number[][];
  unscheduledInsightNumbers?: number[];
  noteByInsightNumber?: Record<number, string>;
  shareToken?: string;
  viewerIds?: string[];
}

const LISBON = { cityName: 'Lisbon', countryCode: 'PT' };
const TOKYO = { cityName: 'Tokyo', countryCode: 'JP' };
const ROME = { cityName: 'Rome', countryCode: 'IT' };
const ISTANBUL = { cityName: 'Istanbul', countryCode: 'TR' };

const FEATURED_PLANS: SeedPlan[] = [
  {
    id: 'maya-lisbon',
    ownerId: 'maya',
    name: 'Lisbon long weekend',
    ...LISBON,
    startsInDays: 61,
    insightNumbersByDay: [
      [1, 8, 17, 5],
      [4, 3, 12, 10],
      [9, 15, 20],
    ],
    unscheduledInsightNumbers: [6, 11],
    noteByInsightNumber: { 1: 'Sunset', 4: 'Before ten', 10: 'Table at eight' },
    shareToken: 'maya-lisbon-link',
  },
  {
    id: 'maya-marrakesh',
    ownerId: 'maya',
    name: 'Souks and rooftops',
    cityName: 'Marrakesh',
    countryCode: 'MA',
    insightNumbersByDay: [[61, 56, 58], [57, 59], [60], [], []],
    unscheduledInsightNumbers: [62],
  },
  {
    id: 'kenji-tokyo',
    ownerId: 'kenji',
    name: 'Tokyo for first-timers',
    ...TOKYO,
    insightNumbersByDay: [
      [23, 24, 25],
      [26, 27, 28],
    ],
    noteByInsightNumber: { 23: 'Go hungry' },
    shareToken: 'kenji-tokyo-link',
    viewerIds: ['maya'],
  },
];

const WISH_LISTS: [ownerId: string, city: CityReference, insightNumbers: number[]][] = [
  ['kenji', LISBON, [1, 2, 3, 4, 9, 19]],
  ['giulia', LISBON, [1, 2, 3, 11, 15]],
  ['deniz', LISBON, [1, 2, 4, 5, 18]],
  ['amina', LISBON, [1, 3, 6, 16]],
  ['freya', LISBON, [1, 2, 22]],
  ['tomas', LISBON, [1, 3, 4, 8, 10]],
  ['priya', LISBON, [1, 2, 3, 13]],
  ['ines', TOKYO, [23, 24, 26, 29]],
  ['priya', TOKYO, [23, 25, 30]],
  ['tomas', TOKYO, [23, 24, 27]],
  ['ines', ROME, [39, 40, 42]],
  ['kenji', ROME, [40, 41, 43]],
  ['amina', ROME, [39, 40, 44]],
  ['giulia', ISTANBUL, [48, 49, 51]],
  ['freya', ISTANBUL, [48, 50]],
];

export const PLANS: SeedPlan[] = [
  ...FEATURED_PLANS,
  ...WISH_LISTS.map(([ownerId, city, insightNumbers]) => ({
    id: `${ownerId}-${city.cityName.toLowerCase()}-wish-list`,
    ownerId,
    name: `${city.cityName} wish list`,
    ...city,
    insightNumbersByDay: [[], []],
    unscheduledInsightNumbers: insightNumbers,
  })),
];
