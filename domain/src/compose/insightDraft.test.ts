import { LISBON } from '../../../tests/support/fixtures/cities';
import {
  createInsightDraft,
  isUploadCurrent,
  hasDraftChanges,
  insightFormSchema,
} from './insightDraft';
import { matchesPlaceName } from './pickedPlace';
import { appendPromptOpening } from './writingPrompts';

const PLACE = { insightId: null, placeName: 'Ramiro', lat: 38.72, lng: -9.14, category: 'food' };
const EMPTY_DRAFT = createInsightDraft('a', {});

const createDraft = (values) => ({ ...EMPTY_DRAFT, values: { ...EMPTY_DRAFT.values, ...values } });

describe('createInsightDraft', () => {
  test('prefills the place and its category', () => {
    expect(createInsightDraft('a', { city: LISBON, place: PLACE }).values).toMatchObject({
      place: { placeName: 'Ramiro', lat: 38.72, lng: -9.14, city: LISBON },
      category: 'food',
    });
  });

  test('takes the first 6 trip photos', () => {
    const { media } = createInsightDraft('a', { photoMediaIds: [...'abcdefg'] });
    expect(media.map(({ mediaId }) => mediaId)).toEqual(['a', 'b', 'c', 'd', 'e', 'f']);
  });
});

describe('hasDraftChanges', () => {
  test('ignores whitespace', () => {
    expect(hasDraftChanges(createDraft({ body: ' \n' }), EMPTY_DRAFT)).toBe(false);
  });

  test.each([{ title: 'A' }, { body: 'A' }, { rating: 3 }, { category: 'art' }])(
    'detects %j',
    (values) => expect(hasDraftChanges(createDraft(values), EMPTY_DRAFT)).toBe(true),
  );
});

test('an empty form has an error for each required field', () => {
  const { error } = insightFormSchema.safeParse(EMPTY_DRAFT.values);
  expect(error.flatten().fieldErrors).toEqual({
    place: ['Choose a place.'],
    category: ['Choose a category.'],
    title: ['Add a title.'],
    body: ['Write at least 30 characters.'],
  });
});

test.each([
  ['', true],
  [' BELEM  pasteis ', true],
  ['belem tower', false],
])('matchesPlaceName for the query %j is %s', (query, expected) => {
  expect(matchesPlaceName('Pastéis de Belém', query)).toBe(expected);
});

test.each([
  ['', 'Bring '],
  ['A long walk. ', 'A long walk.\n\nBring '],
  ['Bring ', 'Bring '],
])('appendPromptOpening turns %j into %j', (body, expected) => {
  const prompt = { question: 'What should people bring?', opening: 'Bring' };
  expect(appendPromptOpening(body, prompt)).toBe(expected);
});

test.each([
  [5.9, true],
  [6.1, false],
])('isUploadCurrent after %d days is %s', (dayCount, expected) => {
  const item = { mediaId: 'public/ada/1', type: 'photo', isUploaded: true, uploadedAt: 0 };
  expect(isUploadCurrent(item, dayCount * 24 * 60 * 60 * 1000)).toBe(expected);
});
