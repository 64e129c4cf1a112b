import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChatComposer } from '@/components/assistant/ChatComposer';
import { ChatWelcome } from '@/components/assistant/ChatWelcome';
import { ClearHistoryButton } from '@/components/assistant/ClearHistoryButton';
import { MessageList, MessageListSkeleton } from '@/components/assistant/MessageList';
import { CityPickerSheet } from '@/components/geo/CityPickerSheet';
import { Chip, QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useAssistantChat } from '@/hooks/assistant/useAssistantChat';
import { useAssistantCity } from '@/hooks/assistant/useAssistantCity';
import { useChatHistory } from '@/hooks/assistant/useChatHistory';
import type { ScreenProps } from '@/navigation/types';

export function AssistantScreen({ route }: ScreenProps<'Assistant'>): ReactElement {
  const { city, selectCity, suggestions } = useAssistantCity(route.params?.city);
  const [isPickingCity, setIsPickingCity] = useState(false);
  const history = useChatHistory();
  // Asking stores the city, so the conversation reopens on it even if it was only the default.
  const chat = useAssistantChat(city.id, () => selectCity(city));
  const { pendingRequest, askQuestion } = chat;

  return (
    <Screen isKeyboardAvoiding>
      <ScreenHeader title="Assistant" actions={!!history.data?.length && <ClearHistoryButton />}>
        <View className="items-center px-4 pb-1.5">
          <Chip
            label={city.name}
            aria-label={`City, ${city.name}`}
            icon="location"
            trailingIcon="chevron-down"
            variant="tinted"
            onPress={() => setIsPickingCity(true)}
          />
        </View>
      </ScreenHeader>
      <View className="flex-1">
        <QueryState
          query={history}
          skeleton={<MessageListSkeleton />}
          empty={<ChatWelcome cityName={city.name} onAsk={askQuestion} />}
          isEmpty={(messages) => messages.length === 0 && !pendingRequest}
          hasBanner={!chat.error}
          offlineMessage="New questions need a connection."
        >
          {() => (
            <MessageList history={history} pendingRequest={pendingRequest} onAsk={askQuestion} />
          )}
        </QueryState>
      </View>
      <ChatComposer chat={chat} city={city} />
      <CityPickerSheet
        isOpen={isPickingCity}
        suggestions={suggestions}
        onSelect={selectCity}
        onClose={() => setIsPickingCity(false)}
      />
    </Screen>
  );
}
