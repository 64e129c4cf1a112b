import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton } from '@/components/ui';

const SECTION_COUNT = 7;

export function GuideSkeleton(): ReactElement {
  return (
    <>
      <Skeleton shape="square" className="h-[216px]" />
      <View className="gap-2 px-4 pt-3">
        {Array.from({ length: SECTION_COUNT }, (_, index) => (
          <Card key={index} className="flex-row items-center gap-3">
            <Skeleton shape="circle" className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-1/3" />
              <Skeleton className="h-3 w-4/5" />
            </View>
          </Card>
        ))}
      </View>
    </>
  );
}
