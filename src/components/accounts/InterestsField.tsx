import { CATEGORY_LABELS, INTERESTS, type Interest, type Profile } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import {
  CATEGORY_ICONS,
  Field,
  FieldError,
  IconDisc,
  playHaptic,
  Text,
  Touchable,
} from '@/components/ui';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';

const LABEL = 'What do you travel for?';

interface InterestOptionProps {
  interest: Interest;
  isSelected: boolean;
  onPress: () => void;
}

function InterestOption({ interest, isSelected, onPress }: InterestOptionProps): ReactElement {
  // The padding offsets the thicker border, so selecting moves nothing.
  const frameClasses = isSelected
    ? 'border-2 border-primary bg-primary-wash p-[9px]'
    : 'border border-border bg-surface p-2.5';
  const isLargeText = useIsLargeText();
  return (
    <View className={`p-1 ${isLargeText ? 'w-full' : 'w-1/2'}`}>
      <Touchable
        role="checkbox"
        aria-label={CATEGORY_LABELS[interest]}
        aria-checked={isSelected}
        onPress={onPress}
        className={`min-h-16 grow flex-row items-center gap-2 rounded-xl ${frameClasses}`}
      >
        <IconDisc icon={CATEGORY_ICONS[interest]} accent={interest} />
        <Text variant="label" className="flex-1">
          {CATEGORY_LABELS[interest]}
        </Text>
      </Touchable>
    </View>
  );
}

export function InterestsField({ control }: { control: Control<Profile> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'interests' });
  const interests = field.value;

  function toggleInterest(toggled: Interest): void {
    playHaptic('selection');
    field.onChange(
      interests.includes(toggled)
        ? interests.filter((interest) => interest !== toggled)
        : [...interests, toggled],
    );
  }

  // The error precedes the options, because their end is off screen on a small phone.
  return (
    <Field label={LABEL}>
      <FieldError message={fieldState.error?.message} />
      <View role="group" aria-label={LABEL} className="-m-1 flex-row flex-wrap">
        {INTERESTS.map((interest) => (
          <InterestOption
            key={interest}
            interest={interest}
            isSelected={interests.includes(interest)}
            onPress={() => toggleInterest(interest)}
          />
        ))}
      </View>
    </Field>
  );
}
