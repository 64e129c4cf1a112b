import type { Insight } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Card, CategoryBadge, MediaBadge, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { useOpenInsight } from '@/hooks/insights/useOpenInsight';

import { InsightCover } from './InsightCover';

interface InsightTileProps {
  insight: Insight;
  /** The number by which a text cites the insight. */
  badgeNumber?: number;
}

/** A compact card that fills its parent's width and opens the insight. */
export function InsightTile({ insight, badgeNumber }: InsightTileProps): ReactElement {
  const openInsight = useOpenInsight();
  const titleLineCount = useIsLargeText() ? 5 : 2;
  return (
    <Card isPadded={false} className="grow" onPress={() => openInsight(insight)}>
      <InsightCover insight={insight} className="aspect-[3/2] w-full" />
      <View className="absolute inset-x-2 top-2 flex-row gap-1">
        {badgeNumber !== undefined ? (
          <MediaBadge label={String(badgeNumber)} />
        ) : insight.status === 'hidden' ? (
          <Badge label="Hidden" icon="eye-off" accent="warning" />
        ) : (
          <CategoryBadge category={insight.category} className="shrink" />
        )}
      </View>
      <View className="grow justify-between gap-1 p-2.5">
        <Text variant="label" numberOfLines={titleLineCount}>
          {insight.title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {insight.placeName}
        </Text>
      </View>
    </Card>
  );
}
