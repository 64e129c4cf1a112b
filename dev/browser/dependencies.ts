import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { flushSync } from 'react-dom';
import { DeviceEventEmitter } from 'react-native';

import type { AppDependencies } from '@/config/dependencies';
import { navigationRef } from '@/navigation/navigationRef';

import { closeEmulatorBackend } from '../closeEmulatorBackend';
import { createDevDependencies } from '../createDevDependencies';
import { UNMOUNT_APP_EVENT } from '../DevRoot';
import { googleSignInStandIn } from '../standIns/googleSignIn';
import { browserDatePicker } from './datePicker';
import { browserLocation } from './location';
import { browserMap } from './map';
import { browserMedia } from './media';
import { browserPhotoLibrary } from './photoLibrary';
import { browserSharing } from './sharing';
import { ignoreAbortedPlayback } from './videoPlayback';

export function createDependencies(): AppDependencies {
  ignoreAbortedPlayback();
  const dependencies = createDevDependencies(window.location.hostname, browserLocalPersistence, {
    datePicker: browserDatePicker,
    googleSignIn: googleSignInStandIn,
    location: browserLocation,
    map: browserMap,
    media: browserMedia,
    photoLibrary: browserPhotoLibrary,
    sharing: browserSharing,
  });
  // Browser tests and screenshots drive the preview through this object.
  const wayleafPreview = {
    dependencies,
    navigationRef,
    async signIn(email: string, password: string): Promise<void> {
      await signInWithEmailAndPassword(dependencies.backend.auth, email, password);
    },
    close(): Promise<void> {
      flushSync(() => DeviceEventEmitter.emit(UNMOUNT_APP_EVENT));
      return closeEmulatorBackend(dependencies.backend);
    },
  };
  Object.assign(window, { wayleafPreview });
  return dependencies;
}
