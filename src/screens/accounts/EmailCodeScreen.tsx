import { EMAIL_CODE_LIFETIME_MINUTES, type EmailCodeVerification } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { EmailCodeForm } from '@/components/accounts/EmailCodeForm';
import { EmailRequestForm } from '@/components/accounts/EmailRequestForm';
import { FormIntroduction } from '@/components/accounts/FormIntroduction';
import { Button, FormScreen, ScreenHeader, showToast } from '@/components/ui';
import type { SignedOutScreenProps } from '@/navigation/signedOutTypes';
import { requestEmailCode } from '@/services/accounts/signIn';

function announceRevocation({ hasRevokedCredentials }: EmailCodeVerification): void {
  if (!hasRevokedCredentials) return;
  showToast(
    "This email wasn't verified, so its old password no longer works. Set a new one in Settings.",
  );
}

export function EmailCodeScreen({ route }: SignedOutScreenProps<'EmailCode'>): ReactElement {
  const [{ email, isSent }, setRequest] = useState({ email: route.params.email, isSent: false });
  return (
    <FormScreen header={<ScreenHeader title="Sign in with a code" />}>
      {isSent ? (
        <>
          <FormIntroduction
            icon="mail-open"
            title="Check your email"
            message={`We sent a code to ${email}. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`}
          />
          <EmailCodeForm email={email} submitLabel="Continue" onVerified={announceRevocation} />
          <Button
            label="Use another email"
            variant="text"
            size="medium"
            className="-mt-4"
            onPress={() => setRequest({ email, isSent: false })}
          />
        </>
      ) : (
        <>
          <FormIntroduction
            icon="key"
            title="No password needed"
            message="We'll email you a code. If you're new, it creates your account too."
          />
          <EmailRequestForm
            initialEmail={email}
            submitLabel="Send code"
            requestEmail={requestEmailCode}
            onSent={(recipient) => setRequest({ email: recipient, isSent: true })}
          />
        </>
      )}
    </FormScreen>
  );
}
