import { findCityScope } from './cityScope';

test.each([
  ['cafe lisbon', 'Lisbon', 'cafe'],
  [' Lisboa, quiet cafe', 'Lisbon', 'quiet cafe'],
  ['hike cape town', 'Cape Town', 'hike'],
  ['beach in Nice', 'Nice', 'beach in'],
  ['ramen 東京', 'Tokyo', 'ramen'],
  ['münchen', 'Munich', ''],
])('"%s" names %s', async (text, name, remainingText) => {
  expect(await findCityScope(text)).toMatchObject({ city: { name }, remainingText });
});

test.each(['nice bar', 'quiet cafe', ''])('"%s" names no city', async (text) => {
  expect(await findCityScope(text)).toBeNull();
});
