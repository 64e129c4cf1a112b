import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@/components/ui';

import { findDropIndex, getRowShift, type DragState, type RowLayout } from './dragGeometry';

const SHIFT_ANIMATION = { duration: 150 };
/** Below the scroll view's own threshold, so that a drag on the handle does not scroll. */
const ACTIVATION_DISTANCE = 3;

/** The state that all rows of one list share. */
export interface ListDrag {
  drag: SharedValue<DragState | null>;
  layoutById: SharedValue<Record<string, RowLayout>>;
  rowIds: string[];
  onDrop: (fromIndex: number, dropIndex: number) => void;
}

interface RowDrag {
  gesture: PanGesture;
  rowStyle: ReturnType<typeof useAnimatedStyle<{ zIndex: number }>>;
  cardStyle: ReturnType<typeof useAnimatedStyle<{ transform: { translateY: number }[] }>>;
  recordLayout: (event: LayoutChangeEvent) => void;
}

export function useRowDrag({ drag, layoutById, rowIds, onDrop }: ListDrag, index: number): RowDrag {
  const rowId = rowIds[index];

  function listLayouts(): RowLayout[] {
    'worklet';
    const layouts = layoutById.get();
    return rowIds.map((id) => layouts[id] ?? { y: 0, height: 0 });
  }

  const gesture = Gesture.Pan()
    .withTestId(`drag-${rowId}`)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(playHaptic, 'selection'))
    .onUpdate(({ translationY }) => drag.set({ fromIndex: index, translationY }))
    .onEnd(({ translationY }, isCompleted) => {
      const dropIndex = findDropIndex(listLayouts(), { fromIndex: index, translationY });
      if (isCompleted && dropIndex !== index) scheduleOnRN(onDrop, index, dropIndex);
      else drag.set(null);
    });

  const rowStyle = useAnimatedStyle(() => ({ zIndex: drag.get()?.fromIndex === index ? 1 : 0 }));
  const cardStyle = useAnimatedStyle(() => {
    const state = drag.get();
    if (!state) return { transform: [{ translateY: 0 }] };
    const translateY =
      state.fromIndex === index
        ? state.translationY
        : withTiming(getRowShift(listLayouts(), state, index), SHIFT_ANIMATION);
    return { transform: [{ translateY }] };
  });

  function recordLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { y, height } = nativeEvent.layout;
    layoutById.modify((layouts) => {
      'worklet';
      return { ...layouts, [rowId]: { y, height } };
    });
  }

  return { gesture, rowStyle, cardStyle, recordLayout };
}
