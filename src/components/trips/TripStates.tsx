import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState, Skeleton } from '@/components/ui';

export function TripSkeleton(): ReactElement {
  return (
    <>
      <Skeleton shape="square" className="h-[300px]" />
      <View className="gap-3 p-4">
        <Skeleton shape="card" className="h-[60px]" />
        <Skeleton shape="card" className="h-[170px]" />
        <Skeleton className="h-5 w-44" />
      </View>
    </>
  );
}

export function TripUnavailable(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="map-outline"
      accent="neutral"
      title="This trip isn't available"
      message="It may have been deleted or made private."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
