import { z } from 'zod';

import { coordinateSchema, countryCodeSchema, documentIdSchema } from '../common';

/** The part of a city that trips, photos, insights and plans embed. */
export const citySummarySchema = coordinateSchema.extend({
  id: documentIdSchema,
  name: z.string().min(1).max(200),
  countryCode: countryCodeSchema,
});
export type CitySummary = z.infer<typeof citySummarySchema>;

export interface City extends CitySummary {
  /** West, south, east, north. */
  bbox: [number, number, number, number];
  region: string | null;
  /** IANA time zone. */
  timeZone: string;
  population: number;
}

export function toCitySummary({ id, name, countryCode, lat, lng }: CitySummary): CitySummary {
  return { id, name, countryCode, lat, lng };
}
