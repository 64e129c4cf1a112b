import { z } from 'zod';

import { documentIdSchema, type CalendarDate, type CallableContract } from '../common';
import type { City } from '../geo';
import type { ExchangeRates } from './exchangeRates';
import type { Sight } from './sight';

export interface Phrase {
  english: string;
  local: string;
  pronunciation: string;
}

export interface EmergencyNumber {
  /** The services that answer, such as "Ambulance and fire". */
  label: string;
  number: string;
}

export interface CityNotes {
  airport: string;
  tickets: string;
  neighbourhoods: string;
  customs: string;
}

export interface CountryGuide {
  countryCode: string;
  /** ISO 4217; `XXX` where the territory has no currency. */
  currencyCode: string;
  currencyName: string;
  /** English names, the main language first. */
  languages: string[];
  /** Null where the territory has no road network. */
  drivingSide: 'left' | 'right' | null;
  plugTypes: string[];
  voltages: number[];
  /** Ready to display. A section without written text states the facts and says so. */
  sections: Record<'culture' | 'transport' | 'entry' | 'emergency' | 'electricity', string>;
  /** Null when the country has no written text. */
  entrySource: { officialUrl: string; writtenOn: CalendarDate } | null;
  emergencyNumbers: EmergencyNumber[];
  /** Names the services without a number; null when every service has one. */
  emergencyNotice: string | null;
  /** The English name of the language of `phrases`; null when `phrases` is empty. */
  phraseLanguage: string | null;
  phrases: Phrase[];
  exchangeRates: ExchangeRates;
}

/** `cityGuides/{cityId}`. It is the same for every user. */
export interface CityGuide extends CountryGuide {
  cityId: string;
  city: City;
  /** Null when the city has no written text. */
  cityNotes: CityNotes | null;
  sights: Sight[];
  updatedAt: number;
}

export const getCityGuideContract = {
  name: 'getCityGuide',
  request: z.object({ cityId: documentIdSchema }),
  response: z.custom<CityGuide>(),
  rateLimit: { maxCalls: 120, windowSeconds: 60 },
} satisfies CallableContract;
