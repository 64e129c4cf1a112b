import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { IconDisc, ListCard, ListRow, Text } from '@/components/ui';

const EXAMPLES = [
  { text: 'Where can I get a calm breakfast?', icon: 'cafe', accent: 'cafes' },
  { text: 'Where is a good sunset?', icon: 'sunny', accent: 'outdoors' },
  { text: 'How do I say thank you?', icon: 'language', accent: 'localEvents' },
  { text: 'Plan 2 days for me', icon: 'map', accent: 'nightlife' },
] as const;

interface ChatWelcomeProps {
  cityName: string;
  onAsk: (text: string) => void;
}

export function ChatWelcome({ cityName, onAsk }: ChatWelcomeProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow justify-center gap-5 p-4"
    >
      <View className="items-center gap-2">
        <IconDisc icon="sparkles" size="large" />
        <Text role="heading" variant="section" className="mt-1 text-center">
          {`What would you like to know about ${cityName}?`}
        </Text>
        <Text tone="muted" className="text-center">
          Every answer comes from the city guide or from what travelers have posted.
        </Text>
      </View>
      <ListCard>
        {EXAMPLES.map(({ text, icon, accent }) => (
          <ListRow
            key={text}
            title={text}
            icon={icon}
            accent={accent}
            onPress={() => onAsk(text)}
          />
        ))}
      </ListCard>
    </ScrollView>
  );
}
