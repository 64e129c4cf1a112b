import { createRef, useImperativeHandle, useState, type ReactElement } from 'react';
import { Modal, Pressable, Text, View } from 'react-native';

import type { GoogleAuthorization, GoogleSignIn } from '@/device/googleSignIn';

import { TEST_LOGINS } from '../testLogins';
import { createGoogleAuthorization } from './googleIdToken';

const ACCOUNT_EMAILS = [TEST_LOGINS.traveler.email, TEST_LOGINS.newUser.email, 'sam@example.test'];

const chooserRef = createRef<GoogleSignIn>();

export const googleSignInStandIn: GoogleSignIn = {
  authorize() {
    if (!chooserRef.current) throw new Error('GoogleAccountChooser is not mounted.');
    return chooserRef.current.authorize();
  },
};

interface PendingRequest {
  resolve: (authorization: GoogleAuthorization | null) => void;
  reject: (error: Error) => void;
}

function ChooserRow({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 justify-center border-t border-[gainsboro] px-5 active:opacity-60"
    >
      <Text className="text-base">{label}</Text>
    </Pressable>
  );
}

/** Replaces Google's own page, so it does not use the app's theme. Mount it beside the app. */
export function GoogleAccountChooser(): ReactElement | null {
  const [request, setRequest] = useState<PendingRequest | null>(null);
  useImperativeHandle(chooserRef, () => ({
    authorize: () =>
      new Promise<GoogleAuthorization | null>((resolve, reject) =>
        setRequest({ resolve, reject }),
      ).finally(() => setRequest(null)),
  }));
  if (!request) return null;

  return (
    <Modal transparent aria-label="Google accounts" onRequestClose={() => request.resolve(null)}>
      <View className="flex-1 justify-center bg-[#0008] p-6">
        <View className="overflow-hidden rounded-2xl bg-[#fff]">
          <Text role="heading" className="p-5 text-lg">
            Choose a test Google account
          </Text>
          {ACCOUNT_EMAILS.map((email) => (
            <ChooserRow
              key={email}
              label={email}
              onPress={() => request.resolve(createGoogleAuthorization(email))}
            />
          ))}
          <ChooserRow
            label="Simulate a failure"
            onPress={() => request.reject(new Error('Simulated Google sign-in failure.'))}
          />
          <ChooserRow label="Cancel" onPress={() => request.resolve(null)} />
        </View>
      </View>
    </Modal>
  );
}
