import { useNavigation } from '@react-navigation/native';
import { questionTextSchema, SUGGESTED_QUESTIONS, type CitySummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomBar, Chip, ChipRow, IconButton, TextField } from '@/components/ui';
import type { AssistantChat } from '@/hooks/assistant/useAssistantChat';

import { QuestionErrorBanner } from './QuestionErrorBanner';

interface ChatComposerProps {
  chat: AssistantChat;
  city: CitySummary;
}

export function ChatComposer({ chat, city }: ChatComposerProps): ReactElement {
  const navigation = useNavigation();
  const { draft, error, pendingRequest } = chat;
  const isEmpty = draft.trim() === '';
  const validation = questionTextSchema.safeParse(draft);
  const submitDraft = (): void => {
    if (validation.success) chat.askQuestion(draft);
  };

  return (
    <BottomBar>
      {error && <QuestionErrorBanner error={error} onRetry={chat.retryQuestion} />}
      {isEmpty && (
        <ChipRow className="-mx-4 -my-1">
          <Chip
            label="Build itinerary"
            icon="sparkles-outline"
            onPress={() => navigation.navigate('BuildItinerary', { city })}
          />
          {SUGGESTED_QUESTIONS.map((text) => (
            <Chip
              key={text}
              label={text}
              isDisabled={pendingRequest !== null}
              onPress={() => chat.askQuestion(text)}
            />
          ))}
        </ChipRow>
      )}
      <View className="flex-row items-start gap-2">
        <TextField
          label="Your question"
          isLabelHidden
          shape="pill"
          placeholder={`Ask about ${city.name}`}
          value={draft}
          error={isEmpty ? undefined : validation.error?.issues[0].message}
          returnKeyType="send"
          submitBehavior="submit"
          className="flex-1"
          onChangeText={chat.setDraft}
          onSubmitEditing={submitDraft}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          className="mt-0.5"
          isDisabled={!validation.success || pendingRequest !== null}
          onPress={submitDraft}
        />
      </View>
    </BottomBar>
  );
}
