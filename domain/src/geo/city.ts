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

/** Returns "Lazio, Italy", or the country alone where the region is unknown or repeats it. */
export function formatCityLocation(city: { countryCode: string; region?: string | null }): string {
  const countryName = getCountryName(city.countryCode);
  return city.region && city.region !== countryName
    ? `${city.region}, ${countryName}`
    : countryName;
}

export function formatCityAndCountry({ name, countryCode }: CitySummary): string {
  return `${name}, ${getCountryName(countryCode)}`;
}
