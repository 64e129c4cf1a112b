import { insightContentSchema } from './insightContent';

const MEDIA_ID = `public/ada/${'a'.repeat(32)}`;
const PHOTO = { mediaId: MEDIA_ID, type: 'photo' };
const SEVEN_PHOTOS = [...'1234567'].map((digit) => ({
  mediaId: `public/ada/${digit.repeat(32)}`,
  type: 'photo',
}));

function parseContent(fields) {
  return insightContentSchema.safeParse({
    cityId: '2267057',
    placeName: 'Jardim',
    lat: 38.7,
    lng: -9.1,
    category: 'cafes',
    title: 'A quiet table',
    body: 'b'.repeat(30),
    media: [],
    ...fields,
  });
}

test.each([
  ['a 29-character body', { body: 'b'.repeat(29) }, 'Write at least 30 characters.'],
  ['a body of 30 spaces', { body: ' '.repeat(30) }, 'Write at least 30 characters.'],
  ['a 2,001-character body', { body: '東'.repeat(2001) }, 'Use at most 2,000 characters.'],
  ['a blank title', { title: ' ' }, 'Add a title.'],
  ['an 81-character title', { title: 't'.repeat(81) }, 'Use at most 80 characters.'],
  ['a missing category', { category: null }, 'Choose a category.'],
  ['a rating of 6', { rating: 6 }, 'Choose from 1 to 5 stars.'],
  ['7 media items', { media: SEVEN_PHOTOS }, 'Add at most 6 photos or videos.'],
  ['a repeated media item', { media: [PHOTO, PHOTO] }, 'Add each photo or video only once.'],
  ['media without an id', { media: [{ type: 'photo' }] }, 'Add this photo or video again.'],
  [
    'a 61-second video',
    { media: [{ mediaId: MEDIA_ID, type: 'video', durationSeconds: 61 }] },
    'Videos can be up to 60 seconds.',
  ],
])('refuses %s', (_, fields, expectedMessage) => {
  expect(parseContent(fields).error.issues[0].message).toBe(expectedMessage);
});

test('accepts text at the upper limits', () => {
  expect(parseContent({ title: '東'.repeat(80), body: '😀'.repeat(1000) }).success).toBe(true);
});

test.each([{ mediaId: MEDIA_ID }, { id: MEDIA_ID }, { url: `https://media.test/b/${MEDIA_ID}` }])(
  'reads the media id from %j',
  (reference) => {
    expect(parseContent({ media: [{ ...reference, type: 'photo' }] }).data.media).toEqual([PHOTO]);
  },
);
