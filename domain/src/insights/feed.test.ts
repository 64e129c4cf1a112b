import fc from 'fast-check';

import { CATEGORIES, HOUR_MS, INTERESTS } from '../common';
import { FEED_PAGE_SIZE, mergeFeedPage } from './feed';
import { computeRankScore } from './rankScore';

const NOW = Date.UTC(2026, 5, 1);

function createInsight({ ageHours = 0, saveCount = 0, category = 'food' }, index) {
  const rankScore = computeRankScore(NOW - ageHours * HOUR_MS, saveCount);
  return { id: String(index).padStart(4, '0'), ageHours, saveCount, category, rankScore };
}

/** The order of the Firestore query: `rankScore`, then id, both descending. */
const compareStored = (a, b) => b.rankScore - a.rankScore || b.id.localeCompare(a.id);

async function readAllPages(insights, options) {
  const fetchGroup = async ({ categories, after }) =>
    insights
      .filter(({ category }) => categories.includes(category))
      .filter((insight) => !after || compareStored(after, insight) < 0)
      .sort(compareStored)
      .slice(0, FEED_PAGE_SIZE);
  const pages = [await mergeFeedPage(options, null, fetchGroup)];
  while (pages.at(-1).nextCursor) {
    pages.push(await mergeFeedPage(options, pages.at(-1).nextCursor, fetchGroup));
  }
  return pages.map(({ items }) => items);
}

function computeSpecifiedScore({ ageHours, saveCount, category }, interests) {
  const recency = 0.5 ** (ageHours / (14 * 24));
  return recency * (1 + Math.log(1 + saveCount)) * (interests.includes(category) ? 1.5 : 1);
}

const insightsArbitrary = fc
  .array(
    fc.record({
      ageHours: fc.nat(24 * 365),
      saveCount: fc.nat(5000),
      category: fc.constantFrom(...CATEGORIES),
    }),
    { maxLength: 150, size: 'max' },
  )
  .map((fields) => fields.map(createInsight));

test('pages through the order of a plain sort by the specified formula', async () => {
  const property = fc.asyncProperty(
    insightsArbitrary,
    fc.subarray([...INTERESTS]),
    fc.option(fc.constantFrom(...CATEGORIES), { freq: 2 }),
    async (insights, interests, category) => {
      const getScore = (insight) => computeSpecifiedScore(insight, interests);
      const expected = insights
        .filter((insight) => !category || insight.category === category)
        .sort((a, b) => getScore(b) - getScore(a) || b.id.localeCompare(a.id));
      const listed = (await readAllPages(insights, { interests, category })).flat();
      // Scores, not ids: the formula leaves the order of equal scores open.
      expect(listed.map(getScore)).toEqual(expected.map(getScore));
      expect(new Set(listed)).toEqual(new Set(expected));
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 200 });
});

test('lists each of 45 insights with equal scores once, in pages of 20', async () => {
  const insights = Array.from({ length: 45 }, (_, index) =>
    createInsight({ category: index % 2 ? 'food' : 'art' }, index),
  );
  const pages = await readAllPages(insights, { interests: ['cafes'], category: null });
  expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
  expect(new Set(pages.flat()).size).toBe(45);
});

test('keeps an interest ahead of a newer insight for 8 days, but not for 9', async () => {
  const insights = [
    { category: 'art' },
    { category: 'food', ageHours: 8 * 24 },
    { category: 'food', ageHours: 9 * 24 },
  ].map(createInsight);
  const [page] = await readAllPages(insights, { interests: ['food'], category: null });
  expect(page.map(({ id }) => id)).toEqual(['0001', '0000', '0002']);
});
