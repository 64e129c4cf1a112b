import { findCountry } from '@wayleaf/domain';
import { useLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DeleteAccountButton } from '@/components/accountData/DeleteAccountButton';
import { FormIntroduction } from '@/components/accounts/FormIntroduction';
import { HomeCountryField } from '@/components/accounts/HomeCountryField';
import { InterestsField } from '@/components/accounts/InterestsField';
import { LegalLinks } from '@/components/accounts/LegalLinks';
import { OnboardingProgress } from '@/components/accounts/OnboardingProgress';
import { UsernameField } from '@/components/accounts/UsernameField';
import { Button, FormScreen, Text } from '@/components/ui';
import { useProfileForm } from '@/hooks/accounts/useProfileForm';
import { useSignOut } from '@/hooks/accounts/useSignOut';

export function ProfileSetupScreen(): ReactElement {
  const [{ regionCode }] = useLocales();
  const signOut = useSignOut();
  const homeCountry = findCountry(regionCode ?? '')?.code ?? '';
  const { control, isSaving, submitForm } = useProfileForm({
    defaultValues: { username: '', bio: '', homeCountry, interests: [] },
  });

  return (
    <FormScreen
      footer={
        <>
          <Text variant="caption" tone="muted" className="text-center">
            By continuing, you accept the community terms and the privacy notice.
          </Text>
          <Button label="Continue" isLoading={isSaving} onPress={submitForm} />
        </>
      }
    >
      <OnboardingProgress stepNumber={1} />
      <FormIntroduction title="Set up your profile" message="This shapes your map and your feed." />
      <UsernameField control={control} />
      <HomeCountryField control={control} />
      <InterestsField control={control} />
      <View>
        <LegalLinks />
        <Button label="Use another account" variant="text" size="medium" onPress={signOut} />
        <DeleteAccountButton
          label="Delete account"
          variant="text"
          size="medium"
          confirmationMessage="Your sign-in and email address will be erased. You can sign up again at any time."
        />
      </View>
    </FormScreen>
  );
}
