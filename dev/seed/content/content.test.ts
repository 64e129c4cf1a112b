import {
  CATEGORIES,
  getDistanceKm,
  listUnique,
  profileSchema,
  tripTitleSchema,
} from '@wayleaf/domain';

import { resolveCity } from '../cities';
import { CITY_INSIGHTS } from './insights';
import { TRAVELERS } from './travelers';
import { TRIPS } from './trips';

const insights = CITY_INSIGHTS.flatMap((city) => city.insights);

describe('seed content', () => {
  it('has at least 80 distinct insights', () => {
    expect(listUnique(insights.map(({ id }) => id)).length).toBeGreaterThanOrEqual(80);
  });

  it('has insights in every category', () => {
    expect(new Set(insights.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  });

  it('locates every insight within 25 km of its city', async () => {
    const distantIds = [];
    for (const cityInsights of CITY_INSIGHTS) {
      const city = await resolveCity(cityInsights);
      const distantInsights = cityInsights.insights.filter(
        ({ place }) => getDistanceKm(city, place) > 25,
      );
      distantIds.push(...distantInsights.map(({ id }) => id));
    }
    expect(distantIds).toEqual([]);
  });

  it('has only profiles that the profile form accepts', () => {
    expect(TRAVELERS.filter((traveler) => !profileSchema.safeParse(traveler).success)).toEqual([]);
  });

  it('has only trip titles that the trip form accepts', () => {
    expect(TRIPS.filter(({ title }) => !tripTitleSchema.safeParse(title).success)).toEqual([]);
  });

  it('refers only to seeded travelers', () => {
    const travelerIds = TRAVELERS.map(({ id }) => id);
    const referencedIds = [
      ...insights.map(({ authorId }) => authorId),
      ...TRIPS.map(({ ownerId }) => ownerId),
      ...TRAVELERS.flatMap(({ followeeIds }) => followeeIds),
    ];
    expect(referencedIds.filter((id) => !travelerIds.includes(id))).toEqual([]);
  });
});
