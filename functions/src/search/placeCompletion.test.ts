import { createMemoryIndex } from '../../../benchmarks/assistant/memoryIndex';
import { findPlaceCompletions } from './placeCompletion';

const PLACE_NAMES = ['Manteigaria', 'Mantel Bar', 'Fábrica Coffee Roasters', 'Zé dos Cornos'];

const index = createMemoryIndex(
  PLACE_NAMES.map((placeName) => ({
    id: placeName,
    placeName,
    title: 'Worth the walk',
    body: '',
    category: 'other',
    rankScore: 0,
  })),
);

test.each([
  ['Mantei', ['Manteigaria']],
  ['fabr', ['Fábrica Coffee Roasters']],
  ['fabrica cof', ['Fábrica Coffee Roasters']],
  ['ze dos corn', ['Zé dos Cornos']],
  ['mantra', []],
  ['man', []],
])('"%s" completes to %j', async (text, expectedNames) => {
  const { entries } = await findPlaceCompletions(index, text, 20);

  expect(entries.map(({ placeName }) => placeName)).toEqual(expectedNames);
});

test.each([
  ['fabr', true],
  ['corn', false],
])('the completions of "%s" have isPreferred %s', async (text, expected) => {
  const { isPreferred } = await findPlaceCompletions(index, text, 20);

  expect(isPreferred).toBe(expected);
});
