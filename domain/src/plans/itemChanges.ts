import type { PlanItem } from './plan';

const EDITABLE_FIELDS = ['day', 'order', 'note'] as const;

export interface PlanItemChanges {
  addedItems: PlanItem[];
  removedItems: PlanItem[];
  /** Only the fields that differ, so that a write keeps another device's change to the others. */
  updatesById: Map<string, Partial<PlanItem>>;
}

export function diffPlanItems(
  before: readonly PlanItem[],
  after: readonly PlanItem[],
): PlanItemChanges {
  const beforeById = new Map(before.map((item) => [item.id, item]));
  const afterIds = new Set(after.map(({ id }) => id));
  const updatesById = new Map<string, Partial<PlanItem>>();
  for (const item of after) {
    const previous = beforeById.get(item.id);
    const fields = EDITABLE_FIELDS.filter((field) => previous && previous[field] !== item[field]);
    if (fields.length === 0) continue;
    updatesById.set(item.id, Object.fromEntries(fields.map((field) => [field, item[field]])));
  }
  return {
    addedItems: after.filter(({ id }) => !beforeById.has(id)),
    removedItems: before.filter(({ id }) => !afterIds.has(id)),
    updatesById,
  };
}

/** Applying `diffPlanItems(after, before)` reverts an edit and keeps unrelated later edits. */
export function applyPlanItemChanges(
  items: readonly PlanItem[],
  { addedItems, removedItems, updatesById }: PlanItemChanges,
): PlanItem[] {
  const replacedIds = new Set([...addedItems, ...removedItems].map(({ id }) => id));
  const keptItems = items
    .filter(({ id }) => !replacedIds.has(id))
    .map((item) => ({ ...item, ...updatesById.get(item.id) }));
  return [...keptItems, ...addedItems];
}

export function hasAddedOrRemovedItems({ addedItems, removedItems }: PlanItemChanges): boolean {
  return addedItems.length > 0 || removedItems.length > 0;
}
