import { COUNTRIES } from '@wayleaf/domain';

import { findCityByName } from '../geo/cities';
import { composeCityGuide, composeCountryGuide } from './composeGuide';
import { findPhrasebook } from './languages';

const composeGuideByName = async (name, countryCode) =>
  composeCityGuide(await findCityByName(name, countryCode));

test.each([
  ['Zürich', 'CH', 'German'],
  ['Geneva', 'CH', 'French'],
  ['Lugano', 'CH', 'Italian'],
  ['Zermatt', 'CH', 'German'],
  ['Montréal', 'CA', 'French'],
  ['Toronto', 'CA', null],
  ['Barcelona', 'ES', 'Catalan'],
  ['Madrid', 'ES', 'Spanish'],
  ['Brussels', 'BE', 'French'],
  ['Antwerp', 'BE', 'Dutch'],
  ['Hong Kong', 'HK', 'Cantonese'],
  ['Beijing', 'CN', 'Mandarin'],
  ['Taipei', 'TW', 'Taiwanese Mandarin'],
  ['Rio de Janeiro', 'BR', 'Brazilian Portuguese'],
  ['Chennai', 'IN', null],
])('selects the phrase language of %s', async (name, countryCode, expected) => {
  expect((await composeGuideByName(name, countryCode)).phraseLanguage).toBe(expected);
});

test('states the facts and the gap for a country without written text', () => {
  expect(composeCountryGuide('KE').sections).toEqual({
    culture:
      "People here speak Swahili and English. We haven't written culture notes for Kenya yet.",
    transport: "Traffic drives on the left. We haven't written transport notes for Kenya yet.",
    entry:
      "We haven't written entry notes for Kenya yet. Ask its embassy or your own foreign ministry before you book.",
    emergency: 'Police, ambulance and fire: 999.',
    electricity: 'Sockets take type G plugs, at 240 V.',
  });
});

test('names the services that have no confirmed number', () => {
  expect(composeCountryGuide('TD').sections.emergency).toBe(
    'Police: 17. Fire: 18. We have no confirmed ambulance number, so ask when you arrive.',
  );
});

test('lists a verified emergency number before the one that it supersedes', () => {
  expect(composeCountryGuide('PE').emergencyNumbers).toEqual([
    { label: 'Police', number: '105' },
    { label: 'Ambulance', number: '106' },
    { label: 'Fire', number: '116' },
    { label: 'Ambulance (backup number)', number: '110' },
  ]);
});

test('omits a superseded emergency number that belongs to another service', () => {
  expect(composeCountryGuide('CG').emergencyNumbers).toEqual([
    { label: 'Police', number: '117' },
    { label: 'Fire', number: '118' },
  ]);
});

test('has no city notes or sights for a city without written text', async () => {
  expect(await composeGuideByName('Coimbra', 'PT')).toMatchObject({ cityNotes: null, sights: [] });
});

test('composes every section for every country', () => {
  const incompleteCountries = COUNTRIES.filter(({ code }) =>
    Object.values(composeCountryGuide(code).sections).some((text) => !text.endsWith('.')),
  );
  expect(incompleteCountries).toEqual([]);
});

test.each(['ja', 'Japanese', ' JAPANESE '])('finds a phrasebook by %j', (language) => {
  expect(findPhrasebook(language).languageCode).toBe('ja');
});
