import type { PlanItem } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Text } from '@/components/ui';
import type { PlanEditor } from '@/hooks/plans/usePlanEditor';

import { DayPicker } from './DayPicker';

interface StopControlsProps {
  item: PlanItem;
  /** The items of the same day, in order. */
  stops: readonly PlanItem[];
  dayCount: number;
  editor: PlanEditor;
  onDone: () => void;
}

/** Everything that dragging does, and moving between days, as plain buttons. */
export function StopControls({
  item,
  stops,
  dayCount,
  editor,
  onDone,
}: StopControlsProps): ReactElement {
  const index = stops.findIndex(({ id }) => id === item.id);

  function moveToDay(day: number | null): void {
    if (day === item.day) return;
    editor.moveItemToDay(item, day);
    onDone();
  }

  function removeStop(): void {
    editor.removeItem(item);
    onDone();
  }

  return (
    <>
      {stops.length > 1 && (
        <View className="flex-row items-center gap-2">
          <Text variant="label" aria-live="polite" className="flex-1">
            Stop {index + 1} of {stops.length}
          </Text>
          <IconButton
            variant="filled"
            icon="arrow-up"
            label="Move earlier"
            isDisabled={index === 0}
            onPress={() => editor.reorderItem(item, index - 1)}
          />
          <IconButton
            variant="filled"
            icon="arrow-down"
            label="Move later"
            isDisabled={index === stops.length - 1}
            onPress={() => editor.reorderItem(item, index + 1)}
          />
        </View>
      )}
      <DayPicker dayCount={dayCount} value={item.day} onChange={moveToDay} />
      <Button
        variant="danger"
        size="medium"
        icon="trash-outline"
        label="Remove from plan"
        onPress={removeStop}
      />
    </>
  );
}
