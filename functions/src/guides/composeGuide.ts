import {
  getCountryName,
  type City,
  type CityGuide,
  type CountryGuide,
  type Sight,
} from '@wayleaf/domain';

import { findCityByName } from '../geo/cities';
import { contentByCountry, factsByCountry } from './content';
import type { CityContent } from './contentSchemas';
import { exchangeRates, getCurrencyCode, getCurrencyName } from './currencies';
import {
  describeDrivingSide,
  describeElectricity,
  describeEmergencyNumbers,
  describeLanguages,
  describeMissingEmergencyNumbers,
  listEmergencyNumbers,
} from './factSentences';
import {
  getLanguageName,
  listCityLanguageCodes,
  listCountryLanguageCodes,
  selectPhrasebook,
} from './languages';

export type ComposedCityGuide = Omit<CityGuide, 'updatedAt'>;

function composeSections(countryCode: string, languages: string[]): CountryGuide['sections'] {
  const facts = factsByCountry[countryCode];
  const content = contentByCountry.get(countryCode);
  const describeGap = (topic: string): string =>
    `We haven't written ${topic} notes for ${getCountryName(countryCode)} yet.`;
  return {
    culture: content?.culture ?? `${describeLanguages(languages)} ${describeGap('culture')}`,
    transport: content?.transport ?? `${describeDrivingSide(facts)} ${describeGap('transport')}`,
    entry:
      content?.entry.text ??
      `${describeGap('entry')} Ask its embassy or your own foreign ministry before you book.`,
    emergency: describeEmergencyNumbers(facts),
    electricity: describeElectricity(facts),
  };
}

/** `countryCode` is a code from `COUNTRIES`. A city passes its own `languageCodes`. */
export function composeCountryGuide(
  countryCode: string,
  languageCodes = listCountryLanguageCodes(countryCode),
): CountryGuide {
  const facts = factsByCountry[countryCode];
  const content = contentByCountry.get(countryCode);
  const currencyCode = getCurrencyCode(countryCode);
  const languages = languageCodes.map(getLanguageName);
  const phrasebook = selectPhrasebook(languageCodes);
  return {
    countryCode,
    currencyCode,
    currencyName: getCurrencyName(currencyCode),
    languages,
    drivingSide: facts.drivingSide,
    plugTypes: facts.plugTypes,
    voltages: facts.voltages,
    sections: composeSections(countryCode, languages),
    entrySource: content
      ? { officialUrl: content.entry.officialUrl, writtenOn: content.writtenOn }
      : null,
    emergencyNumbers: listEmergencyNumbers(facts),
    emergencyNotice: describeMissingEmergencyNumbers(facts),
    phraseLanguage: phrasebook?.languageName ?? null,
    phrases: phrasebook?.phrases ?? [],
    exchangeRates,
  };
}

/** Compares ids, so that a small town never gets the text of the city whose name it shares. */
async function findCityContent({ id, countryCode }: City): Promise<CityContent | null> {
  for (const content of contentByCountry.get(countryCode)?.cities ?? []) {
    if ((await findCityByName(content.name, countryCode))?.id === id) return content;
  }
  return null;
}

function listSights(cityId: string, { sights }: CityContent): Sight[] {
  return sights.map((sight, index) => ({ id: `sight-${cityId}-${index}`, ...sight }));
}

export async function composeCityGuide(city: City): Promise<ComposedCityGuide> {
  const content = await findCityContent(city);
  return {
    ...composeCountryGuide(city.countryCode, listCityLanguageCodes(city)),
    cityId: city.id,
    city,
    cityNotes: content && {
      airport: content.airport,
      tickets: content.tickets,
      neighbourhoods: content.neighbourhoods,
      customs: content.customs,
    },
    sights: content ? listSights(city.id, content) : [],
  };
}
