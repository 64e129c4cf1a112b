import { useState, type ReactElement } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { SessionProvider } from '@/components/app/SessionProvider';
import { UiProvider } from '@/components/ui/UiProvider';
import type { AppDependencies } from '@/config/dependencies';
import { DependenciesContext } from '@/hooks/common/useDependencies';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createStore } from '@/store/createStore';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [store] = useState(createStore);
  return (
    <DependenciesContext value={dependencies}>
      <StoreProvider store={store}>
        <UiProvider>
          <SessionProvider>
            <RootNavigator />
          </SessionProvider>
        </UiProvider>
      </StoreProvider>
    </DependenciesContext>
  );
}
