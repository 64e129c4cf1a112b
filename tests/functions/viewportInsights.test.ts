import { computeMapTileIds, isInBoundingBox, toBoundingBox, wrapLongitude } from '@wayleaf/domain';
import fc from 'fast-check';

import { fetchViewportInsights } from '@/services/discoverMap/viewportInsights';

import indexFile from '../../firestore.indexes.json';
import { buildInsight } from '../support/fixtures/insights';
import { setUpRulesTests } from '../support/rules';

// A project of its own, because a wide viewport would include other tests' insights.
const { getDatabase, seedDocuments } = setUpRulesTests('viewport');

const AUTHOR = { id: 'owner', username: 'owner' };
const CENTERS = [
  { lat: 38.72, lng: -9.14 },
  { lat: -17, lng: 180 },
  { lat: 0, lng: 0 },
];

const spanArbitrary = fc.integer({ min: -8, max: 8 }).map((exponent) => 2 ** exponent);
const fractionArbitrary = fc.integer({ min: -100, max: 100 }).map((value) => value / 400);
/** Dense at the centres and sparse far from them, as insights are. */
const coordinateArbitrary = fc
  .tuple(fc.constantFrom(...CENTERS), spanArbitrary, fractionArbitrary, fractionArbitrary)
  .map(([{ lat, lng }, span, x, y]) => ({
    lat: lat + (y * span) / 2,
    lng: wrapLongitude(lng + x * span),
  }));

async function storeInsights(fieldsList) {
  const insights = fieldsList.map((fields) => buildInsight(AUTHOR, fields));
  await seedDocuments(Object.fromEntries(insights.map((item) => [`insights/${item.id}`, item])));
  return insights;
}

async function fetchRankScores(bbox, category = null) {
  const insights = await fetchViewportInsights({ firestore: getDatabase('other') }, bbox, category);
  return insights.map(({ rankScore }) => rankScore);
}

test('returns exactly the best 60 published insights inside any viewport', async () => {
  const insights = await storeInsights(
    fc.sample(coordinateArbitrary, { seed: 4, numRuns: 300 }).map((coordinate, index) => ({
      ...coordinate,
      rankScore: index,
      category: index % 3 ? 'food' : 'art',
      status: index % 10 ? 'published' : 'hidden',
    })),
  );
  const property = fc.asyncProperty(
    coordinateArbitrary,
    spanArbitrary,
    fc.constantFrom(null, 'food', 'art'),
    async (center, span, category) => {
      const bbox = toBoundingBox({ ...center, latDelta: span, lngDelta: span * 2 });
      const expected = insights
        .filter((insight) => insight.status === 'published' && isInBoundingBox(insight, bbox))
        .filter((insight) => !category || insight.category === category)
        .map(({ rankScore }) => rankScore)
        .reverse()
        .slice(0, 60);
      expect(await fetchRankScores(bbox, category)).toEqual(expected);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 40 });
});

test('returns an insight that 70 better ones just outside the viewport outrank', async () => {
  const outside = Array.from({ length: 70 }, () => ({ lat: 38.7201, lng: -9.14, rankScore: 9 }));
  await storeInsights([...outside, { lat: 38.71, lng: -9.14, rankScore: 1 }]);
  expect(await fetchRankScores([-9.15, 38.7, -9.13, 38.72])).toEqual([1]);
});

test('returns insights on both sides of the antimeridian', async () => {
  await storeInsights([
    { lat: -17, lng: 178, rankScore: 1 },
    { lat: -17, lng: -179, rankScore: 2 },
    { lat: -17, lng: 170, rankScore: 3 },
  ]);
  expect(await fetchRankScores([177, -20, -178, -15])).toEqual([2, 1]);
});

// The index coverage check does not see this file's project.
test.each(Object.keys(computeMapTileIds({ lat: 0, lng: 0 })))(
  '%s has an index with a category and one without',
  (levelKey) => {
    const indexedFields = indexFile.indexes.map(({ fields }) =>
      fields.map(({ fieldPath }) => fieldPath).join(' '),
    );
    expect(indexedFields).toContain(`mapTileIds.${levelKey} status rankScore lat lng`);
    expect(indexedFields).toContain(`mapTileIds.${levelKey} status category rankScore lat lng`);
  },
);
