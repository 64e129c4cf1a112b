import { useNavigation } from '@react-navigation/native';
import {
  fitItemsToDays,
  formatPlanSummary,
  toCalendarDate,
  type PlanItem,
  type SharedPlanSummary,
} from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/media/Avatar';
import {
  ActionSheet,
  Badge,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  ScreenHeader,
  StaleDataBanner,
} from '@/components/ui';
import { useCopyPlan } from '@/hooks/plans/useCopyPlan';
import { usePlanExportActions } from '@/hooks/plans/usePlanExportActions';

import { PlanViewer } from './PlanViewer';

interface SharedPlanViewProps {
  plan: SharedPlanSummary;
  items: PlanItem[];
  error: Error | null;
  onRefresh: () => Promise<unknown>;
}

export function SharedPlanView({
  plan,
  items,
  error,
  onRefresh,
}: SharedPlanViewProps): ReactElement {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { copyPlan, isCopying } = useCopyPlan(plan, items);
  const exportActions = usePlanExportActions(plan, fitItemsToDays(items, plan.days));
  const { owner } = plan;
  return (
    <>
      <ScreenHeader
        title={plan.name}
        actions={
          <IconButton icon="download-outline" label="Export" onPress={() => setIsMenuOpen(true)} />
        }
      >
        <ListRow
          leading={<Avatar user={owner} size={36} />}
          title={`Shared by ${owner.username}`}
          subtitle={formatPlanSummary(plan, toCalendarDate(new Date()))}
          trailing={<Badge label="View only" accent="neutral" />}
          className="-mt-2 mb-1"
          onPress={() => navigation.navigate('UserProfile', { userId: owner.id })}
        />
      </ScreenHeader>
      <StaleDataBanner
        error={error}
        onRetry={() => void onRefresh()}
        offlineMessage="Showing the plan as you last saw it."
      />
      <PlanViewer
        plan={plan}
        items={items}
        onRefresh={onRefresh}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title="No places yet"
            message={`They'll show up here when ${owner.username} adds some.`}
          />
        }
        renderFooter={() => (
          <Button
            icon="copy-outline"
            label="Copy to my plans"
            isLoading={isCopying}
            onPress={() => copyPlan(plan.name)}
          />
        )}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Export this plan"
        actions={exportActions}
      />
    </>
  );
}
