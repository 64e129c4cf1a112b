import fc from 'fast-check';

import { applyPlanItemChanges, diffPlanItems } from './itemChanges';
import {
  addPlanItems,
  arrangePlanDays,
  fitItemsToDays,
  listDayItems,
  movePlanItem,
  removePlanItem,
  setPlanItemNote,
  sortPlanItems,
  swapPlanDays,
} from './itemEdits';

const SEED = { seed: 5 };

/** Item ids are 'a', 'b'…, in the order of `days`. */
function createItems(days) {
  const newItems = days.map((day, index) => {
    const id = String.fromCharCode(97 + index);
    const lng = (index * 7) % 11;
    return {
      id,
      planId: 'plan',
      day,
      insightId: null,
      placeName: id,
      lat: 0,
      lng,
      category: 'art',
    };
  });
  return addPlanItems([], newItems);
}
const listDayIds = (items, day) => listDayItems(items, day).map(({ id }) => id);

test('adding an id again changes nothing', () => {
  const items = createItems([1]);
  expect(addPlanItems(items, items)).toEqual(items);
});

test('moves an item within its day', () => {
  expect(listDayIds(movePlanItem(createItems([1, 1, 1]), 'a', 1, 1), 1)).toEqual(['b', 'a', 'c']);
});

test('moves an item to the end of another day', () => {
  expect(listDayIds(movePlanItem(createItems([1, 2, 2]), 'a', 2), 2)).toEqual(['b', 'c', 'a']);
});

test('swaps two days and keeps their orders', () => {
  const items = swapPlanDays(createItems([1, 1, 2, 3]), 1, 3);
  expect([1, 2, 3].map((day) => listDayIds(items, day))).toEqual([['d'], ['c'], ['a', 'b']]);
});

test('shortening 5 days to 3 moves days 4 and 5 to the end of "No day"', () => {
  const items = fitItemsToDays(createItems([5, 4, 3, null]), 3);
  expect([3, null].map((day) => listDayIds(items, day))).toEqual([['c'], ['d', 'b', 'a']]);
});

test('undoing a move keeps a note that was written afterwards', () => {
  const before = createItems([1]);
  const after = movePlanItem(before, 'a', 2);
  const items = applyPlanItemChanges(
    setPlanItemNote(after, 'a', 'Hi'),
    diffPlanItems(after, before),
  );
  expect(items).toMatchObject([{ day: 1, note: 'Hi' }]);
});

test('undoing a removal restores the position', () => {
  const before = createItems([1, 1, 1]);
  const after = removePlanItem(before, 'b');
  const items = applyPlanItemChanges(after, diffPlanItems(after, before));
  expect(listDayIds(items, 1)).toEqual(['a', 'b', 'c']);
});

describe('any sequence of move, reorder, swap, resize and arrange', () => {
  const plans = fc
    .array(fc.option(fc.integer({ min: 1, max: 5 })), { minLength: 1, maxLength: 26, size: 'max' })
    .map((days) => ({ days: 5, items: createItems(days) }));
  const edits = fc.array(
    fc.tuple(fc.constantFrom('move', 'reorder', 'swap', 'resize', 'arrange'), fc.nat(), fc.nat()),
    { maxLength: 30, size: 'max' },
  );

  function applyEdit({ days, items }, [type, first, second]) {
    const { id, day } = items[first % items.length];
    const newDays = (first % 8) + 1;
    const createItemsByType = {
      move: () => movePlanItem(items, id, second % (days + 1) || null),
      reorder: () => movePlanItem(items, id, day, second % items.length),
      swap: () => swapPlanDays(items, (first % days) + 1, (second % days) + 1),
      resize: () => fitItemsToDays(items, newDays),
      arrange: () => arrangePlanDays(items, days),
    };
    return { days: type === 'resize' ? newDays : days, items: createItemsByType[type]() };
  }

  function assertForAllEdits(assertResult) {
    fc.assert(
      fc.property(plans, edits, (plan, editList) =>
        assertResult(plan.items, editList.reduce(applyEdit, plan)),
      ),
      SEED,
    );
  }

  test('shows every item exactly once', () =>
    assertForAllEdits((before, { days, items }) => {
      const shownDays = [null, ...Array.from({ length: days }, (_, index) => index + 1)];
      const shownIds = shownDays.flatMap((day) => listDayIds(items, day));
      expect(shownIds.sort()).toEqual(before.map(({ id }) => id));
    }));

  test('gives no two items one position', () =>
    assertForAllEdits((before, { items }) => {
      expect(new Set(items.map(({ day, order }) => `${day}/${order}`)).size).toBe(before.length);
    }));

  test('is undone by its reversed difference', () =>
    assertForAllEdits((before, { items }) => {
      const restoredItems = applyPlanItemChanges(items, diffPlanItems(items, before));
      expect(sortPlanItems(restoredItems)).toEqual(sortPlanItems(before));
    }));
});
