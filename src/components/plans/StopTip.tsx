import type { Insight } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InsightCover } from '@/components/insights/InsightCover';
import { Card, Icon, Text } from '@/components/ui';

export function StopTip({ tip, onPress }: { tip: Insight; onPress: () => void }): ReactElement {
  return (
    <Card className="gap-2.5" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <InsightCover insight={tip} className="h-14 w-14 rounded-lg" />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {tip.title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            Tip from {tip.author.username}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </View>
      <Text variant="secondary" tone="body" numberOfLines={5}>
        {tip.body}
      </Text>
    </Card>
  );
}
