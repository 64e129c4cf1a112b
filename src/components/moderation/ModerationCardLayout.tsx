import { formatPostAge, formatQuantity, type ReportGroup, type Restriction } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Card, Text } from '@/components/ui';
import { useUser } from '@/hooks/accounts/useUser';

import { ModerationActions } from './ModerationActions';
import { listReasonLabels, TARGET_NOUNS } from './reportText';
import { TargetPreview, type TargetContent } from './TargetPreview';

export type ModerationItem = ReportGroup | Restriction;

interface ModerationCardLayoutProps {
  item: ModerationItem;
  content: TargetContent | null | undefined;
  error: Error | null;
}

export function ModerationCardLayout({
  item,
  content,
  error,
}: ModerationCardLayoutProps): ReactElement {
  const { targetType, targetId, targetOwnerId } = item;
  const { data: owner } = useUser(targetOwnerId);
  const reports = 'reports' in item ? item.reports : [];
  const { createdAt } = 'reports' in item ? item.reports[0] : item;
  const noun = TARGET_NOUNS[targetType];
  const isProfile = targetType === 'user';
  const subject = isProfile || !owner?.username ? noun : `${noun} by ${owner.username}`;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text variant="label" numberOfLines={1} className="flex-1">
          {subject[0].toUpperCase() + subject.slice(1)}
        </Text>
        <Text variant="caption" tone="muted">
          {formatPostAge(createdAt)}
        </Text>
      </View>
      <TargetPreview content={content} error={error} />
      <View className="flex-row flex-wrap gap-1.5">
        {reports.length > 0 && (
          <Badge icon="flag" accent="danger" label={formatQuantity(reports.length, 'report')} />
        )}
        {listReasonLabels(reports).map((label) => (
          <Badge key={label} accent="neutral" label={label} />
        ))}
        {!isProfile && content?.isRestricted && (
          <Badge icon="eye-off" accent="warning" label="Hidden" />
        )}
        {owner?.status === 'suspended' && (
          <Badge icon="ban" accent="warning" label="Account suspended" />
        )}
      </View>
      {content !== undefined && (
        <ModerationActions
          target={{ targetType, targetId }}
          content={content}
          owner={owner}
          hasOpenReports={reports.length > 0}
        />
      )}
    </Card>
  );
}
