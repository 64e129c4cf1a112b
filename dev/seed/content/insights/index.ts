import type { SeedCityInsights } from '../types';
import { BANGKOK_INSIGHTS } from './bangkok';
import { BARCELONA_INSIGHTS } from './barcelona';
import { ISTANBUL_INSIGHTS } from './istanbul';
import { KYOTO_INSIGHTS } from './kyoto';
import { LISBON_INSIGHTS } from './lisbon';
import { MARRAKESH_INSIGHTS } from './marrakesh';
import { NEW_YORK_INSIGHTS } from './newYork';
import { PARIS_INSIGHTS } from './paris';
import { REYKJAVIK_INSIGHTS } from './reykjavik';
import { ROME_INSIGHTS } from './rome';
import { TOKYO_INSIGHTS } from './tokyo';
import { VIENNA_INSIGHTS } from './vienna';

export const CITY_INSIGHTS: SeedCityInsights[] = [
  { cityName: 'Lisbon', countryCode: 'PT', insights: LISBON_INSIGHTS },
  { cityName: 'Tokyo', countryCode: 'JP', insights: TOKYO_INSIGHTS },
  { cityName: 'Kyoto', countryCode: 'JP', insights: KYOTO_INSIGHTS },
  { cityName: 'Rome', countryCode: 'IT', insights: ROME_INSIGHTS },
  { cityName: 'Istanbul', countryCode: 'TR', insights: ISTANBUL_INSIGHTS },
  { cityName: 'Marrakesh', countryCode: 'MA', insights: MARRAKESH_INSIGHTS },
  { cityName: 'Barcelona', countryCode: 'ES', insights: BARCELONA_INSIGHTS },
  { cityName: 'Paris', countryCode: 'FR', insights: PARIS_INSIGHTS },
  { cityName: 'New York City', countryCode: 'US', insights: NEW_YORK_INSIGHTS },
  { cityName: 'Bangkok', countryCode: 'TH', insights: BANGKOK_INSIGHTS },
  { cityName: 'Reykjavik', countryCode: 'IS', insights: REYKJAVIK_INSIGHTS },
  { cityName: 'Vienna', countryCode: 'AT', insights: VIENNA_INSIGHTS },
];
