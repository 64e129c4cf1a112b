import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useSendVerificationEmail } from '@/hooks/accounts/useSendVerificationEmail';
import { useSignInDetails } from '@/hooks/accounts/useSignInDetails';

export function VerifyEmailBanner(): ReactElement | null {
  const { email, isEmailVerified } = useSignInDetails();
  const { mutate, isPending } = useSendVerificationEmail();
  if (isEmailVerified) return null;
  return (
    <Banner
      icon="mail-unread-outline"
      title="Verify your email"
      message={isPending ? 'Sending a new link…' : `Open the link we sent to ${email}.`}
      action={isPending ? undefined : { label: 'Resend', onPress: mutate }}
    />
  );
}
