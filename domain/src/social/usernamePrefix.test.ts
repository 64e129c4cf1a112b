import { toUsernamePrefix } from './usernamePrefix';

test.each([
  [' Maya ', 'maya'],
  ['@maya_roams', 'maya_roams'],
  ['Maya  Roams', 'maya_roams'],
  ['Inês', 'ines'],
  ['@', ''],
])('converts %j to the prefix %j', (text, expectedPrefix) => {
  expect(toUsernamePrefix(text)).toBe(expectedPrefix);
});
