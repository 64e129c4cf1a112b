import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { UploadQueueRunner } from '@/components/media/UploadQueueRunner';
import { OfflineSync } from '@/components/offline/OfflineSync';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useNavigationTheme } from '@/hooks/ui/useNavigationTheme';

import { createLinking } from './linking';
import { navigationRef } from './navigationRef';
import { stackRoutes } from './stackRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function SignedInNavigator(): ReactElement {
  const { linkOrigin } = useDependencies();
  const linking = useMemo(() => createLinking(linkOrigin), [linkOrigin]);
  const theme = useNavigationTheme();
  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={theme}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {stackRoutes.map(({ name, screen, options }) => (
            <Stack.Screen key={name} name={name} component={screen} options={options} />
          ))}
        </Stack.Navigator>
      </BottomSheetModalProvider>
      <UploadQueueRunner />
      <OfflineSync />
    </NavigationContainer>
  );
}
