import { useNavigation } from '@react-navigation/native';
import { formatPostAge, formatQuantity, type Insight } from '@wayleaf/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/media/Avatar';
import { Badge, CategoryBadge, Icon, RatingStars, Text, Touchable } from '@/components/ui';
import { useOpenInsight } from '@/hooks/insights/useOpenInsight';

import { InsightCardMedia } from './InsightCardMedia';
import { InsightMenu } from './InsightMenu';

interface InsightCardProps {
  insight: Insight;
  /** The card's video plays while this is true. */
  isVisible?: boolean;
  /** Offers "Why am I seeing this?". */
  isRanked?: boolean;
}

/** The full-width feed card. A list recycles it, so the parts with state are keyed by insight. */
export const InsightCard = memo(function InsightCard({
  insight,
  isVisible = false,
  isRanked = false,
}: InsightCardProps): ReactElement {
  const navigation = useNavigation();
  const openInsight = useOpenInsight();
  const { author, saveCount } = insight;
  return (
    <View className="bg-surface">
      <InsightCardMedia
        key={insight.id}
        insight={insight}
        isVisible={isVisible}
        onPress={() => openInsight(insight)}
      />
      <Touchable className="gap-2 px-4 pt-3" onPress={() => openInsight(insight)}>
        <View className="flex-row items-center gap-2">
          <CategoryBadge category={insight.category} />
          <View className="flex-1 flex-row items-center gap-0.5">
            <Icon name="location-outline" size={14} tone="muted" />
            <Text variant="secondary" tone="muted" numberOfLines={1} className="shrink">
              {insight.city.name}
            </Text>
          </View>
          <RatingStars value={insight.rating} />
        </View>
        <Text variant="cardTitle" numberOfLines={3}>
          {insight.title}
        </Text>
        {insight.media.length === 0 && (
          <Text tone="body" numberOfLines={3}>
            {insight.body}
          </Text>
        )}
        {insight.status === 'hidden' && <Badge label="Hidden" icon="eye-off" accent="warning" />}
      </Touchable>
      <View className="flex-row items-center gap-1 pb-1.5 pl-4 pr-1.5">
        <Touchable
          aria-label={`View ${author.username}'s profile`}
          className="min-h-11 flex-1 flex-row items-center gap-2"
          onPress={() => navigation.navigate('UserProfile', { userId: author.id })}
        >
          <Avatar user={author} size={28} />
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="label" numberOfLines={1} className="shrink">
              {author.username}
            </Text>
            <Text variant="caption" tone="muted">
              {formatPostAge(insight.createdAt)}
            </Text>
          </View>
        </Touchable>
        {saveCount > 0 && (
          <Text variant="caption" tone="muted">
            {formatQuantity(saveCount, 'save')}
          </Text>
        )}
        <InsightMenu key={insight.id} insight={insight} isRanked={isRanked} />
      </View>
    </View>
  );
});
