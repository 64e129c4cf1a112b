import { findCitiesByQuery, findCityById, findCityByName, geocodeCoordinate } from './cities';

describe('geocodeCoordinate', () => {
  test.each([
    ['a borough', 40.65, -73.95, 'New York City'],
    ['a ward', 35.66, 139.7, 'Tokyo'],
    ['the prime meridian', 51.48, 0, 'London'],
    ['a district of a city-state', 22.28, 114.17, 'Hong Kong'],
    ['the centre of a satellite town', 48.8, 2.13, 'Versailles'],
    ['a city beside a larger one', -22.9, -43.12, 'Niterói'],
    ['an unincorporated area', 36.12, -115.17, 'Las Vegas'],
    ['a little-known suburb', -31.99, 115.75, 'Perth'],
    ['the seat of a ward', 29.66, 91.12, 'Lhasa'],
    ["a district listed with its city's population", 35.05, -90.03, 'Memphis'],
    ['a microstate', 41.9, 12.45, 'Vatican City'],
  ])('names the city for %s', async (_, lat, lng, name) => {
    expect((await geocodeCoordinate({ lat, lng })).city.name).toBe(name);
  });

  test.each([
    ['south of Detroit', 42.21, -83.1, 'CA'],
    ['Glacier National Park', 48.86, -113.44, 'US'],
    ['Crimea', 44.95, 34.1, 'UA'],
    ['Ceuta', 35.89, -5.32, 'ES'],
    ['northern Cyprus', 35.34, 33.32, 'CY'],
    ['French Guiana', 4.93, -52.33, 'GF'],
    ['Taveuni, east of the antimeridian', -16.8, -179.9, 'FJ'],
    ['the South Pole', -89.99, 0, 'AQ'],
  ])('names the country for %s', async (_, lat, lng, countryCode) => {
    expect((await geocodeCoordinate({ lat, lng })).countryCode).toBe(countryCode);
  });

  test('returns a country without a city in the desert', async () => {
    expect(await geocodeCoordinate({ lat: 19.08, lng: 9.66 })).toEqual({
      countryCode: 'NE',
      city: null,
    });
  });

  test.each([
    [25.5, -91],
    [90, 180],
    [0, 0],
  ])('returns nothing on open sea at %d, %d', async (lat, lng) => {
    expect(await geocodeCoordinate({ lat, lng })).toEqual({ countryCode: null, city: null });
  });
});

describe('findCitiesByQuery', () => {
  test.each([
    ['lisboa', 'Lisbon', 'PT'],
    [' LISBON ', 'Lisbon', 'PT'],
    ['lisb', 'Lisbon', 'PT'],
    ['sao paulo', 'São Paulo', 'BR'],
    ['München', 'Munich', 'DE'],
    ['東京', 'Tokyo', 'JP'],
    ['saigon', 'Ho Chi Minh City', 'VN'],
    ['porto, portugal', 'Porto', 'PT'],
    ['cordoba spain', 'Córdoba', 'ES'],
    ['paris tx', 'Paris', 'US'],
    ['lodz', 'Łódź', 'PL'],
    ['st. petersburg', 'Saint Petersburg', 'RU'],
    ['bali', 'Denpasar', 'ID'],
  ])('"%s" returns %s first', async (query, name, countryCode) => {
    expect((await findCitiesByQuery(query))[0]).toMatchObject({ name, countryCode });
  });

  test.each(['', ' ,. ', '<b>qqq</b>'])('"%s" returns no cities', async (query) => {
    expect(await findCitiesByQuery(query)).toEqual([]);
  });

  test('names the current region where a country has reassigned its codes', async () => {
    expect((await findCitiesByQuery('saigon'))[0].region).toMatch(/^Ho Chi Minh/);
  });
});

describe('findCityById', () => {
  test('returns the city with its region, bounds and time zone', async () => {
    expect(await findCityById('3169070')).toEqual({
      id: '3169070',
      name: 'Rome',
      countryCode: 'IT',
      lat: 41.8919,
      lng: 12.5113,
      bbox: [12.2905, 41.7276, 12.7321, 42.0562],
      region: 'Lazio',
      timeZone: 'Europe/Rome',
      population: 2318895,
    });
  });

  test.each(['1', '03169070', '99999999999', 'rome'])('returns null for "%s"', async (cityId) => {
    expect(await findCityById(cityId)).toBeNull();
  });
});

describe('findCityByName', () => {
  test('restricts the match to a country', async () => {
    expect(await findCityByName('London', 'CA')).toMatchObject({ region: 'Ontario' });
  });

  test('does not match the start of a name', async () => {
    expect(await findCityByName('Lisb')).toBeNull();
  });
});
