import { useNavigation } from '@react-navigation/native';
import { formatQuantity, type SharedPlanSummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, Card, ListRow, Text } from '@/components/ui';
import type { PagedQuery } from '@/hooks/common/usePagedQuery';
import { getErrorText, isOfflineError } from '@/services/common/errors';

import { PlanCover } from './PlanCover';

function describePlan({ city, days, owner }: SharedPlanSummary): string {
  return `${city.name} · ${formatQuantity(days, 'day')} · from ${owner.username}`;
}

export function SharedPlanList({
  query,
}: {
  query: PagedQuery<SharedPlanSummary>;
}): ReactElement | null {
  const navigation = useNavigation();
  const plans = query.data ?? [];
  // The screen already has an offline banner.
  const error = isOfflineError(query.error) ? null : query.error;
  if (plans.length === 0 && !query.hasNextPage && !error) return null;
  return (
    <View className="gap-2.5 pt-1">
      <Text role="heading" weight="semibold" tone="muted">
        Shared with me
      </Text>
      {error && (
        <Banner
          icon="alert-circle-outline"
          title="Shared plans didn't load"
          message={getErrorText(error)}
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
      {plans.map((plan) => (
        <Card key={plan.id} isPadded={false}>
          <ListRow
            leading={<PlanCover plan={plan} className="h-14 w-14 rounded-lg" />}
            title={plan.name}
            subtitle={describePlan(plan)}
            isPadded={false}
            className="pl-2 pr-3.5"
            onPress={() => navigation.navigate('SharedPlan', { shareToken: plan.shareToken })}
          />
        </Card>
      ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          size="medium"
          label="Show more shared plans"
          isLoading={query.isFetchingNextPage}
          onPress={query.loadNextPage}
        />
      )}
    </View>
  );
}
