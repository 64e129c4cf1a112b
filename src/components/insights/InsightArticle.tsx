import { useNavigation } from '@react-navigation/native';
import { formatPostAge, formatQuantity, formatVisit, type Insight } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/media/Avatar';
import { FollowButton } from '@/components/social/FollowButton';
import {
  Banner,
  Card,
  CategoryBadge,
  ListRow,
  RatingStars,
  Text,
  Touchable,
} from '@/components/ui';

import { PlaceCard } from './PlaceCard';

export function InsightArticle({ insight }: { insight: Insight }): ReactElement {
  const navigation = useNavigation();
  const { author, city, saveCount, visitedMonth } = insight;
  const postedText = `Posted ${formatPostAge(insight.createdAt)}`;
  return (
    <View className="gap-3 p-4">
      {insight.status === 'hidden' && (
        <Banner
          icon="eye-off-outline"
          title="This insight is hidden."
          message="Other travelers can't see it unless a moderator restores it. Editing won't bring it back."
        />
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        <CategoryBadge category={insight.category} />
        <RatingStars value={insight.rating} size={16} />
        {saveCount > 0 && (
          <Text variant="caption" tone="muted" className="grow text-right">
            {formatQuantity(saveCount, 'save')}
          </Text>
        )}
      </View>
      <Text role="heading" variant="title">
        {insight.title}
      </Text>
      <View className="flex-row items-center gap-3">
        <Touchable
          className="min-h-11 flex-1 flex-row items-center gap-3"
          onPress={() => navigation.navigate('UserProfile', { userId: author.id })}
        >
          <Avatar user={author} size={40} />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={1}>
              {author.username}
            </Text>
            <Text variant="caption" tone="muted">
              {visitedMonth ? formatVisit(visitedMonth) : postedText}
            </Text>
          </View>
        </Touchable>
        <FollowButton userId={author.id} size="small" />
      </View>
      <Text tone="body" selectable>
        {insight.body}
      </Text>
      {!!visitedMonth && (
        <Text variant="caption" tone="muted">
          {postedText}
        </Text>
      )}
      <PlaceCard {...insight} />
      <Card isPadded={false}>
        <ListRow
          icon="book"
          accent="primary"
          title={`${city.name} guide`}
          subtitle="Transport, phrases and local tips"
          onPress={() => navigation.navigate('CityGuide', { cityId: city.id })}
        />
      </Card>
    </View>
  );
}
