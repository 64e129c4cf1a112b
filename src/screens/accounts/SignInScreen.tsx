import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { signInFormSchema } from '@wayleaf/domain';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  EMAIL_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
} from '@/components/accounts/credentialFieldProps';
import { OtherSignInMethods } from '@/components/accounts/OtherSignInMethods';
import { SignInArtwork } from '@/components/accounts/SignInArtwork';
import { SubmitError } from '@/components/accounts/SubmitError';
import { Button, FormTextField, Screen, Text } from '@/components/ui';
import { useBackendMutation } from '@/hooks/common/useBackendMutation';
import type { SignedOutScreenProps } from '@/navigation/signedOutTypes';
import { signInWithPassword } from '@/services/accounts/signIn';

/** Keeps the password field and the Sign in button above the keyboard while the email is typed. */
const KEYBOARD_CLEARANCE = 190;

export function SignInScreen({ navigation }: SignedOutScreenProps<'SignIn'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useBackendMutation(signInWithPassword);
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));
  const openScreen = (name: 'SignUp' | 'ResetPassword' | 'EmailCode'): void =>
    navigation.navigate(name, { email: getValues('email') });

  return (
    <Screen background="surface">
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
      >
        <SignInArtwork />
        <View className="-mt-6 gap-3 rounded-t-3xl bg-surface px-5 pb-4 pt-6">
          <FormTextField
            control={control}
            {...EMAIL_FIELD_PROPS}
            isLabelHidden
            placeholder="Email"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <FormTextField
            control={control}
            {...PASSWORD_FIELD_PROPS}
            isLabelHidden
            placeholder="Password"
            returnKeyType="go"
            onSubmitEditing={() => submitForm()}
          />
          <Button
            label="Forgot password?"
            variant="text"
            size="medium"
            className="-my-3 self-end"
            onPress={() => openScreen('ResetPassword')}
          />
          <SubmitError error={signIn.error} onRetry={submitForm} />
          <Button label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />
          <OtherSignInMethods onEmailCodePress={() => openScreen('EmailCode')} />
          <View className="flex-row flex-wrap items-center justify-center">
            <Text variant="secondary" tone="muted">
              New here?
            </Text>
            <Button
              label="Create an account"
              variant="text"
              size="medium"
              onPress={() => openScreen('SignUp')}
            />
          </View>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
