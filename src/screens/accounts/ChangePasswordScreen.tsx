import { zodResolver } from '@hookform/resolvers/zod';
import { newPasswordFormSchema } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { NEW_PASSWORD_FIELD_PROPS } from '@/components/accounts/credentialFieldProps';
import { FormIntroduction } from '@/components/accounts/FormIntroduction';
import { ReauthenticateSheet } from '@/components/accounts/ReauthenticateSheet';
import { SubmitError } from '@/components/accounts/SubmitError';
import { Button, FormScreen, FormTextField, ScreenHeader } from '@/components/ui';
import { useChangePassword } from '@/hooks/accounts/useChangePassword';
import type { ScreenProps } from '@/navigation/types';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: { password: '' },
  });
  const [isReauthenticating, setIsReauthenticating] = useState(false);
  const { mutate, error, isPending } = useChangePassword();
  const submitForm = handleSubmit(() => setIsReauthenticating(true));

  return (
    <FormScreen
      header={<ScreenHeader title="Password" />}
      footer={<Button label="Save password" isLoading={isPending} onPress={submitForm} />}
    >
      <FormIntroduction
        icon="key"
        title="Choose a new password"
        message="We'll ask you to confirm it's you. Your other devices will need to sign in again."
      />
      <FormTextField
        control={control}
        {...NEW_PASSWORD_FIELD_PROPS}
        label="New password"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitError error={error} onRetry={submitForm} />
      <ReauthenticateSheet
        isOpen={isReauthenticating}
        onClose={() => setIsReauthenticating(false)}
        onConfirmed={() => mutate(getValues('password'), { onSuccess: () => navigation.goBack() })}
      />
    </FormScreen>
  );
}
