import { feature, iso1A2Code } from '@rapideditor/country-coder';
import type { Coordinate } from '@wayleaf/domain';

/** Areas for which country-coder differs from ISO 3166-1 and GeoNames. */
const COUNTRY_CODE_BY_AREA_NAME: Record<string, string> = {
  Akrotiri: 'CY',
  'Bir Tawil': 'SD',
  Crimea: 'UA',
  Dhekelia: 'CY',
  'Northern Cyprus': 'CY',
};

/** Codes that ISO 3166-1 only reserves, with the official code that covers each. */
const OFFICIAL_CODE_BY_RESERVED_CODE: Record<string, string> = {
  AC: 'SH',
  CP: 'FR',
  CQ: 'GG',
  DG: 'IO',
  EA: 'ES',
  FX: 'FR',
  IC: 'ES',
  TA: 'SH',
};

/** The borders extend far out to sea, so a result does not imply land. */
export function findCountryCodeByBorders({ lat, lng }: Coordinate): string | null {
  const areaName = feature([lng, lat], { level: 'subterritory' })?.properties.nameEn ?? '';
  const code =
    COUNTRY_CODE_BY_AREA_NAME[areaName] ?? iso1A2Code([lng, lat], { level: 'territory' });
  return code ? (OFFICIAL_CODE_BY_RESERVED_CODE[code] ?? code) : null;
}
