import { formatPlanSummary, toCalendarDate, type Plan } from '@wayleaf/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, SelectionMark, Text } from '@/components/ui';
import { usePlan } from '@/hooks/plans/usePlan';

import { PlanCover } from './PlanCover';

interface SelectionProps {
  isSelected: boolean;
  onSelect: () => void;
}

interface OptionCardProps extends SelectionProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
}

function OptionCard({
  leading,
  title,
  subtitle,
  isSelected,
  onSelect,
}: OptionCardProps): ReactElement {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'selected' : 'outline'}
      isPadded={false}
      className="flex-row items-center gap-3 py-2 pl-2 pr-3.5"
      onPress={onSelect}
    >
      {leading}
      <View className="flex-1">
        <Text variant="headline" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" tone="body">
            {subtitle}
          </Text>
        )}
      </View>
      {isSelected && <SelectionMark isSelected />}
    </Card>
  );
}

interface PlanOptionProps extends SelectionProps {
  plan: Plan;
  /** Precedes the plan's dates, such as "Already saved" or its city. */
  remark?: string;
}

export function PlanOption({ plan, remark, ...selection }: PlanOptionProps): ReactElement {
  const currentPlan = usePlan(plan.id, plan).data ?? plan;
  const summary = formatPlanSummary(currentPlan, toCalendarDate(new Date()));
  return (
    <OptionCard
      leading={<PlanCover plan={currentPlan} className="h-[52px] w-[52px] rounded-lg" />}
      title={currentPlan.name}
      subtitle={remark ? `${remark} · ${summary}` : summary}
      {...selection}
    />
  );
}

export function NewPlanOption({
  cityName,
  ...selection
}: SelectionProps & { cityName: string }): ReactElement {
  const leading = (
    <View className="h-[52px] w-[52px] items-center justify-center rounded-lg bg-fill">
      <Icon name="add" size={24} />
    </View>
  );
  return <OptionCard leading={leading} title={`New plan in ${cityName}`} {...selection} />;
}
