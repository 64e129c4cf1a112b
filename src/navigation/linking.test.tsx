import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking, View } from 'react-native';

import { createLinking } from './linking';

jest.mock('./stackRoutes', () => ({
  stackRoutes: [{ name: 'TripDetail', path: 'trips/:tripId' }],
}));

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

async function launchApp(url) {
  getLinkingURL.mockReturnValue(url);
  render(
    <NavigationContainer ref={navigation} linking={createLinking('https://wayleaf.test')}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={View} />
        <Stack.Screen name="TripDetail" component={View} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => {});
}

function openLink(url) {
  const [, notifyListener] = Linking.addEventListener.mock.lastCall;
  act(() => notifyListener({ url }));
}

const listScreens = () =>
  navigation.getRootState().routes.map(({ name, params }) => params?.tripId ?? name);

test.each(['https://wayleaf.test/trips/lisbon', 'wayleaf://trips/lisbon'])(
  'opens the launch link %s above the tabs',
  async (url) => {
    await launchApp(url);
    expect(listScreens()).toEqual(['Tabs', 'lisbon']);
  },
);

test('opens a link above an open screen of the same type', async () => {
  await launchApp('wayleaf://trips/lisbon');
  openLink('https://wayleaf.test/trips/rome');
  expect(listScreens()).toEqual(['Tabs', 'lisbon', 'rome']);
});

test.each(['app.wayleaf.mobile:/oauthredirect?code=abc', 'wayleaf://', 'wayleaf://unknown/1'])(
  'stays on the screen for the URL %s',
  async (url) => {
    await launchApp(null);
    openLink(url);
    expect(listScreens()).toEqual(['Tabs']);
  },
);
