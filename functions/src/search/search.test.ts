import fc from 'fast-check';

import { createFillerInsights } from '../../../benchmarks/assistant/fillerInsights';
import { createMemoryIndex } from '../../../benchmarks/assistant/memoryIndex';
import { retrieveEntries } from './retrieval';
import { computeTermScores } from './searchFields';
import { parseSearchQuery } from './searchQuery';
import { getVocabulary, listAncestorIds } from './vocabulary';

const buildText = (body, fields = {}) => ({
  category: 'other',
  placeName: '',
  title: '',
  body,
  ...fields,
});
const listTerms = (body) => Object.keys(computeTermScores({ ...buildText(body), rankScore: 0 }));

async function searchBodies(index, text) {
  const hits = await retrieveEntries(index, parseSearchQuery(text), 12);
  return hits.map(({ item }) => item.body);
}

describe('the vocabulary', () => {
  const { conceptById } = getVocabulary();

  test('refers only to concepts that it defines', () => {
    const references = [...conceptById.values()].flatMap(({ broader, related, opposite }) =>
      [...broader, ...related, opposite ?? []].flat(),
    );
    expect(references.filter((id) => !conceptById.has(id))).toEqual([]);
  });

  test('has no concept that is broader than itself', () => {
    expect([...conceptById.keys()].filter((id) => listAncestorIds(id).includes(id))).toEqual([]);
  });
});

describe('computeTermScores', () => {
  test('tags a word with its concept and the broader ones', () => {
    expect(listTerms('Oysters')).toEqual(
      expect.arrayContaining(['oyster', '#shellfish', '#seafood', '#food']),
    );
  });

  test('tags a negated word with the opposite concept', () => {
    expect(listTerms('Never crowded').filter((term) => /^#./.test(term))).toEqual(['#quiet']);
  });

  test('reads a phrase as a whole', () => {
    expect(listTerms('A hot dog')).not.toContain('#pets');
  });

  test('accepts any text and keeps terms short', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) =>
        listTerms(text).every((term) => term.length <= 40),
      ),
      { seed: 1 },
    );
  });
});

describe('retrieveEntries', () => {
  const index = createMemoryIndex([
    buildText('Every bench has a socket.'),
    buildText('Grilled sardines.'),
    buildText('Ask for the back room.', { placeName: 'Zapateria' }),
    buildText('東京タワーの夜景'),
  ]);

  test.each([
    ['an indirect need', 'my phone is about to die', 'Every bench has a socket.'],
    ['a broader word', 'seafood', 'Grilled sardines.'],
    ['a typing error', 'sardnies', 'Grilled sardines.'],
    ['a misspelled name', 'zapatria', 'Ask for the back room.'],
    ['text without spaces', 'タワー', '東京タワーの夜景'],
  ])('matches %s', async (_, text, expected) => {
    expect(await searchBodies(index, text)).toEqual([expected]);
  });

  test('does not offer any food for a kind that nobody wrote about', async () => {
    expect(await searchBodies(index, 'pizza')).toEqual([]);
  });

  test('finds the one rare match among 5,000 within 360 reads', async () => {
    const city = createMemoryIndex([...createFillerInsights(4999), buildText('Kosher dinner.')]);
    const [best] = await searchBodies(city, 'kosher restaurant for dinner with a view');
    expect(best).toBe('Kosher dinner.');
    expect(city.getReadCount()).toBeLessThanOrEqual(360);
  });

  test('finds the insight that is most about a common word, however low it ranks', async () => {
    const texts = [
      ...Array(200).fill(buildText('A park is next door.')),
      buildText('Lawns and a lake.', { title: 'The park' }),
    ];
    const [best] = await searchBodies(createMemoryIndex(texts), 'park');
    expect(best).toBe('Lawns and a lake.');
  });

  test('finds the one insight that has a concept and a name of 50 insights', async () => {
    const bodies = [
      ...Array(200).fill('Pork ramen.'),
      ...Array(49).fill('Walk around Shimokita.'),
      'Ramen in Shimokita.',
    ];
    const index = createMemoryIndex(bodies.map((body) => buildText(body)));
    const [best] = await searchBodies(index, 'ramen shimokita');
    expect(best).toBe('Ramen in Shimokita.');
  });

  test('finds the one insight that has two common concepts', async () => {
    const bodies = [
      ...Array(200).fill('Vegan cake.'),
      ...Array(200).fill('Pork ramen.'),
      'Vegan ramen.',
    ];
    const [best] = await searchBodies(
      createMemoryIndex(bodies.map((body) => buildText(body))),
      'plant-based ramen',
    );
    expect(best).toBe('Vegan ramen.');
  });
});
