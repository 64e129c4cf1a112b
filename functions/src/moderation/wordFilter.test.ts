import { readFileSync } from 'node:fs';

import { ALLOWED_PHRASE_PATTERN, COUNTRIES, isAllowedText, SLUR_PATTERN } from '@wayleaf/domain';

import { readTableFile, readTextColumn } from '../geo/tableFiles';
import { assertAllowedText } from './wordFilter';

function listColumn(name) {
  const column = readTextColumn(name);
  return Array.from({ length: column.length }, (_, index) => column.getText(index));
}

test.each([
  'full of niggers',
  'N1GGGER',
  'what a Faggot!',
  'kike_hater',
  'so many chinks here',
  'bigfaggot99',
  'a chink of light, but run by chinks',
  'ｎｉｇｇｅｒ',
  'fag\u200bgot',
])('refuses %j', (text) => {
  expect(() => assertAllowedText('A clean title', text)).toThrow(
    expect.objectContaining({
      code: 'invalid-argument',
      details: { userMessage: expect.stringContaining("isn't allowed") },
    }),
  );
});

test.each([
  'Scunthorpe, Penistone and Fucking',
  'Niger, Nigeria, Montenegro and the Rio Negro',
  "Offa's Dyke, Coon Rapids and Pakistan",
  'Spicy noodles with kaffir lime',
  'We sniggered at the niggardly portions',
  'A chink of light in a spic and span room',
  'Faggots and peas at the market',
  'Le train est en retard',
  'Damn good coffee',
])('allows %j', (text) => {
  expect(() => assertAllowedText(text)).not.toThrow();
});

test('allows every city, alternate, region and country name', () => {
  const regions = JSON.parse(readTableFile('areas.json').toString()).map((area) => area.region);
  const names = [
    ...listColumn('name'),
    ...listColumn('searchName'),
    ...regions.filter(Boolean),
    ...COUNTRIES.map(({ name }) => name),
  ];

  expect(names.length).toBeGreaterThan(100_000);
  expect(names.filter((name) => !isAllowedText(name))).toEqual([]);
});

test.each([SLUR_PATTERN, ALLOWED_PHRASE_PATTERN])('firestore.rules has pattern %#', (pattern) => {
  expect(readFileSync('firestore.rules', 'utf8')).toContain(pattern);
});
