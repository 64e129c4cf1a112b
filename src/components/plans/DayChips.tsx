import { formatPlanDay, formatPlanDayDate, listPlanDays, type PlanSummary } from '@wayleaf/domain';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { Chip } from '@/components/ui';

/** Leaves the previous chips in view. */
const SCROLL_MARGIN = 200;

interface DayChipsProps {
  plan: PlanSummary;
  unscheduledCount: number;
  value: number | null;
  onChange: (day: number | null) => void;
}

/** Starts scrolled to the selected day, which may be far along in a long plan. */
export function DayChips({ plan, unscheduledCount, value, onChange }: DayChipsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const days = [...listPlanDays(plan), ...(unscheduledCount > 0 ? [null] : [])];

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    const x = Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  function getLabel(day: number | null): string {
    if (day !== null) return formatPlanDayDate(plan, day);
    return `${formatPlanDay(null)} · ${unscheduledCount}`;
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4"
    >
      {days.map((day) => (
        <View key={String(day)} onLayout={day === value ? scrollToChip : undefined}>
          <Chip label={getLabel(day)} isSelected={day === value} onPress={() => onChange(day)} />
        </View>
      ))}
    </ScrollView>
  );
}
