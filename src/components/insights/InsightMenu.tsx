import { useNavigation } from '@react-navigation/native';
import type { Insight } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet, ConfirmDialog, IconButton } from '@/components/ui';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { useAccount } from '@/hooks/common/useAccount';
import { useShareLink } from '@/hooks/common/useShareLink';
import { useDeleteInsight } from '@/hooks/insights/useDeleteInsight';

import { RANKING_TITLE, RankingSheet } from './RankingSheet';

interface InsightMenuProps {
  insight: Insight;
  variant?: 'plain' | 'overlay';
  /** Adds "Why am I seeing this?", which applies to the ranked feed only. */
  isRanked?: boolean;
  onDeleted?: () => void;
}

type Overlay = 'actions' | 'ranking' | 'report' | 'delete';

export function InsightMenu({
  insight,
  variant = 'plain',
  isRanked = false,
  onDeleted,
}: InsightMenuProps): ReactElement {
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const isAuthor = useAccount().uid === insight.authorId;
  const deletion = useDeleteInsight(insight.id, onDeleted);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  const actions: (SheetAction | false)[] = [
    isRanked && {
      label: RANKING_TITLE,
      icon: 'help-circle-outline',
      onPress: () => setOverlay('ranking'),
    },
    insight.status === 'published' && {
      label: 'Share link',
      icon: 'share-outline',
      onPress: () => shareLink(`/insights/${insight.id}`, insight.title),
    },
    isAuthor && {
      label: 'Edit insight',
      icon: 'create-outline',
      onPress: () => navigation.navigate('ComposeInsight', { insightId: insight.id }),
    },
    isAuthor && {
      label: 'Delete insight',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
    !isAuthor && {
      label: 'Report',
      icon: 'flag-outline',
      isDestructive: true,
      onPress: () => setOverlay('report'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${insight.title}`}
        variant={variant}
        tone={variant === 'plain' ? 'muted' : 'default'}
        onPress={() => setOverlay('actions')}
      />
      <ActionSheet
        isOpen={overlay === 'actions'}
        onClose={closeOverlay}
        title={insight.placeName}
        actions={actions.filter((action) => action !== false)}
      />
      <RankingSheet isOpen={overlay === 'ranking'} onClose={closeOverlay} insight={insight} />
      <ReportSheet
        isOpen={overlay === 'report'}
        onClose={closeOverlay}
        targetType="insight"
        targetId={insight.id}
      />
      <ConfirmDialog
        isOpen={overlay === 'delete'}
        onClose={closeOverlay}
        title="Delete this insight?"
        message="Its text, photos and videos are erased for good. Plans that saved it keep the place."
        confirmLabel="Delete"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(undefined, { onSettled: closeOverlay })}
      />
    </>
  );
}
