import { splitIntoChunks } from '@wayleaf/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface TwoColumnGridProps<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}

/** For a short list inside a scroll view: it renders every item. */
export function TwoColumnGrid<Item extends { id: string }>({
  items,
  renderItem,
}: TwoColumnGridProps<Item>): ReactElement {
  return (
    <View className="gap-2">
      {splitIntoChunks(items, 2).map(([left, right]) => (
        <View key={left.id} className="flex-row gap-2">
          <View className="flex-1">{renderItem(left)}</View>
          <View className="flex-1">{right && renderItem(right)}</View>
        </View>
      ))}
    </View>
  );
}
