import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Screen, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

/** Readable across a counter. The line height leaves room for stacked Thai and Devanagari marks. */
const PHRASE_STYLE = { fontSize: 40, lineHeight: 60, letterSpacing: 0 };

export function PhraseScreen({ route }: ScreenProps<'Phrase'>): ReactElement {
  const { phrase, language } = route.params;
  return (
    <Screen background="surface">
      <ScreenHeader title={language} leading="close" />
      <ScreenScrollView>
        <View className="grow justify-center gap-4 pb-12">
          <Text variant="display" style={PHRASE_STYLE} className="text-center">
            {phrase.local}
          </Text>
          <Text variant="section" weight="regular" tone="primary" className="text-center">
            {phrase.pronunciation}
          </Text>
        </View>
        <Card variant="filled" className="items-center gap-0.5">
          <Text variant="caption" tone="muted">
            In English
          </Text>
          <Text variant="cardTitle" className="text-center">
            {phrase.english}
          </Text>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
