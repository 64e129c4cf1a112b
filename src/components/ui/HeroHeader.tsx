import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MediaScrim } from './MediaScrim';
import { Text } from './Text';

const BUTTON_ROW_HEIGHT = 64;

interface HeroHeaderProps {
  cover: ReactNode;
  title?: string;
  subtitle?: string;
  badge?: ReactNode;
  /** A minimum: long or enlarged text makes the header taller. */
  height?: number;
}

/** The cover at the top of a HeroScreen's scrolling content. */
export function HeroHeader({
  cover,
  title,
  subtitle,
  badge,
  height = 300,
}: HeroHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      className="justify-end overflow-hidden bg-media-backdrop"
      style={{ minHeight: height, paddingTop: top + BUTTON_ROW_HEIGHT }}
    >
      {isFocused && <StatusBar style="light" />}
      <View className="absolute inset-0">{cover}</View>
      <MediaScrim edge="top" />
      {!!title && (
        <View className="gap-1 p-4">
          <MediaScrim />
          {badge}
          <Text role="heading" variant="hero" tone="onMedia" numberOfLines={3}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="secondary" tone="onMedia">
              {subtitle}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
