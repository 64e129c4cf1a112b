import { normalizeText, type City, type Phrase } from '@wayleaf/domain';
import { countries, type TCountryCode } from 'countries-list';

import { factsByCountry, phrasebookByLanguage, regionLanguages } from './content';

export interface Phrasebook {
  languageCode: string;
  languageName: string;
  phrases: Phrase[];
}

const ENGLISH_CODE = 'en';
/** CLDR names these after the script or the macrolanguage, but travelers ask for the spoken form. */
const SPOKEN_NAME_BY_CODE: Record<string, string> = {
  zh: 'Mandarin',
  'zh-Hant': 'Taiwanese Mandarin',
};

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

export function getLanguageName(languageCode: string): string {
  return SPOKEN_NAME_BY_CODE[languageCode] ?? languageNames.of(languageCode) ?? languageCode;
}

export function listCountryLanguageCodes(countryCode: string): string[] {
  return (
    factsByCountry[countryCode].languageCodes ?? countries[countryCode as TCountryCode].languages
  );
}

export function listCityLanguageCodes({ countryCode, region, name }: City): string[] {
  const match = regionLanguages.find(
    (entry) =>
      entry.countryCode === countryCode &&
      (entry.cities.includes(name) || (region !== null && entry.regions.includes(region))),
  );
  return match?.languageCodes ?? listCountryLanguageCodes(countryCode);
}

export function listPhrasebooks(): Phrasebook[] {
  return [...phrasebookByLanguage].map(([languageCode, phrases]) => ({
    languageCode,
    languageName: getLanguageName(languageCode),
    phrases,
  }));
}

/** `language` is a BCP 47 tag or an English name, in any case. */
export function findPhrasebook(language: string): Phrasebook | null {
  const key = normalizeText(language);
  return (
    listPhrasebooks().find(({ languageCode, languageName }) =>
      [languageCode, languageName].map(normalizeText).includes(key),
    ) ?? null
  );
}

/** The first of `languageCodes` with a phrasebook; null when English comes before any. */
export function selectPhrasebook(languageCodes: string[]): Phrasebook | null {
  const languageCode = languageCodes.find(
    (code) => code === ENGLISH_CODE || phrasebookByLanguage.has(code),
  );
  return languageCode ? findPhrasebook(languageCode) : null;
}
