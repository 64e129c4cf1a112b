import { useNavigation } from '@react-navigation/native';
import { formatPlanCountdown, formatPlanSummary, toCalendarDate, type Plan } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, MediaBadge, Text } from '@/components/ui';
import { usePlan } from '@/hooks/plans/usePlan';

import { PlanCover } from './PlanCover';

export function PlanCard({ plan: listedPlan }: { plan: Plan }): ReactElement {
  const navigation = useNavigation();
  const plan = usePlan(listedPlan.id, listedPlan).data ?? listedPlan;
  const today = toCalendarDate(new Date());
  const countdown = formatPlanCountdown(plan, today);
  return (
    <Card isPadded={false} onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}>
      <PlanCover plan={plan} variant="display" className="h-32 w-full" />
      <View className="flex-row items-center gap-2 px-3.5 py-3">
        <View className="flex-1">
          <Text variant="cardTitle" numberOfLines={2}>
            {plan.name}
          </Text>
          <Text variant="secondary" tone="muted">
            {formatPlanSummary(plan, today)} · {plan.visibility === 'shared' ? 'Shared' : 'Private'}
          </Text>
        </View>
        <Icon name="chevron-forward" tone="muted" />
      </View>
      {countdown && <MediaBadge label={countdown} className="absolute left-3 top-3" />}
    </Card>
  );
}
