import type { Insight } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CategoryBadge, RatingStars, Text, Touchable } from '@/components/ui';
import { useOpenInsight } from '@/hooks/insights/useOpenInsight';

import { InsightCover } from './InsightCover';

interface InsightRowProps {
  insight: Insight;
  className?: string;
}

export function InsightRow({ insight, className = '' }: InsightRowProps): ReactElement {
  const openInsight = useOpenInsight();
  return (
    <Touchable
      className={`flex-row items-center gap-3 ${className}`}
      onPress={() => openInsight(insight)}
    >
      <InsightCover insight={insight} className="h-24 w-24 rounded-xl" />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <CategoryBadge category={insight.category} />
          <RatingStars value={insight.rating} size={12} />
        </View>
        <Text variant="headline" numberOfLines={2}>
          {insight.title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {insight.city.name} · {insight.placeName}
        </Text>
      </View>
    </Touchable>
  );
}
