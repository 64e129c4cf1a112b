import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, View } from 'react-native';

import {
  BackButton,
  BottomBar,
  Button,
  ConfirmDialog,
  PagedList,
  QueryState,
  Sheet,
  showToast,
  Text,
} from '@/components/ui';
import { UiProvider } from '@/components/ui/UiProvider';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useThemePreference } from '@/hooks/ui/useThemePreference';
import { AppError } from '@/services/common/errors';

const OFFLINE_ERROR = new AppError('offline', 'The device is offline.');

function renderUi(element) {
  render(
    <UiProvider>
      <BottomSheetModalProvider>{element}</BottomSheetModalProvider>
    </UiProvider>,
  );
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => AsyncStorage.clear());

describe('theme', () => {
  function ThemeSample() {
    const { setPreference } = useThemePreference();
    return (
      <View testID="surface" className="bg-surface">
        <Button label="Dark" onPress={() => setPreference('dark')} />
      </View>
    );
  }

  test('colour classes follow a change of preference', async () => {
    renderUi(<ThemeSample />);
    await pressButton('Dark');
    await waitFor(() =>
      expect(screen.getByTestId('surface')).toHaveStyle({ backgroundColor: '#141D1A' }),
    );
  });

  test('the preference survives a restart', async () => {
    renderUi(<ThemeSample />);
    await pressButton('Dark');
    screen.unmount();
    renderUi(<ThemeSample />);
    expect(await screen.findByTestId('surface')).toHaveStyle({ backgroundColor: '#141D1A' });
  });
});

describe('Sheet', () => {
  function SheetSample(props) {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Sample" {...props}>
        <Text>Content</Text>
      </Sheet>
    );
  }

  test('closes on Android back', async () => {
    renderUi(<SheetSample />);
    await screen.findByText('Content');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await waitFor(() => expect(screen.queryByText('Content')).toBeNull());
  });

  test('asks before closing with unsaved changes', async () => {
    renderUi(<SheetSample hasUnsavedChanges />);
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});

describe('QueryState', () => {
  const renderQuery = (query) =>
    renderUi(
      <QueryState query={query} empty={<Text>No trips</Text>}>
        {(names) => <Text>{names.join()}</Text>}
      </QueryState>,
    );

  test('shows the empty state for an empty list', async () => {
    renderQuery({ data: [] });
    expect(await screen.findByText('No trips')).toBeOnTheScreen();
  });

  test('retries a failed first load', async () => {
    const refetch = jest.fn();
    renderQuery({ error: new Error('Request failed.'), refetch });
    await pressButton('Retry');
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('keeps cached content below the offline banner', async () => {
    renderQuery({ data: ['Lisbon'], error: OFFLINE_ERROR });
    await screen.findByText("You're offline.");
    expect(screen.getByText('Lisbon')).toBeOnTheScreen();
  });
});

describe('PagedList', () => {
  const createQuery = (fields) => ({
    data: [{ id: 'Lisbon' }],
    hasNextPage: true,
    loadNextPage: jest.fn(),
    ...fields,
  });
  const renderItem = ({ item }) => <Text>{item.id}</Text>;

  test('retries a failed page from its footer', async () => {
    const query = createQuery({ error: OFFLINE_ERROR, isFetchNextPageError: true });
    renderUi(<PagedList query={query} renderItem={renderItem} />);
    await pressButton('Load more');
    expect(query.loadNextPage).toHaveBeenCalledTimes(1);
  });

  test('loads the next page when a filter removes every loaded row', async () => {
    const query = createQuery();
    renderUi(<PagedList query={query} items={[]} renderItem={renderItem} />);
    await waitFor(() => expect(query.loadNextPage).toHaveBeenCalled());
  });
});

describe('useDiscardGuard', () => {
  const Stack = createNativeStackNavigator();
  const navigationRef = createNavigationContainerRef();

  function Form({ navigation }) {
    const { discardDialogProps, allowLeaving } = useDiscardGuard(true);
    const save = () => {
      allowLeaving();
      navigation.goBack();
    };
    return (
      <>
        <BackButton />
        <Button label="Save" onPress={save} />
        <ConfirmDialog {...discardDialogProps} />
      </>
    );
  }

  beforeEach(() =>
    renderUi(
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home">{() => null}</Stack.Screen>
          <Stack.Screen name="Form" component={Form} />
        </Stack.Navigator>
      </NavigationContainer>,
    ),
  );

  test.each([
    [['Back', 'Keep editing'], 'Form'],
    [['Back', 'Discard'], 'Home'],
    [['Save'], 'Home'],
  ])('pressing %j ends on %s', async (buttonNames, expectedRoute) => {
    for (const name of buttonNames) await pressButton(name);
    expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
  });
});

test('keeps toasts above a tall bottom bar', async () => {
  renderUi(
    <NavigationContainer>
      <BottomBar testID="bar" />
    </NavigationContainer>,
  );
  fireEvent(await screen.findByTestId('bar'), 'layout', {
    nativeEvent: { layout: { height: 190 } },
  });
  await waitFor(() => expect(screen.getByTestId('toast-area')).toHaveStyle({ bottom: 190 }));
});

test("runs a toast's action", async () => {
  const undo = jest.fn();
  const showUndoToast = () => showToast('Removed', { action: { label: 'Undo', onPress: undo } });
  renderUi(<Button label="Remove" onPress={showUndoToast} />);
  await pressButton('Remove');
  await pressButton('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
});

test('offers to start again after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function BrokenScreen() {
    throw new Error('Render failed.');
  }
  renderUi(<BrokenScreen />);
  expect(await screen.findByRole('button', { name: 'Start again' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
