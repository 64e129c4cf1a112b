import { zodResolver } from '@hookform/resolvers/zod';
import { signUpFormSchema } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import {
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from '@/components/accounts/credentialFieldProps';
import { FormIntroduction } from '@/components/accounts/FormIntroduction';
import { LegalLinks } from '@/components/accounts/LegalLinks';
import { SubmitError } from '@/components/accounts/SubmitError';
import {
  Button,
  Checkbox,
  FieldError,
  FormScreen,
  FormTextField,
  ScreenHeader,
} from '@/components/ui';
import { useSignUp } from '@/hooks/accounts/useSignUp';
import type { SignedOutScreenProps } from '@/navigation/signedOutTypes';

export function SignUpScreen({ route }: SignedOutScreenProps<'SignUp'>): ReactElement {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: { email: route.params.email, password: '', hasAcceptedTerms: false },
  });
  const terms = useController({ control, name: 'hasAcceptedTerms' });
  const signUp = useSignUp();
  const submitForm = handleSubmit((credentials) => signUp.mutate(credentials));

  return (
    <FormScreen
      header={<ScreenHeader title="Create an account" />}
      footer={
        <>
          <SubmitError error={signUp.error} onRetry={submitForm} />
          <Button label="Create account" isLoading={signUp.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormIntroduction
        title="Start your travel map"
        message="Wayleaf is free, with no ads and no paid rankings."
      />
      <FormTextField
        control={control}
        {...EMAIL_FIELD_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField control={control} {...NEW_PASSWORD_FIELD_PROPS} returnKeyType="done" />
      <View className="gap-1">
        <Checkbox
          label="I accept the community terms and the privacy notice"
          isChecked={terms.field.value}
          onChange={terms.field.onChange}
        />
        <FieldError message={terms.fieldState.error?.message} />
        <LegalLinks />
      </View>
    </FormScreen>
  );
}
