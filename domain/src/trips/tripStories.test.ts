import { createStoryDraftSchema, getSavedStory } from './tripStories';

const schema = createStoryDraftSchema({ story: '', dayStories: {} });

test('trims every section of a draft', () => {
  expect(schema.parse({ trip: ' Trams ', '2026-05-01': '\nTiles\n' })).toEqual({
    trip: 'Trams',
    '2026-05-01': 'Tiles',
  });
});

test('names the day whose story is too long', () => {
  expect(schema.safeParse({ '2026-05-01': 'a'.repeat(2001) }).error.issues).toMatchObject([
    { path: ['2026-05-01'], message: 'Use at most 2,000 characters.' },
  ]);
});

test('refuses a day that takes the saved days over their combined limit', () => {
  const trip = { story: '', dayStories: { '2026-05-01': 'a'.repeat(100_000) } };
  expect(createStoryDraftSchema(trip).safeParse({ '2026-05-02': 'a' }).success).toBe(false);
});

test('reads a stored value that is not text as no story', () => {
  expect(getSavedStory({ story: '', dayStories: { '2026-05-01': {} } }, '2026-05-01')).toBe('');
});
