import { formatDistance, getDistanceKm, type PlanItem } from '@wayleaf/domain';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Button } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/accounts/useDistanceUnit';

import type { DragState, RowLayout } from './dragGeometry';
import { TimelineRow } from './TimelineRow';
import type { ListDrag } from './useRowDrag';

/** Draggable rows cannot be recycled, so a very long day mounts in steps. */
const ROW_COUNT_STEP = 30;

interface DayTimelineProps {
  stops: readonly PlanItem[];
  onPressStop: (item: PlanItem) => void;
  /** Omit for a read-only list. */
  onReorder?: (item: PlanItem, index: number) => void;
}

export function DayTimeline({ stops, onPressStop, onReorder }: DayTimelineProps): ReactElement {
  const { distanceUnit } = useDistanceUnit();
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  const drag = useSharedValue<DragState | null>(null);
  const layoutById = useSharedValue<Record<string, RowLayout>>({});
  const shownStops = stops.slice(0, rowCount);
  const listDrag: ListDrag = {
    drag,
    layoutById,
    rowIds: shownStops.map(({ id }) => id),
    onDrop: (fromIndex, dropIndex) => onReorder?.(stops[fromIndex], dropIndex),
  };

  // A dropped card stays under the finger until the edit, accepted or refused, has rendered.
  useLayoutEffect(() => drag.set(null));

  function getDistanceText(item: PlanItem, nextStop?: PlanItem): string | null {
    if (!nextStop || item.day === null) return null;
    return formatDistance(getDistanceKm(item, nextStop), distanceUnit);
  }

  return (
    <View>
      {shownStops.map((item, index) => (
        <TimelineRow
          key={item.id}
          item={item}
          index={index}
          distanceText={getDistanceText(item, stops.at(index + 1))}
          listDrag={listDrag}
          isDraggable={!!onReorder && stops.length > 1}
          onPress={onPressStop}
        />
      ))}
      {stops.length > rowCount && (
        <Button
          variant="neutral"
          size="medium"
          label="Show more places"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </View>
  );
}
