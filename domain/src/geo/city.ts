import { z } from 'zod';

import { coordinateSchema, countryCodeSchema, documentIdSchema } from '../common';
import { getCountryName } from './countries';
import type { BoundingBox } from './region';

/** The part of a city that trips, photos, insights and plans embed. */
export const citySummarySchema = coordinateSchema.extend({
  id: documentIdSchema,
  name: z.string().min(1).max(200),
  countryCode: countryCodeSchema,
});
export type CitySummary = z.infer<typeof citySummarySchema>;

export interface City extends CitySummary {
  bbox: BoundingBox;
  region: string | null;
  /** IANA time zone. */
  timeZone: string;
  population: number;
}

export function toCitySummary({ id, name, countryCode, lat, lng }: CitySummary): CitySummary {
  return { id, name, countryCode, lat, lng };
}

/** Returns "Lazio, Italy". The region is omitted if it is unknown or repeats the city's name. */
export function formatCityLocation({
  name,
  countryCode,
  region,
}: Pick<CitySummary, 'name' | 'countryCode'> & { region?: string | null }): string {
  const countryName = getCountryName(countryCode);
  return region && !region.startsWith(name) && region !== countryName
    ? `${region}, ${countryName}`
    : countryName;
}
