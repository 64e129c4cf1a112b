import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import {
  EMAIL_CODE_LENGTH,
  emailCodeFormSchema,
  type EmailCodeVerification,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormTextField, showErrorToast, showToast } from '@/components/ui';
import { useBackendMutation } from '@/hooks/common/useBackendMutation';
import { useDependencies } from '@/hooks/common/useDependencies';
import { requestEmailCode, signInWithEmailCode } from '@/services/accounts/signIn';

import { SubmitError } from './SubmitError';

interface EmailCodeFormProps {
  /** The address to which a code has already been sent. */
  email: string;
  submitLabel: string;
  onVerified: (verification: EmailCodeVerification) => void;
}

export function EmailCodeForm({
  email,
  submitLabel,
  onVerified,
}: EmailCodeFormProps): ReactElement {
  const { backend } = useDependencies();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(emailCodeFormSchema),
    defaultValues: { code: '' },
  });
  const verification = useBackendMutation(
    (_, code: string) => signInWithEmailCode(backend, email, code),
    onVerified,
  );
  const resend = useMutation({
    mutationFn: () => requestEmailCode(backend, email),
    onSuccess() {
      reset();
      verification.reset();
      showToast('We sent you a new code');
    },
    onError: showErrorToast,
  });
  const submitForm = handleSubmit(({ code }) => verification.mutate(code));

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={`${EMAIL_CODE_LENGTH}-digit code`}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitError error={verification.error} onRetry={submitForm} />
      <Button label={submitLabel} isLoading={verification.isPending} onPress={submitForm} />
      <Button
        label="Send a new code"
        variant="text"
        size="medium"
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </>
  );
}
