import {
  appendPromptOpening,
  INSIGHT_BODY_MAX_LENGTH,
  listWritingPrompts,
  type WritingPrompt,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow, FormTextField } from '@/components/ui';
import type { InsightForm } from '@/hooks/compose/useInsightForm';

export function StoryField({ form }: { form: InsightForm }): ReactElement {
  const { control, getValues, setValue, setFocus } = form;
  const category = useWatch({ control, name: 'category' });

  function startAnswer(prompt: WritingPrompt): void {
    setValue('body', appendPromptOpening(getValues('body'), prompt));
    setFocus('body');
  }

  return (
    <View className="gap-1">
      <FormTextField
        control={control}
        name="body"
        label="Your story"
        placeholder="What would you tell a friend who is going?"
        characterLimit={INSIGHT_BODY_MAX_LENGTH}
        multiline
      />
      <ChipRow key={category} className="-mx-4">
        {listWritingPrompts(category).map((prompt) => (
          <Chip
            key={prompt.question}
            label={prompt.question}
            variant="tinted"
            onPress={() => startAnswer(prompt)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
