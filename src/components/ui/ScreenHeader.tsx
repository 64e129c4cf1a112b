import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from './BackButton';
import { Text } from './Text';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  /** `large` is for a tab's root screen, which has no leading button. */
  variant?: 'standard' | 'large';
  leading?: 'back' | 'close' | 'none';
  onLeadingPress?: () => void;
  actions?: ReactNode;
}

/** Takes the width of an absent button, so that the title stays centred. */
const BUTTON_SPACER = <View className="w-11" />;

export function ScreenHeader({
  title,
  variant = 'standard',
  leading = 'back',
  onLeadingPress,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="bg-surface" style={{ paddingTop: top }}>
      {variant === 'large' ? (
        <View className="min-h-14 flex-row items-center gap-2 pl-4 pr-3">
          <Text role="heading" variant="title" numberOfLines={1} isCompact className="flex-1">
            {title}
          </Text>
          <View className="flex-row items-center">{actions}</View>
        </View>
      ) : (
        <View className="min-h-14 flex-row items-center gap-1 px-1.5">
          <View className="min-w-11 grow flex-row">
            {leading === 'none' ? (
              BUTTON_SPACER
            ) : (
              <BackButton icon={leading} onPress={onLeadingPress} />
            )}
          </View>
          <Text role="heading" variant="cardTitle" numberOfLines={1} isCompact className="shrink">
            {title}
          </Text>
          <View className="min-w-11 grow flex-row items-center justify-end">
            {actions || BUTTON_SPACER}
          </View>
        </View>
      )}
      {children}
    </View>
  );
}
