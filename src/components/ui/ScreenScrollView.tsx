import type { ReactElement, Ref } from 'react';
import { RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHeroScrollHandler } from '@/hooks/ui/useHeroScrollHandler';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';

interface ScreenScrollViewProps extends ScrollViewProps {
  onRefresh?: () => unknown;
  isPadded?: boolean;
  ref?: Ref<ScrollView>;
}

export function ScreenScrollView({
  onRefresh,
  isPadded = true,
  children,
  ...props
}: ScreenScrollViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const onScroll = useHeroScrollHandler();
  const pullToRefresh = usePullToRefresh(() => onRefresh?.());
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
      refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
      onScroll={onScroll}
      scrollEventThrottle={32}
      {...props}
    >
      <View className={`grow ${isPadded ? 'gap-3 p-4' : 'pb-4'}`}>{children}</View>
    </ScrollView>
  );
}
