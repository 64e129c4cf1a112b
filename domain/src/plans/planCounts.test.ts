import { applyPendingCounts } from './planCounts';

const ITEMS = [
  { id: 'first', insightId: 'cafe', day: 1, order: 0 },
  { id: 'second', insightId: null, day: 1, order: 1 },
];

test('counts that precede the latest change are computed from the items', () => {
  const plan = { itemCount: 0, placesUpdatedAt: 2, placesCountedAt: 1 };
  expect(applyPendingCounts(plan, ITEMS)).toMatchObject({ itemCount: 2, insightIds: ['cafe'] });
});

test("the server's current counts override cached items", () => {
  const plan = { itemCount: 5, placesUpdatedAt: 2, placesCountedAt: 2 };
  expect(applyPendingCounts(plan, ITEMS).itemCount).toBe(5);
});
