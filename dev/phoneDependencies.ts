import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import type { AppDependencies } from '@/config/dependencies';
import { createPhoneDevice } from '@/device/phone/createPhoneDevice';

import { createDevDependencies } from './createDevDependencies';
import { LOOPBACK_HOST } from './environment';
import { googleSignInStandIn } from './standIns/googleSignIn';

export function createDependencies(): AppDependencies {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  // Expo Go on iOS lacks the Google map provider.
  const device = createPhoneDevice({ mapProvider: undefined, googleSignIn: googleSignInStandIn });
  return createDevDependencies(host, getReactNativePersistence(AsyncStorage), device);
}
