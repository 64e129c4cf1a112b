import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { User } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import type { OnboardingChoice } from '@/hooks/accounts/useOnboardingStatus';
import { ImportOfferScreen } from '@/screens/accounts/ImportOfferScreen';
import { LegalScreen } from '@/screens/accounts/LegalScreen';
import { ProfileSetupScreen } from '@/screens/accounts/ProfileSetupScreen';

import { GateContainer } from './GateContainer';
import type { RootStackParams } from './types';

type OnboardingParams = Pick<RootStackParams, 'Legal'> & {
  ProfileSetup: undefined;
  ImportOffer: undefined;
};

const Stack = createNativeStackNavigator<OnboardingParams>();

interface OnboardingNavigatorProps {
  user: User;
  onFinish: (choice: OnboardingChoice) => void;
}

export function OnboardingNavigator({ user, onFinish }: OnboardingNavigatorProps): ReactElement {
  return (
    <GateContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {user.username ? (
          <Stack.Screen name="ImportOffer">
            {() => <ImportOfferScreen homeCountry={user.homeCountry} onChoose={onFinish} />}
          </Stack.Screen>
        ) : (
          <>
            <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
            <Stack.Screen name="Legal" component={LegalScreen} />
          </>
        )}
      </Stack.Navigator>
    </GateContainer>
  );
}
