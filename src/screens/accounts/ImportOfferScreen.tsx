import { getCountryRegion } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormIntroduction } from '@/components/accounts/FormIntroduction';
import { OnboardingProgress } from '@/components/accounts/OnboardingProgress';
import { WorldOverview } from '@/components/geo/WorldOverview';
import { Button, FormScreen, ListRow } from '@/components/ui';
import type { OnboardingChoice } from '@/hooks/accounts/useOnboardingStatus';

const BENEFITS = [
  {
    icon: 'images',
    accent: 'art',
    title: 'Pick your photos',
    subtitle: 'Wayleaf reads when and where each one was taken.',
  },
  {
    icon: 'map',
    accent: 'localEvents',
    title: 'Get your trips back',
    subtitle: 'Named, dated and pinned on your map in seconds.',
  },
  {
    icon: 'lock-closed',
    accent: 'primary',
    title: 'Private from the start',
    subtitle: 'Only you see a trip until you make it public.',
  },
] as const;

interface ImportOfferScreenProps {
  homeCountry: string;
  onChoose: (choice: OnboardingChoice) => void;
}

export function ImportOfferScreen({ homeCountry, onChoose }: ImportOfferScreenProps): ReactElement {
  return (
    <FormScreen
      footer={
        <>
          <Button label="Import photos" icon="images-outline" onPress={() => onChoose('import')} />
          <Button
            label="Skip for now"
            variant="text"
            size="medium"
            onPress={() => onChoose('skip')}
          />
        </>
      }
    >
      <OnboardingProgress stepNumber={2} />
      <FormIntroduction
        title="Fill in your map"
        message="Start from home. Your photos show where you've been."
      />
      <View className="rounded-2xl bg-map-overview px-2 py-6">
        <WorldOverview countryCodes={[homeCountry]} cities={[getCountryRegion(homeCountry)]} />
      </View>
      <View className="gap-1">
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} isPadded={false} />
        ))}
      </View>
    </FormScreen>
  );
}
