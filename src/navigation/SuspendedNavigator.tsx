import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DeleteAccountScreen } from '@/screens/accountData/DeleteAccountScreen';
import { ExportDataScreen } from '@/screens/accountData/ExportDataScreen';
import { LegalScreen } from '@/screens/accounts/LegalScreen';
import { SuspendedScreen } from '@/screens/accounts/SuspendedScreen';

import { GateContainer } from './GateContainer';
import type { RootStackParams } from './types';

const Stack = createNativeStackNavigator<RootStackParams & { Suspended: undefined }>();

export function SuspendedNavigator(): ReactElement {
  return (
    <GateContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Suspended" component={SuspendedScreen} />
        <Stack.Screen name="ExportData" component={ExportDataScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </GateContainer>
  );
}
