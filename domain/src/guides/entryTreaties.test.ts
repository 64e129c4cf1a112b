import { getEntryTreatyStatement } from './entryTreaties';

test.each([
  ['DE', 'PT', 'free movement'],
  ['NO', 'CH', 'free movement'],
  ['SA', 'AE', 'Gulf Cooperation Council'],
  ['AR', 'BR', 'Mercosur'],
])('names the treaty between %s and %s', (homeCountry, destination, expected) => {
  expect(getEntryTreatyStatement(homeCountry, destination)).toContain(expected);
});

test.each([
  ['GB', 'PT'],
  ['US', 'JP'],
  ['DE', 'AE'],
  ['FR', 'GL'],
  ['PT', 'PT'],
])('states no rule from %s to %s', (homeCountry, destination) => {
  expect(getEntryTreatyStatement(homeCountry, destination)).toBeNull();
});
