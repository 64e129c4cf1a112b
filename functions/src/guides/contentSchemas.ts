import {
  calendarDateSchema,
  categorySchema,
  coordinateSchema,
  countryCodeSchema,
} from '@wayleaf/domain';
import { z } from 'zod';

const MIN_SIGHT_COUNT = 10;
const MIN_PHRASE_COUNT = 20;

const textSchema = z.string().trim().min(1);
const phoneNumberSchema = z.string().regex(/^\d{2,10}$/);
/** BCP 47 tags, the main language first. */
const languageCodesSchema = z.array(textSchema).min(1);

const sightContentSchema = coordinateSchema
  .extend({ name: textSchema, category: categorySchema, description: textSchema })
  .strict();

const cityContentSchema = coordinateSchema
  .extend({
    name: textSchema,
    airport: textSchema,
    tickets: textSchema,
    neighbourhoods: textSchema,
    customs: textSchema,
    sights: z.array(sightContentSchema).min(MIN_SIGHT_COUNT),
  })
  .strict();

/** `content/countries/<code>.json` */
export const countryContentSchema = z
  .object({
    countryCode: countryCodeSchema,
    writtenOn: calendarDateSchema,
    culture: textSchema,
    transport: textSchema,
    entry: z.object({ text: textSchema, officialUrl: z.string().url().startsWith('https://') }),
    cities: z.array(cityContentSchema),
  })
  .strict();

/** One entry of `content/countryFacts.json`. */
export const countryFactsSchema = z
  .object({
    /** Replaces the list from `countries-list`, where that is not in order of everyday use. */
    languageCodes: languageCodesSchema.optional(),
    drivingSide: z.enum(['left', 'right']).nullable(),
    plugTypes: z.array(z.string().regex(/^[A-O]$/)),
    voltages: z.array(z.number().min(100).max(240)),
    emergency: z.object({
      police: phoneNumberSchema.nullable(),
      ambulance: phoneNumberSchema.nullable(),
      fire: phoneNumberSchema.nullable(),
      /** A number for all services that exists beside the direct ones. */
      general: phoneNumberSchema.optional(),
    }),
    /** Official numbers that differ from those in `emergency`, and take precedence over them. */
    verifiedEmergency: z
      .object({ police: phoneNumberSchema, ambulance: phoneNumberSchema, fire: phoneNumberSchema })
      .partial()
      .strict()
      .optional(),
  })
  .strict();

/** One entry of `content/regionLanguages.json`. The first entry that matches a city applies. */
export const regionLanguagesSchema = z
  .object({
    countryCode: countryCodeSchema,
    regions: z.array(textSchema).default([]),
    cities: z.array(textSchema).default([]),
    languageCodes: languageCodesSchema,
  })
  .strict();

/** `content/phrasebooks/<language code>.json` */
export const phrasebookSchema = z
  .array(z.object({ english: textSchema, local: textSchema, pronunciation: textSchema }).strict())
  .min(MIN_PHRASE_COUNT);

export type CityContent = z.infer<typeof cityContentSchema>;
export type CountryFacts = z.infer<typeof countryFactsSchema>;
