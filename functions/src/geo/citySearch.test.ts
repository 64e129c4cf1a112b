import cityAliases from '../../tables/cityAliases.json';
import { findCityByExactName, searchCityTable } from './citySearch';
import { findCity } from './cityTable';

function findFirstCityLabel(query) {
  const [city] = searchCityTable(query, 1);
  return city && `${city.name}, ${city.countryCode}`;
}

test.each([
  ['Santorini', 'Firá, GR'],
  ['Bali', 'Denpasar, ID'],
  ['Mallorca', 'Palma, ES'],
  ['Majorca', 'Palma, ES'],
  ['Menorca', 'Maó, ES'],
  ['Ibiza', 'Ibiza, ES'],
  ['Maui', 'Kahului, US'],
  ['Oahu', 'Honolulu, US'],
  ['Hawaii', 'Honolulu, US'],
  ['Crete', 'Irákleion, GR'],
  ['Madeira', 'Funchal, PT'],
  ['Azores', 'Ponta Delgada, PT'],
  ['Tenerife', 'Santa Cruz de Tenerife, ES'],
  ['Lanzarote', 'Arrecife, ES'],
  ['Zanzibar', 'Zanzibar, TZ'],
  ['Phuket', 'Phuket, TH'],
  ['Goa', 'Panaji, IN'],
  ['Cinque Terre', 'Monterosso al Mare, IT'],
  ['cinque t', 'Monterosso al Mare, IT'],
  ['Amalfi Coast', 'Amalfi, IT'],
  ['Lake Como', 'Como, IT'],
  ['Sicily', 'Palermo, IT'],
  ['Sardinia', 'Cagliari, IT'],
  ['Corsica', 'Ajaccio, FR'],
  ['Tuscany', 'Florence, IT'],
  ["Côte d'Azur", 'Nice, FR'],
  ['Normandy', 'Rouen, FR'],
  ['Algarve', 'Faro, PT'],
  ['Isle of Skye', 'Portree, GB'],
  ['Lofoten', 'Svolvær, NO'],
  ['Bavaria', 'Munich, DE'],
  ['Cappadocia', 'Göreme, TR'],
  ['Mykonos', 'Mykonos, GR'],
  ['Gozo', 'Victoria, MT'],
  ['Koh Lanta', 'Saladan, TH'],
  ['Langkawi', 'Kuah, MY'],
  ['Penang', 'George Town, MY'],
  ['Boracay', 'Balabag, PH'],
  ['Halong Bay', 'Hạ Long, VN'],
  ['Okinawa', 'Naha, JP'],
  ['Petra', 'Wādī Mūsá, JO'],
  ['Galapagos', 'Puerto Ayora, EC'],
  ['Easter Island', 'Hanga Roa, CL'],
  ['Tahiti', 'Papeete, PF'],
  ['Maldives', 'Male, MV'],
  ['Mauritius', 'Port Louis, MU'],
  ['Malta', 'Valletta, MT'],
  ['santorini, greece', 'Firá, GR'],
])('the destination "%s" returns its main town, %s', (query, expected) => {
  expect(findFirstCityLabel(query)).toBe(expected);
});

test.each([
  ['NYC', 'New York City, US'],
  ['LA', 'Los Angeles, US'],
  ['L.A.', 'Los Angeles, US'],
  ['SF', 'San Francisco, US'],
  ['DC', 'Washington, US'],
  ['Washington DC', 'Washington, US'],
  ['CDMX', 'Mexico City, MX'],
  ['KL', 'Kuala Lumpur, MY'],
  ['HK', 'Hong Kong, HK'],
  ['HCMC', 'Ho Chi Minh City, VN'],
  ['Rio', 'Rio de Janeiro, BR'],
  ['BCN', 'Barcelona, ES'],
  ['Vegas', 'Las Vegas, US'],
  ['Philly', 'Philadelphia, US'],
  ['Joburg', 'Johannesburg, ZA'],
  ['saint louis', 'St. Louis, US'],
  ['sankt moritz', 'St. Moritz, CH'],
  ['st tropez', 'Saint-Tropez, FR'],
  ['st gallen', 'Sankt Gallen, CH'],
  ['port st lucie', 'Port Saint Lucie, US'],
  ['bourg st maurice', 'Bourg-Saint-Maurice, FR'],
  ['ste maxime', 'Sainte-Maxime, FR'],
  ['ft lauderdale', 'Fort Lauderdale, US'],
  ['mt vernon', 'Mount Vernon, US'],
  ['koh samui', 'Ko Samui, TH'],
])('the abbreviated name "%s" returns %s', (query, expected) => {
  expect(findFirstCityLabel(query)).toBe(expected);
});

test.each([
  ['barcelnoa', 'Barcelona, ES'],
  ['lisbn', 'Lisbon, PT'],
  ['londn', 'London, GB'],
  ['amsterdm', 'Amsterdam, NL'],
  ['pariss', 'Paris, FR'],
  ['tokyp', 'Tokyo, JP'],
  ['newyork', 'New York City, US'],
  ['new yrok', 'New York City, US'],
  ['berln', 'Berlin, DE'],
  ['budapets', 'Budapest, HU'],
  ['istambul', 'Istanbul, TR'],
  ['florance', 'Florence, IT'],
  ['vennice', 'Venice, IT'],
  ['sydny', 'Sydney, AU'],
  ['bankok', 'Bangkok, TH'],
  ['dubrovnic', 'Dubrovnik, HR'],
  ['reykjavic', 'Reykjavík, IS'],
  ['copenhagn', 'Copenhagen, DK'],
  ['san fransisco', 'San Francisco, US'],
  ['romw', 'Rome, IT'],
  ['madird', 'Madrid, ES'],
  ['santorni', 'Firá, GR'],
  ['lisbn, portugal', 'Lisbon, PT'],
])('the typo "%s" returns %s', (query, expected) => {
  expect(findFirstCityLabel(query)).toBe(expected);
});

test('a name that exists is not corrected to a larger city', () => {
  expect(findFirstCityLabel('edinburg')).toBe('Edinburg, US');
});

test('a typo in the name of a little-known town returns no cities', () => {
  expect(searchCityTable('eguishiem', 10)).toEqual([]);
});

test('an alias is not an exact name', () => {
  expect(findCityByExactName('Cinque Terre')).toBeNull();
});

test('every alias has the id of the city that it names', () => {
  const mismatches = cityAliases.filter(
    ({ cityId, cityName }) => findCity(String(cityId))?.name !== cityName,
  );
  expect(mismatches).toEqual([]);
});
