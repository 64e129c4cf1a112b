import {
  fitItemsToDays,
  getOpeningDay,
  listDayItems,
  toCalendarDate,
  type PlanItem,
  type PlanSummary,
} from '@wayleaf/domain';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { BottomBar, SegmentedControl } from '@/components/ui';
import type { PlanEditor } from '@/hooks/plans/usePlanEditor';
import { usePrefetchPlanTips } from '@/hooks/plans/usePlanTip';

import { DayChips } from './DayChips';
import { DayView } from './DayView';
import { InterestView } from './InterestView';
import { PlanMap } from './PlanMap';
import { StopSheet } from './StopSheet';

type ViewName = 'day' | 'interest' | 'map';

const VIEW_OPTIONS: { value: ViewName; label: string }[] = [
  { value: 'day', label: 'By day' },
  { value: 'interest', label: 'By interest' },
  { value: 'map', label: 'Map' },
];

interface PlanViewerProps {
  plan: PlanSummary;
  items: readonly PlanItem[];
  /** Omit for a read-only plan. */
  editor?: PlanEditor;
  /** Replaces the three views while the plan has no items. */
  empty: ReactNode;
  /** `day` is the day on show; null under "No day" and by interest. */
  renderFooter: (day: number | null) => ReactNode;
  onRefresh: () => unknown;
}

export function PlanViewer({
  plan,
  items: storedItems,
  editor,
  empty,
  renderFooter,
  onRefresh,
}: PlanViewerProps): ReactElement {
  // Another device may have shortened the plan while this one added to its last days.
  const items = useMemo(() => fitItemsToDays(storedItems, plan.days), [storedItems, plan.days]);
  const [viewName, setViewName] = useState<ViewName>('day');
  const [chosenDay, setChosenDay] = useState(() =>
    getOpeningDay(plan, items, toCalendarDate(new Date())),
  );
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const openStop = useCallback(({ id }: PlanItem) => setOpenItemId(id), []);
  usePrefetchPlanTips(items);

  const unscheduledCount = listDayItems(items, null).length;
  const isDayAvailable = chosenDay === null ? unscheduledCount > 0 : chosenDay <= plan.days;
  const day = isDayAvailable ? chosenDay : 1;
  const openItem = items.find(({ id }) => id === openItemId);

  function renderView(): ReactNode {
    const viewProps = { items, onPressStop: openStop };
    if (items.length === 0) return empty;
    if (viewName === 'interest') return <InterestView {...viewProps} />;
    if (viewName === 'map') return <PlanMap key={day} day={day} {...viewProps} />;
    return (
      <DayView
        key={day}
        plan={plan}
        day={day}
        editor={editor}
        onShowMap={() => setViewName('map')}
        onRefresh={onRefresh}
        {...viewProps}
      />
    );
  }

  return (
    <>
      {items.length > 0 && (
        <View className="gap-1.5 bg-surface pb-2">
          <SegmentedControl
            options={VIEW_OPTIONS}
            value={viewName}
            onChange={setViewName}
            className="mx-4"
          />
          {viewName !== 'interest' && (
            <DayChips
              plan={plan}
              unscheduledCount={unscheduledCount}
              value={day}
              onChange={setChosenDay}
            />
          )}
        </View>
      )}
      <View className="flex-1">{renderView()}</View>
      <BottomBar>{renderFooter(viewName === 'interest' ? null : day)}</BottomBar>
      {openItem && (
        <StopSheet
          key={openItem.id}
          item={openItem}
          items={items}
          dayCount={plan.days}
          editor={editor}
          onClose={() => setOpenItemId(null)}
        />
      )}
    </>
  );
}
