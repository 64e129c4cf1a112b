import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Divider, Text } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';
import { signInWithGoogle } from '@/services/accounts/signIn';

import { GoogleButton } from './GoogleButton';

const BUTTON_CLASSES = 'grow basis-36';

export function OtherSignInMethods({
  onEmailCodePress,
}: {
  onEmailCodePress: () => void;
}): ReactElement {
  const { backend } = useDependencies();
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Divider className="flex-1" />
        <Text variant="caption" tone="muted">
          or
        </Text>
        <Divider className="flex-1" />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <GoogleButton
          label="Google"
          className={BUTTON_CLASSES}
          onIdToken={(idToken) => signInWithGoogle(backend, idToken)}
        />
        <Button
          label="Email a code"
          variant="outline"
          icon="key-outline"
          className={BUTTON_CLASSES}
          onPress={onEmailCodePress}
        />
      </View>
    </>
  );
}
