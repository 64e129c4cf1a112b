import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { UiProvider } from '@/components/ui/UiProvider';
import { DependenciesContext } from '@/hooks/common/useDependencies';
import { createQueryClient } from '@/services/common/queryClient';

import { AccessExplainer } from './AccessExplainer';

const queryClient = createQueryClient();
afterEach(() => queryClient.clear());

test("denied access offers a button that opens the system's settings", async () => {
  const photoLibrary = { openSettings: jest.fn(), getAccess: async () => 'denied' };
  render(
    <DependenciesContext value={{ device: { photoLibrary } }}>
      <QueryClientProvider client={queryClient}>
        <UiProvider>
          <NavigationContainer>
            <AccessExplainer access="denied" onPickFiles={jest.fn()} />
          </NavigationContainer>
        </UiProvider>
      </QueryClientProvider>
    </DependenciesContext>,
  );
  await screen.findByText('Photo access is off');

  await userEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  await waitFor(() => expect(photoLibrary.openSettings).toHaveBeenCalledTimes(1));
});
