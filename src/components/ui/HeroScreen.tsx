import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeroScrollContext } from '@/hooks/ui/useHeroScrollHandler';

import { BackButton } from './BackButton';
import { Screen, type ScreenProps } from './Screen';
import { Text } from './Text';
import { ThemedStatusBar } from './ThemedStatusBar';

const COLLAPSE_OFFSET = 140;

interface HeroScreenProps extends ScreenProps {
  /** Shown in the bar once the cover has scrolled away. */
  title: string;
  actions?: ReactNode;
}

/** A screen that starts with a HeroHeader. Its buttons stay pinned in every state. */
export function HeroScreen({
  title,
  actions,
  children,
  ...screenProps
}: HeroScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const handleScroll = useCallback(
    (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
    [],
  );
  return (
    <Screen {...screenProps}>
      <HeroScrollContext value={handleScroll}>{children}</HeroScrollContext>
      <View
        pointerEvents={isCollapsed ? 'auto' : 'box-none'}
        className={`absolute inset-x-0 top-0 flex-row items-center justify-between gap-2 px-3.5 pb-1.5 ${isCollapsed ? 'border-b border-border bg-surface' : ''}`}
        style={{ paddingTop: top + 6 }}
      >
        {isCollapsed && isFocused && <ThemedStatusBar />}
        <BackButton variant="overlay" />
        {isCollapsed && (
          <Text variant="cardTitle" numberOfLines={1} isCompact className="flex-1 text-center">
            {title}
          </Text>
        )}
        <View className="min-w-11 flex-row gap-1">{actions}</View>
      </View>
    </Screen>
  );
}
