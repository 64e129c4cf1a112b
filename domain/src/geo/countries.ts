import countryRows from './countries.json';
import { normalizePlaceName } from './placeNames';
import { toRegion, WORLD_REGION, type BoundingBox, type MapRegion } from './region';

export const CONTINENTS = [
  'Africa',
  'Antarctica',
  'Asia',
  'Europe',
  'North America',
  'Oceania',
  'South America',
] as const;
export type Continent = (typeof CONTINENTS)[number];

/** A country or territory with an ISO 3166-1 code, or Kosovo. */
export interface Country {
  code: string;
  name: string;
  continent: Continent;
  /** Bounds of the main landmass, without distant islands. */
  bbox: BoundingBox;
  aliases: string[];
}

type CountryRow = [string, string, number, BoundingBox, string[]];

/** The members of the United Nations and its two observer states. */
const WORLD_COUNTRY_COUNT = 195;
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** Sorted by name. */
export const COUNTRIES: readonly Country[] = (countryRows as CountryRow[]).map(
  ([code, name, continentIndex, bbox, aliases]) => ({
    code,
    name,
    continent: CONTINENTS[continentIndex],
    bbox,
    aliases,
  }),
);

const countriesByCode = new Map(COUNTRIES.map((country) => [country.code, country]));

export function findCountry(code: string): Country | null {
  return countriesByCode.get(code) ?? null;
}

export function getCountryName(code: string): string {
  return findCountry(code)?.name ?? code;
}

export function getCountryFlag(code: string): string {
  return String.fromCodePoint(
    ...[...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

export function getCountryRegion(code: string): MapRegion {
  const country = findCountry(code);
  return country ? toRegion(country.bbox) : WORLD_REGION;
}

/** The normalized code, name and aliases by which a user may refer to `country`. */
export function listCountrySearchNames({ code, name, aliases }: Country): string[] {
  return [code, name, ...aliases].map(normalizePlaceName);
}

/** Exact matches first, then names that start with `query`, then names with such a word. */
export function searchCountries(query: string): Country[] {
  const text = normalizePlaceName(query);
  const findMatches = (isMatch: (name: string) => boolean): Country[] =>
    COUNTRIES.filter((country) => listCountrySearchNames(country).some(isMatch));
  return [
    ...new Set([
      ...findMatches((name) => name === text),
      ...COUNTRIES.filter(({ name }) => normalizePlaceName(name).startsWith(text)),
      ...findMatches((name) => ` ${name}`.includes(` ${text}`)),
    ]),
  ];
}

/** A whole percentage. Territories count as countries, so the result is capped at 100. */
export function getWorldSharePercent(countryCodes: readonly string[]): number {
  return Math.min(100, Math.round((new Set(countryCodes).size / WORLD_COUNTRY_COUNT) * 100));
}
