import { z } from 'zod';

import { readContentDirectory, readContentFile } from './contentFiles';
import {
  countryContentSchema,
  countryFactsSchema,
  phrasebookSchema,
  regionLanguagesSchema,
} from './contentSchemas';

// Importing this module reads and validates all guide content.

export const contentByCountry = readContentDirectory('countries', countryContentSchema);
export const phrasebookByLanguage = readContentDirectory('phrasebooks', phrasebookSchema);
export const factsByCountry = readContentFile('countryFacts.json', z.record(countryFactsSchema));
export const regionLanguages = readContentFile(
  'regionLanguages.json',
  z.array(regionLanguagesSchema),
);
