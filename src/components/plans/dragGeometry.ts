export interface RowLayout {
  y: number;
  height: number;
}

export interface DragState {
  fromIndex: number;
  translationY: number;
}

/** The index of the row whose centre is nearest to the dragged row's centre. */
export function findDropIndex(layouts: readonly RowLayout[], drag: DragState): number {
  'worklet';
  const centers = layouts.map(({ y, height }) => y + height / 2);
  const draggedCenter = centers[drag.fromIndex] + drag.translationY;
  const distances = centers.map((center) => Math.abs(center - draggedCenter));
  return distances.indexOf(Math.min(...distances));
}

/** How far the row at `index` moves to make room for the dragged row. */
export function getRowShift(layouts: readonly RowLayout[], drag: DragState, index: number): number {
  'worklet';
  const { fromIndex } = drag;
  const dropIndex = findDropIndex(layouts, drag);
  if (index > fromIndex && index <= dropIndex) return layouts[index - 1].y - layouts[index].y;
  if (index < fromIndex && index >= dropIndex) return layouts[index + 1].y - layouts[index].y;
  return 0;
}
