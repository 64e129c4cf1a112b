import { emailSchema } from './credentials';
import { emailCodeFormSchema } from './emailCode';
import { isRevokedSession, usernameSchema } from './user';

it('trims and lower-cases an email address', () => {
  expect(emailSchema.parse(' Ada@Example.com ')).toBe('ada@example.com');
});

it('trims and lower-cases a username', () => {
  expect(usernameSchema.parse(' Ada_99 ')).toBe('ada_99');
});

it.each([
  ['ab', 'Use at least 3 characters.'],
  ['a'.repeat(21), 'Use at most 20 characters.'],
  ['zoë', 'Use only letters a to z, numbers and _.'],
  ['__ada__', "A username can't both start and end with two underscores."],
])('names the reason for refusing the username %s', (username, expectedMessage) => {
  expect(usernameSchema.safeParse(username).error.issues[0].message).toBe(expectedMessage);
});

it.each(['012345', ' 012 345\n', '012-345', '０１２３４５'])('reads the code %j', (code) => {
  expect(emailCodeFormSchema.parse({ code })).toEqual({ code: '012345' });
});

it.each([
  [{}, 100, false],
  [{ sessionsValidAfter: 100 }, 100, false],
  [{ sessionsValidAfter: 100 }, 99, true],
])('isRevokedSession(%j, %i) is %s', (user, authTime, expected) => {
  expect(isRevokedSession(user, authTime)).toBe(expected);
});
