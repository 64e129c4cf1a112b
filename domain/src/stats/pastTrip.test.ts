import { pastTripFormSchema } from './pastTrip';

const parseTitle = (title) => pastTripFormSchema.shape.title.safeParse(title);

test('a blank title counts as no title', () => {
  expect(parseTitle('   ').data).toBe('');
});

test('an overlong title gets a message that names the limit', () => {
  expect(parseTitle('a'.repeat(61)).error.issues[0].message).toBe('Use at most 60 characters.');
});
