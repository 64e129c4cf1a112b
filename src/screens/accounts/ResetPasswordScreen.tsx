import { useState, type ReactElement } from 'react';

import { EmailRequestForm } from '@/components/accounts/EmailRequestForm';
import { FormIntroduction } from '@/components/accounts/FormIntroduction';
import { Button, FormScreen, ScreenHeader } from '@/components/ui';
import type { SignedOutScreenProps } from '@/navigation/signedOutTypes';
import { requestPasswordReset } from '@/services/accounts/signIn';

export function ResetPasswordScreen({
  navigation,
  route,
}: SignedOutScreenProps<'ResetPassword'>): ReactElement {
  const [recipient, setRecipient] = useState<string | null>(null);
  return (
    <FormScreen header={<ScreenHeader title="Reset password" />}>
      {recipient ? (
        <>
          <FormIntroduction
            icon="mail-open"
            title="Check your email"
            message={`If ${recipient} has an account, a link to choose a new password is on its way.`}
          />
          <Button label="Back to sign in" onPress={navigation.goBack} />
        </>
      ) : (
        <>
          <FormIntroduction
            icon="lock-open"
            title="Forgot your password?"
            message="We'll email you a link to choose a new one."
          />
          <EmailRequestForm
            initialEmail={route.params.email}
            submitLabel="Send reset link"
            requestEmail={requestPasswordReset}
            onSent={setRecipient}
          />
        </>
      )}
    </FormScreen>
  );
}
