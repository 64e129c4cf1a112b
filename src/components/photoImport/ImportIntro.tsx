import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  Artwork,
  BottomBar,
  IconDisc,
  ScreenScrollView,
  Text,
  type IconName,
} from '@/components/ui';

export interface IntroPoint {
  icon: IconName;
  text: string;
}

interface ImportIntroProps {
  title: string;
  message: string;
  points: IntroPoint[];
  /** The pinned actions. */
  children: ReactNode;
}

const POSTCARDS = [
  { countryCode: 'IT', className: '-mr-6 mt-6 h-32 w-24 -rotate-12' },
  { countryCode: 'PT', className: 'z-10 h-40 w-32' },
  { countryCode: 'JP', className: '-ml-6 mt-6 h-32 w-24 rotate-12' },
];

export function ImportIntro({ title, message, points, children }: ImportIntroProps): ReactElement {
  return (
    <>
      <ScreenScrollView>
        <View className="flex-row justify-center py-4">
          {POSTCARDS.map(({ countryCode, className }) => (
            <View
              key={countryCode}
              className={`rounded-2xl border border-border bg-surface p-1.5 ${className}`}
            >
              <Artwork seed={countryCode} countryCode={countryCode} className="flex-1 rounded-xl" />
            </View>
          ))}
        </View>
        <Text variant="title" role="heading" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="mb-3 px-2 text-center">
          {message}
        </Text>
        {points.map(({ icon, text }) => (
          <View key={text} className="flex-row items-center gap-3 px-2">
            <IconDisc icon={icon} />
            <Text tone="body" className="flex-1">
              {text}
            </Text>
          </View>
        ))}
      </ScreenScrollView>
      <BottomBar>{children}</BottomBar>
    </>
  );
}
