import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { createPhoneDevice } from '@/device/phone/createPhoneDevice';
import { createPhoneGoogleSignIn } from '@/device/phone/googleSignIn';
import { createBackend } from '@/services/common/backend';
import { createS3MediaStore } from '@/services/media/s3MediaStore';

import type { AppConfig } from './appConfig';
import type { AppDependencies } from './dependencies';

export function createProductionDependencies(config: AppConfig): AppDependencies {
  const { GOOGLE_IOS_CLIENT_ID: iosClientId, GOOGLE_ANDROID_CLIENT_ID: androidClientId } = config;
  const backend = createBackend(
    {
      apiKey: config.FIREBASE_API_KEY,
      projectId: config.FIREBASE_PROJECT_ID,
      appId: config.FIREBASE_APP_ID,
    },
    getReactNativePersistence(AsyncStorage),
  );
  const device = createPhoneDevice({
    mapProvider: 'google',
    googleSignIn:
      iosClientId && androidClientId
        ? createPhoneGoogleSignIn({ iosClientId, androidClientId })
        : null,
  });
  const mediaStore = createS3MediaStore({
    backend,
    mediaDevice: device.media,
    publicBaseUrl: config.MEDIA_PUBLIC_URL,
  });
  return { backend, device, mediaStore, linkOrigin: config.LINK_ORIGIN };
}
