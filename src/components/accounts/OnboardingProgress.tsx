import type { ReactElement } from 'react';
import { View } from 'react-native';

const STEP_NUMBERS = [1, 2];

export function OnboardingProgress({ stepNumber }: { stepNumber: number }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
      className="flex-row gap-2"
    >
      {STEP_NUMBERS.map((number) => (
        <View
          key={number}
          className={`h-1 flex-1 rounded-full ${number <= stepNumber ? 'bg-primary' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}
