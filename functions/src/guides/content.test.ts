import { COUNTRIES, isInBoundingBox, listUnique, POPULAR_GUIDE_CITIES } from '@wayleaf/domain';
import { ShortNumberInfo } from 'google-libphonenumber';

import { findCityById, findCityByName } from '../geo/cities';
import { cityRows, getArea } from '../geo/cityTable';
import { composeCityGuide } from './composeGuide';
import { contentByCountry, factsByCountry, phrasebookByLanguage, regionLanguages } from './content';
import { exchangeRates } from './currencies';

const tableAreas = listUnique(Array.from(cityRows, (_, row) => getArea(row)));
const writtenCities = [...contentByCountry.values()].flatMap(({ countryCode, cities }) =>
  cities.map((city) => ({ ...city, countryCode })),
);

describe('written text', () => {
  test('validates for at least 60 countries and 60 cities', () => {
    expect(Math.min(contentByCountry.size, writtenCities.length)).toBeGreaterThanOrEqual(60);
  });

  test('is in a file named after its country', () => {
    const countryCodes = [...contentByCountry.values()].map(({ countryCode }) => countryCode);
    expect(countryCodes).toEqual([...contentByCountry.keys()]);
  });

  test.each(writtenCities)('$name resolves to the city at its coordinates', async (content) => {
    const city = await findCityByName(content.name, content.countryCode);
    expect(isInBoundingBox(content, city.bbox)).toBe(true);
  });

  test.each(writtenCities)('every sight of $name lies in the city', async (content) => {
    const { bbox } = await findCityByName(content.name, content.countryCode);
    const outliers = content.sights.filter((sight) => !isInBoundingBox(sight, bbox));
    expect(outliers.map(({ name }) => name)).toEqual([]);
  });

  test.each(POPULAR_GUIDE_CITIES)('the popular city $name has sights', async ({ id, name }) => {
    const guide = await composeCityGuide(await findCityById(id));
    expect([guide.city.name, guide.sights.length >= 10]).toEqual([name, true]);
  });
});

describe('facts', () => {
  test('cover every country of the city table and the country list', () => {
    const countryCodes = [
      ...tableAreas.map(({ countryCode }) => countryCode),
      ...COUNTRIES.map(({ code }) => code),
    ];
    expect(countryCodes.filter((code) => !factsByCountry[code])).toEqual([]);
  });

  test('include a rate for every currency', () => {
    const entries = Object.entries(exchangeRates.unitsPerEuro);
    expect(entries.filter(([, rate]) => !(rate > 0))).toEqual([]);
  });

  test('name only regions of the city table', () => {
    const unknownRegions = regionLanguages.flatMap(({ countryCode, regions }) =>
      regions.filter(
        (region) =>
          !tableAreas.some((area) => area.countryCode === countryCode && area.region === region),
      ),
    );
    expect(unknownRegions).toEqual([]);
  });
});

describe('phrasebooks', () => {
  test('validate for at least 30 languages', () => {
    const baseLanguages = [...phrasebookByLanguage.keys()].map((code) => code.split('-')[0]);
    expect(listUnique(baseLanguages).length).toBeGreaterThanOrEqual(30);
  });

  test('translate the same English phrases', () => {
    const englishLists = [...phrasebookByLanguage.values()].map((phrases) =>
      phrases.map(({ english }) => english).join('|'),
    );
    expect(listUnique(englishLists)).toHaveLength(1);
  });
});

describe('emergency numbers', () => {
  // libphonenumber's data is incomplete for these countries. Any other difference fails the test.
  const NUMBERS_UNKNOWN_TO_LIBPHONENUMBER = `
    AF:020112 AM:911 BL:17 BL:15 CI:185 CM:119 CM:118 CW:912 DZ:1548 EH:190 EH:150 GA:177 GM:911
    GN:122 GN:442020 GN:1717 GQ:113 GQ:115 HN:911 HT:116 HT:115 IO:112 IQ:911 LA:1191 LA:1195
    LA:1190 LS:123 LS:121 LS:122 LY:1515 MA:190 MA:150 MM:192 MM:191 MR:117 MR:118 MS:6644912802
    NA:211111 NF:000 PA:104 PE:110 PG:112 RS:192 RS:194 RS:193 SA:998 SB:911 SB:988 SD:333 SN:15
    ST:222222 ST:221222 SX:911 SX:912 SZ:911 SZ:933 TK:111 TL:110 TL:3312210 TM:002 TM:003
    TM:001 UZ:102 UZ:103 UZ:101 VU:111 VU:113 YT:17 YT:18
  `;

  const VERIFIED_NUMBERS_UNKNOWN_TO_LIBPHONENUMBER = `
    BI:118 CD:112 ET:907 GI:999 GW:119 LK:1990 MR:101 NA:112 NG:112 PE:106 SN:1515 SR:113
    SR:110 TT:811 TV:999 TV:000 ZM:992
  `;

  function listUnknownNumbers(field) {
    const shortNumberInfo = ShortNumberInfo.getInstance();
    return Object.entries(factsByCountry).flatMap(([countryCode, facts]) =>
      listUnique(Object.values(facts[field] ?? {}))
        .filter((number) => number && !shortNumberInfo.isEmergencyNumber(number, countryCode))
        .map((number) => `${countryCode}:${number}`),
    );
  }

  test.each([
    ['emergency', NUMBERS_UNKNOWN_TO_LIBPHONENUMBER],
    ['verifiedEmergency', VERIFIED_NUMBERS_UNKNOWN_TO_LIBPHONENUMBER],
  ])(
    "in %s are in libphonenumber's short-number data, apart from its known gaps",
    (field, gaps) => {
      expect(listUnknownNumbers(field)).toEqual(gaps.trim().split(/\s+/));
    },
  );

  test.each([
    ['PT', '112'],
    ['NZ', '111'],
    ['CA', '911'],
    ['CH', '117'],
  ])('use the official police number of %s, not an alias', (countryCode, expected) => {
    expect(factsByCountry[countryCode].emergency.police).toBe(expected);
  });
});
