import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import type { GoogleSignIn } from '@/device/googleSignIn';
import { useDependencies } from '@/hooks/common/useDependencies';
import { requestGoogleIdToken } from '@/services/accounts/googleIdToken';

import { SubmitError } from './SubmitError';

interface GoogleButtonProps {
  label: string;
  /** Not called when the user cancels. */
  onIdToken: (idToken: string) => Promise<void>;
  className?: string;
}

/** Renders nothing when Google sign-in is not configured. */
export function GoogleButton({ onIdToken, ...props }: GoogleButtonProps): ReactElement | null {
  const { googleSignIn } = useDependencies().device;
  const { mutate, error, isPending } = useMutation({
    async mutationFn(device: GoogleSignIn) {
      const idToken = await requestGoogleIdToken(device);
      if (idToken) await onIdToken(idToken);
    },
  });
  if (!googleSignIn) return null;
  const startSignIn = (): void => mutate(googleSignIn);
  return (
    <>
      {error && (
        <View className="w-full">
          <SubmitError error={error} onRetry={startSignIn} />
        </View>
      )}
      <Button
        variant="outline"
        icon="logo-google"
        isLoading={isPending}
        onPress={startSignIn}
        {...props}
      />
    </>
  );
}
