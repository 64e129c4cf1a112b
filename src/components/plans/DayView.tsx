import { listDayItems, type PlanItem, type PlanSummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState, ScreenScrollView, type LabeledAction } from '@/components/ui';
import type { PlanEditor } from '@/hooks/plans/usePlanEditor';

import { DayHeader } from './DayHeader';
import { DayTimeline } from './DayTimeline';
import { RoutePreview } from './RoutePreview';
import { SwapDayButton } from './SwapDayButton';

/** With fewer stops there is only one order from the first. */
const MIN_REORDERABLE_STOPS = 3;

interface DayViewProps {
  plan: PlanSummary;
  items: readonly PlanItem[];
  day: number | null;
  editor?: PlanEditor;
  onPressStop: (item: PlanItem) => void;
  onShowMap: () => void;
  onRefresh: () => unknown;
}

export function DayView({
  plan,
  items,
  day,
  editor,
  onPressStop,
  onShowMap,
  onRefresh,
}: DayViewProps): ReactElement {
  const stops = listDayItems(items, day);
  const arrangeAction = editor && { label: 'Arrange my days', onPress: editor.arrangeDays };

  function getHeaderAction(): LabeledAction | undefined {
    if (day === null) return arrangeAction;
    if (!editor || stops.length < MIN_REORDERABLE_STOPS) return undefined;
    return { label: 'Shorten route', onPress: () => editor.shortenRoute(day) };
  }

  return (
    <ScreenScrollView isPadded={false} onRefresh={onRefresh}>
      {stops.length === 0 ? (
        <EmptyState
          icon="footsteps-outline"
          title={`Nothing on day ${day} yet`}
          message={
            editor
              ? 'Add a place, or move one here from another day.'
              : 'Pick another day to see its stops.'
          }
          action={items.some((item) => item.day === null) ? arrangeAction : undefined}
        />
      ) : (
        <View className="gap-3 px-4 pt-1.5">
          <View>
            <DayHeader day={day} stops={stops} action={getHeaderAction()} />
            {day !== null && <RoutePreview stops={stops} onPress={onShowMap} />}
          </View>
          <DayTimeline stops={stops} onPressStop={onPressStop} onReorder={editor?.reorderItem} />
          {editor && day !== null && plan.days > 1 && (
            <SwapDayButton plan={plan} items={items} day={day} onSwap={editor.swapDays} />
          )}
        </View>
      )}
    </ScreenScrollView>
  );
}
