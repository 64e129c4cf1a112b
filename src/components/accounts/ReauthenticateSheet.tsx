import { zodResolver } from '@hookform/resolvers/zod';
import { currentPasswordFormSchema } from '@wayleaf/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormTextField, Sheet, Text } from '@/components/ui';
import { useBackendMutation } from '@/hooks/common/useBackendMutation';
import { useDependencies } from '@/hooks/common/useDependencies';
import {
  getSignInDetails,
  reauthenticateWithGoogle,
  reauthenticateWithPassword,
} from '@/services/accounts/credentials';
import { requestEmailCode } from '@/services/accounts/signIn';

import { PASSWORD_FIELD_PROPS } from './credentialFieldProps';
import { EmailCodeForm } from './EmailCodeForm';
import { GoogleButton } from './GoogleButton';
import { SubmitError } from './SubmitError';

interface ConfirmationProps {
  onConfirmed: () => void;
}

function PasswordForm({ onConfirmed }: ConfirmationProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(currentPasswordFormSchema),
    defaultValues: { password: '' },
  });
  const { mutate, error, isPending } = useBackendMutation(reauthenticateWithPassword);
  const submitForm = handleSubmit(({ password }) => mutate(password, { onSuccess: onConfirmed }));
  return (
    <>
      <FormTextField
        control={control}
        {...PASSWORD_FIELD_PROPS}
        label="Current password"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitError error={error} onRetry={submitForm} />
      <Button label="Confirm" isLoading={isPending} onPress={submitForm} />
    </>
  );
}

function ReauthenticationMethods({ onConfirmed }: ConfirmationProps): ReactElement {
  const { backend } = useDependencies();
  const { email, hasPassword, hasGoogle } = getSignInDetails(backend);
  const codeRequest = useBackendMutation(requestEmailCode);
  const sendCode = (): void => codeRequest.mutate(email);

  if (codeRequest.isSuccess) {
    return (
      <>
        <Text tone="muted">Enter the code we sent to {email}.</Text>
        <EmailCodeForm email={email} submitLabel="Confirm" onVerified={onConfirmed} />
      </>
    );
  }
  return (
    <>
      <Text tone="muted">To keep your account safe, sign in again as {email}.</Text>
      {hasPassword && <PasswordForm onConfirmed={onConfirmed} />}
      {hasGoogle && (
        <GoogleButton
          label="Confirm with Google"
          onIdToken={(idToken) => reauthenticateWithGoogle(backend, idToken).then(onConfirmed)}
        />
      )}
      <SubmitError error={codeRequest.error} onRetry={sendCode} />
      <Button
        label="Email me a code"
        variant="outline"
        icon="key-outline"
        isLoading={codeRequest.isPending}
        onPress={sendCode}
      />
    </>
  );
}

interface ReauthenticateSheetProps extends ConfirmationProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Renews the ID token's `auth_time`, then calls `onClose` and `onConfirmed`. */
export function ReauthenticateSheet({
  isOpen,
  onClose,
  onConfirmed,
}: ReauthenticateSheetProps): ReactElement {
  // A reply that arrives after the user has closed the sheet must not start the guarded action.
  const isOpenRef = useRef(isOpen);
  useEffect(() => {
    isOpenRef.current = isOpen;
  }, [isOpen]);

  function handleConfirmed(): void {
    if (!isOpenRef.current) return;
    onClose();
    onConfirmed();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Confirm it's you">
      <ReauthenticationMethods onConfirmed={handleConfirmed} />
    </Sheet>
  );
}
