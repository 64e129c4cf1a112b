import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { usePendingLinks } from '@/hooks/accounts/usePendingLinks';
import { EmailCodeScreen } from '@/screens/accounts/EmailCodeScreen';
import { LegalScreen } from '@/screens/accounts/LegalScreen';
import { ResetPasswordScreen } from '@/screens/accounts/ResetPasswordScreen';
import { SignInScreen } from '@/screens/accounts/SignInScreen';
import { SignUpScreen } from '@/screens/accounts/SignUpScreen';

import { GateContainer } from './GateContainer';
import type { SignedOutParams } from './signedOutTypes';

const Stack = createNativeStackNavigator<SignedOutParams>();

export function SignedOutNavigator(): ReactElement {
  usePendingLinks();
  return (
    <GateContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </GateContainer>
  );
}
