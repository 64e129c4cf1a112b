import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { GoogleSignIn } from '@/device/googleSignIn';
import { AppError } from '@/services/common/errors';
import { sendRequest } from '@/services/common/request';

export interface GoogleClientIds {
  iosClientId: string;
  androidClientId: string;
}

function createGoogleError(reason: string): AppError {
  return new AppError('google-sign-in', `Google sign-in failed: ${reason}.`, {
    userMessage: "Google couldn't sign you in. Try again, or use your email.",
  });
}

/** Uses the authorization code flow with PKCE, which Google requires of installed apps. */
export function createPhoneGoogleSignIn(clientIds: GoogleClientIds): GoogleSignIn {
  const [clientId, applicationId] =
    Platform.OS === 'ios'
      ? [clientIds.iosClientId, Constants.expoConfig?.ios?.bundleIdentifier]
      : [clientIds.androidClientId, Constants.expoConfig?.android?.package];
  const redirectUri = `${applicationId}:/oauthredirect`;

  return {
    async requestIdToken() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.error?.code !== 'access_denied') {
        throw createGoogleError(`code=${result.error?.code}`);
      }
      if (result.type !== 'success') return null;

      const extraParams = { code_verifier: request.codeVerifier ?? '' };
      const { idToken } = await sendRequest(() =>
        exchangeCodeAsync(
          { clientId, redirectUri, code: result.params.code, extraParams },
          discovery,
        ),
      );
      if (!idToken) throw createGoogleError('the token response has no id_token');
      return idToken;
    },
  };
}
