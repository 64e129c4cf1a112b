import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SignOutButton } from '@/components/accounts/SignOutButton';
import { ErrorState, FormScreen, Logo, Spinner } from '@/components/ui';

interface AccountLoadingScreenProps {
  /** Null while loading. */
  error: Error | null;
  onRetry: () => void;
}

export function AccountLoadingScreen({ error, onRetry }: AccountLoadingScreenProps): ReactElement {
  return (
    <FormScreen>
      {error ? (
        <>
          <ErrorState error={error} onRetry={onRetry} />
          <SignOutButton variant="text" size="medium" />
        </>
      ) : (
        <View className="grow items-center justify-center gap-6">
          <Logo size={72} />
          <Spinner label="Loading your account" />
        </View>
      )}
    </FormScreen>
  );
}
