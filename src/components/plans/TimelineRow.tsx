import type { PlanItem } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Icon, NumberDisc, Text } from '@/components/ui';

import { StopCard } from './StopCard';
import { useRowDrag, type ListDrag } from './useRowDrag';

interface TimelineRowProps {
  item: PlanItem;
  index: number;
  /** The distance to the next stop; null for the last stop and under "No day". */
  distanceText: string | null;
  listDrag: ListDrag;
  isDraggable: boolean;
  onPress: (item: PlanItem) => void;
}

const CONNECTOR_DOTS = [0, 1, 2, 3];

function Connector({ distanceText }: { distanceText: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-4">
      <View className="w-6 items-center gap-[3px]">
        {CONNECTOR_DOTS.map((dot) => (
          <View key={dot} className="h-0.5 w-0.5 rounded-full bg-muted" />
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {distanceText} apart
      </Text>
    </View>
  );
}

export function TimelineRow({
  item,
  index,
  distanceText,
  listDrag,
  isDraggable,
  onPress,
}: TimelineRowProps): ReactElement {
  const { gesture, rowStyle, cardStyle, recordLayout } = useRowDrag(listDrag, index);
  // Screen readers reorder with the buttons in the stop's sheet.
  const handle = isDraggable && (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} className="w-11 items-center justify-center">
        <Icon name="reorder-two-outline" tone="muted" />
      </View>
    </GestureDetector>
  );
  return (
    <Animated.View testID={`stop-${item.id}`} style={rowStyle} onLayout={recordLayout}>
      <View className="flex-row items-center gap-3">
        {item.day !== null && <NumberDisc value={index + 1} />}
        <Animated.View style={[{ flex: 1 }, cardStyle]}>
          <StopCard item={item} trailing={handle} onPress={onPress} />
        </Animated.View>
      </View>
      <View className={`justify-center ${item.day === null ? 'h-2' : 'min-h-6'}`}>
        {distanceText && <Connector distanceText={distanceText} />}
      </View>
    </Animated.View>
  );
}
