import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui';

export function InsightCardSkeleton(): ReactElement {
  return (
    <View className="bg-surface">
      <Skeleton shape="square" className="aspect-[13/10] w-full" />
      <View className="gap-3 p-4">
        <Skeleton shape="circle" className="h-6 w-32" />
        <Skeleton className="h-5 w-4/5" />
        <View className="flex-row items-center gap-2">
          <Skeleton shape="circle" className="h-7 w-7" />
          <Skeleton className="h-4 w-2/5" />
        </View>
      </View>
    </View>
  );
}
