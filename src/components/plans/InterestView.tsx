import { FlashList } from '@shopify/flash-list';
import {
  CATEGORIES,
  CATEGORY_LABELS,
  formatPlanDay,
  formatQuantity,
  sortPlanItems,
  type Category,
  type PlanItem,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, CATEGORY_ICONS, IconDisc, SectionHeader } from '@/components/ui';

import { StopCard } from './StopCard';

type Row =
  | { type: 'heading'; id: string; category: Category; itemCount: number }
  | { type: 'stop'; id: string; item: PlanItem };

function listRows(items: readonly PlanItem[]): Row[] {
  return CATEGORIES.flatMap((category): Row[] => {
    const stops = sortPlanItems(items.filter((item) => item.category === category));
    if (stops.length === 0) return [];
    return [
      { type: 'heading', id: `heading/${category}`, category, itemCount: stops.length },
      ...stops.map((item): Row => ({ type: 'stop', id: item.id, item })),
    ];
  });
}

interface InterestViewProps {
  items: readonly PlanItem[];
  onPressStop: (item: PlanItem) => void;
}

export function InterestView({ items, onPressStop }: InterestViewProps): ReactElement {
  function renderRow(row: Row): ReactElement {
    if (row.type === 'heading') {
      return (
        <View className="flex-row items-center gap-2.5 px-4 pt-4">
          <IconDisc icon={CATEGORY_ICONS[row.category]} accent={row.category} size="small" />
          <SectionHeader
            title={CATEGORY_LABELS[row.category]}
            detail={formatQuantity(row.itemCount, 'place')}
            className="flex-1"
          />
        </View>
      );
    }
    const { day } = row.item;
    const badge = <Badge label={formatPlanDay(day)} accent={day ? 'primary' : 'neutral'} />;
    return (
      <View className="px-4 pt-2">
        <StopCard item={row.item} badge={badge} showsTipTitle onPress={onPressStop} />
      </View>
    );
  }

  return (
    <View className="flex-1">
      <FlashList
        data={listRows(items)}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) => renderRow(item)}
        ListFooterComponent={<View className="h-4" />}
      />
    </View>
  );
}
