import { buildItinerary } from './itinerary';
import { toPlanPlace, type PlanItem, type PlanPlace } from './plan';

// Every edit returns a new list and leaves its input unchanged.

export type NewPlanItem = PlanPlace &
  Pick<PlanItem, 'id' | 'planId' | 'day'> & { note?: string | null };

function compareItems(first: PlanItem, second: PlanItem): number {
  if (first.day !== second.day) return (first.day ?? Infinity) - (second.day ?? Infinity);
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

/** By day and order, with "No day" last. The id breaks ties, so every device shows one order. */
export function sortPlanItems(items: readonly PlanItem[]): PlanItem[] {
  return [...items].sort(compareItems);
}

export function listDayItems(items: readonly PlanItem[], day: number | null): PlanItem[] {
  return sortPlanItems(items.filter((item) => item.day === day));
}

function getNextOrder(items: readonly PlanItem[], day: number | null): number {
  return Math.max(-1, ...items.filter((item) => item.day === day).map(({ order }) => order)) + 1;
}

/** Appends each new item to its day. An id that `items` already has is skipped. */
export function addPlanItems(
  items: readonly PlanItem[],
  newItems: readonly NewPlanItem[],
): PlanItem[] {
  const result = [...items];
  for (const { id, planId, day, note = null, ...place } of newItems) {
    if (result.some((item) => item.id === id)) continue;
    result.push({ ...toPlanPlace(place), id, planId, day, note, order: getNextOrder(result, day) });
  }
  return result;
}

export function removePlanItem(items: readonly PlanItem[], itemId: string): PlanItem[] {
  return items.filter(({ id }) => id !== itemId);
}

export function setPlanItemNote(
  items: readonly PlanItem[],
  itemId: string,
  note: string,
): PlanItem[] {
  return items.map((item) => (item.id === itemId ? { ...item, note: note || null } : item));
}

/** Puts `route` on `day`, in its order. */
export function assignDayRoute(
  items: readonly PlanItem[],
  day: number | null,
  route: readonly PlanItem[],
): PlanItem[] {
  const orderById = new Map(route.map(({ id }, order) => [id, order]));
  return items.map((item) => {
    const order = orderById.get(item.id);
    return order === undefined ? item : { ...item, day, order };
  });
}

/** `index` is the item's zero-based position on `day` afterwards; the default is the end. */
export function movePlanItem(
  items: readonly PlanItem[],
  itemId: string,
  day: number | null,
  index = items.length,
): PlanItem[] {
  const route = listDayItems(removePlanItem(items, itemId), day);
  route.splice(index, 0, ...items.filter(({ id }) => id === itemId));
  return assignDayRoute(items, day, route);
}

export function swapPlanDays(
  items: readonly PlanItem[],
  firstDay: number,
  secondDay: number,
): PlanItem[] {
  return items.map((item) => {
    if (item.day === firstDay) return { ...item, day: secondDay };
    return item.day === secondDay ? { ...item, day: firstDay } : item;
  });
}

/** Moves the items of days after `dayCount` to the end of "No day". */
export function fitItemsToDays(items: readonly PlanItem[], dayCount: number): PlanItem[] {
  const excessItems = sortPlanItems(items.filter(({ day }) => day !== null && day > dayCount));
  if (excessItems.length === 0) return [...items];
  return assignDayRoute(items, null, [...listDayItems(items, null), ...excessItems]);
}

export function arrangePlanDays(items: readonly PlanItem[], dayCount: number): PlanItem[] {
  const { stopsByDay, unscheduledStops } = buildItinerary(sortPlanItems(items), dayCount);
  return stopsByDay.reduce(
    (result, route, dayIndex) => assignDayRoute(result, dayIndex + 1, route),
    assignDayRoute(items, null, unscheduledStops),
  );
}
