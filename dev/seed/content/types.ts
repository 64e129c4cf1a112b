import type { Coordinate, Insight, Trip } from '@wayleaf/domain';

import type { PictureFileName, VideoFileName } from '../illustrations/catalog';

export interface CityReference {
  cityName: string;
  countryCode: string;
}

export interface SeedInsight extends Pick<
  Insight,
  'id' | 'authorId' | 'category' | 'rating' | 'title' | 'body'
> {
  place: Coordinate & { name: string };
  fileNames: (PictureFileName | VideoFileName)[];
}

export interface SeedCityInsights extends CityReference {
  insights: SeedInsight[];
}

export interface SeedPhoto {
  fileName: PictureFileName;
  caption?: string;
}

export interface SeedTripDay extends CityReference {
  /** Days since the trip's start. */
  dayIndex: number;
  story?: string;
  photos: SeedPhoto[];
}

export interface SeedTrip extends Pick<Trip, 'id' | 'ownerId' | 'title' | 'visibility' | 'story'> {
  /** `monthAndDay` is `MM-DD`, so a trip keeps its season in any year. */
  start: { yearsAgo: number; monthAndDay: string };
  /** The first photo of the first day is the cover, unless `coverFileName` names another. */
  days: SeedTripDay[];
  coverFileName?: PictureFileName;
}
