import type { PlanItem } from '@wayleaf/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { InsightCover } from '@/components/insights/InsightCover';
import { Artwork, Card, CategoryBadge, Text, Touchable } from '@/components/ui';
import { usePlanTip } from '@/hooks/plans/usePlanTip';

const THUMBNAIL_CLASSES = 'h-14 w-14 rounded-lg';

interface StopCardProps {
  item: PlanItem;
  /** Replaces the category badge where a heading already names the category. */
  badge?: ReactNode;
  /** Fills the space of a missing note. A timeline row is too narrow for it. */
  showsTipTitle?: boolean;
  trailing?: ReactNode;
  onPress: (item: PlanItem) => void;
}

export function StopCard({
  item,
  badge,
  showsTipTitle = false,
  trailing,
  onPress,
}: StopCardProps): ReactElement {
  const tip = usePlanTip(item.insightId);
  const caption = item.note ?? (showsTipTitle ? tip?.title : null);
  return (
    <Card isPadded={false} className="flex-row">
      <Touchable
        className={`flex-1 flex-row items-center gap-3 py-2 pl-2 ${trailing ? '' : 'pr-3'}`}
        onPress={() => onPress(item)}
      >
        {tip ? (
          <InsightCover insight={tip} className={THUMBNAIL_CLASSES} />
        ) : (
          <Artwork seed={item.placeName} category={item.category} className={THUMBNAIL_CLASSES} />
        )}
        <View className="flex-1 gap-1">
          <Text weight="semibold" numberOfLines={2}>
            {item.placeName}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            {badge ?? <CategoryBadge category={item.category} />}
            {!!caption && (
              <Text variant="caption" tone="muted" numberOfLines={1} className="min-w-16 flex-1">
                {caption}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {trailing}
    </Card>
  );
}
