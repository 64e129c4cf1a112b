import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { GoogleSignIn } from '@/device/googleSignIn';

export interface GoogleClientIds {
  iosClientId: string;
  androidClientId: string;
}

/** Uses the authorization code flow with PKCE, which Google requires of installed apps. */
export function createPhoneGoogleSignIn(clientIds: GoogleClientIds): GoogleSignIn {
  const [clientId, applicationId] =
    Platform.OS === 'ios'
      ? [clientIds.iosClientId, Constants.expoConfig?.ios?.bundleIdentifier]
      : [clientIds.androidClientId, Constants.expoConfig?.android?.package];
  const redirectUri = `${applicationId}:/oauthredirect`;

  return {
    async authorize() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.error?.code !== 'access_denied') {
        throw new Error(`Google authorization failed with code=${result.error?.code}.`);
      }
      if (result.type !== 'success') return null;

      const extraParams = { code_verifier: request.codeVerifier ?? '' };
      const exchange = { clientId, redirectUri, code: result.params.code, extraParams };
      return {
        async fetchIdToken() {
          const { idToken } = await exchangeCodeAsync(exchange, discovery);
          if (!idToken) throw new Error("Google's token response has no id_token.");
          return idToken;
        },
      };
    },
  };
}
