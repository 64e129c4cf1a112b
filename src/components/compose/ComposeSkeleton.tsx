import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui';

export function ComposeSkeleton(): ReactElement {
  return (
    <View className="gap-4 p-4">
      <Skeleton shape="card" className="h-[90px] w-[90px]" />
      <Skeleton shape="card" className="h-[72px]" />
      <Skeleton shape="circle" className="h-9 w-4/5" />
      <Skeleton shape="card" className="h-12" />
      <Skeleton shape="card" className="h-28" />
    </View>
  );
}
