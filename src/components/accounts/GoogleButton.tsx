import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, showRetryToast } from '@/components/ui';
import type { GoogleSignIn } from '@/device/googleSignIn';
import { useDependencies } from '@/hooks/common/useDependencies';
import { requestGoogleIdToken } from '@/services/accounts/googleIdToken';

interface GoogleButtonProps {
  label: string;
  /** Not called when the user cancels. */
  onIdToken: (idToken: string) => Promise<void>;
  className?: string;
}

/** Renders nothing when Google sign-in is not configured. */
export function GoogleButton({ onIdToken, ...props }: GoogleButtonProps): ReactElement | null {
  const { googleSignIn } = useDependencies().device;
  const { mutate, isPending } = useMutation({
    async mutationFn(device: GoogleSignIn) {
      const idToken = await requestGoogleIdToken(device);
      if (idToken) await onIdToken(idToken);
    },
    onError: (error, device): void => showRetryToast(error, () => mutate(device)),
  });
  if (!googleSignIn) return null;
  return (
    <Button
      variant="outline"
      icon="logo-google"
      isLoading={isPending}
      onPress={() => mutate(googleSignIn)}
      {...props}
    />
  );
}
