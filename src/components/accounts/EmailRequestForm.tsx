import { zodResolver } from '@hookform/resolvers/zod';
import { emailFormSchema } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormTextField } from '@/components/ui';
import { useBackendMutation } from '@/hooks/common/useBackendMutation';
import type { Backend } from '@/services/common/backend';

import { EMAIL_FIELD_PROPS } from './credentialFieldProps';
import { SubmitError } from './SubmitError';

interface EmailRequestFormProps {
  initialEmail: string;
  submitLabel: string;
  requestEmail: (backend: Backend, email: string) => Promise<void>;
  onSent: (email: string) => void;
}

/** Asks for an address and has the server send an email to it. */
export function EmailRequestForm({
  initialEmail,
  submitLabel,
  requestEmail,
  onSent,
}: EmailRequestFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const request = useBackendMutation(requestEmail, (_, email) => onSent(email));
  const submitForm = handleSubmit(({ email }) => request.mutate(email));

  return (
    <>
      <FormTextField
        control={control}
        {...EMAIL_FIELD_PROPS}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitError error={request.error} onRetry={submitForm} />
      <Button label={submitLabel} isLoading={request.isPending} onPress={submitForm} />
    </>
  );
}
