import { splitEntryTopics } from './entryTopics';

test('splits the text around the passport rule', () => {
  const entryText = 'Get a visa. Apply online. Your passport must be valid. Drones are banned.';

  expect(splitEntryTopics(entryText)).toEqual([
    { title: 'Visa and arrival', text: 'Get a visa. Apply online.' },
    { title: 'Passport', text: 'Your passport must be valid.' },
    { title: 'Also check', text: 'Drones are banned.' },
  ]);
});

test('splits a text without a passport rule before its last sentence', () => {
  const entryText = 'Get a visa. It is linked to your passport. Declare food.';

  expect(splitEntryTopics(entryText)).toEqual([
    { title: 'Visa and arrival', text: 'Get a visa. It is linked to your passport.' },
    { title: 'Also check', text: 'Declare food.' },
  ]);
});

test('returns a single sentence as one topic', () => {
  expect(splitEntryTopics('Get a visa.')).toEqual([
    { title: 'Visa and arrival', text: 'Get a visa.' },
  ]);
});
