import {
  formatDistance,
  formatQuantity,
  getDistanceKm,
  toInsightPlace,
  type Coordinate,
  type Insight,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InsightCover } from '@/components/insights/InsightCover';
import { SaveToPlanButton } from '@/components/plans/SaveToPlanButton';
import { Card, CategoryBadge, Text, Touchable } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/accounts/useDistanceUnit';
import { useOpenInsight } from '@/hooks/insights/useOpenInsight';

/** Farther away, the place's name says more than its distance. */
const NEARBY_MAX_DISTANCE_KM = 100;

interface InsightPreviewProps {
  insight: Insight;
  userCoordinate: Coordinate | undefined;
}

export function InsightPreview({ insight, userCoordinate }: InsightPreviewProps): ReactElement {
  const openInsight = useOpenInsight();
  const { distanceUnit } = useDistanceUnit();
  const distanceKm = userCoordinate ? getDistanceKm(userCoordinate, insight) : Infinity;
  const details = [
    distanceKm <= NEARBY_MAX_DISTANCE_KM
      ? `${formatDistance(distanceKm, distanceUnit)} away`
      : insight.placeName,
    ...(insight.saveCount > 0 ? [formatQuantity(insight.saveCount, 'save')] : []),
  ];
  return (
    <Card variant="floating" isPadded={false} className="flex-row items-center pr-1">
      <Touchable
        aria-label={`Open ${insight.title}`}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-2.5"
        onPress={() => openInsight(insight)}
      >
        <InsightCover insight={insight} className="h-24 w-24 rounded-xl" />
        <View className="flex-1 gap-1">
          <CategoryBadge category={insight.category} />
          <Text variant="headline" numberOfLines={2}>
            {insight.title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {details.join(' · ')}
          </Text>
        </View>
      </Touchable>
      <SaveToPlanButton place={toInsightPlace(insight)} city={insight.city} variant="icon" />
    </Card>
  );
}
