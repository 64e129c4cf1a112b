import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui';

export function PlanSkeleton(): ReactElement {
  return (
    <View className="gap-3 p-4">
      <Skeleton shape="card" className="h-11" />
      <Skeleton className="h-6 w-40" />
      <Skeleton shape="card" className="h-36" />
      {[1, 2, 3].map((row) => (
        <View key={row} className="flex-row items-center gap-3">
          <Skeleton shape="circle" className="h-6 w-6" />
          <Skeleton shape="card" className="h-[72px] flex-1" />
        </View>
      ))}
    </View>
  );
}

export function PlanListSkeleton(): ReactElement {
  return (
    <View className="gap-3 p-4">
      <Skeleton className="h-4 w-24" />
      <Skeleton shape="card" className="h-48" />
      <Skeleton className="h-4 w-24" />
      <Skeleton shape="card" className="h-48" />
    </View>
  );
}
