import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import type { AppDependencies } from '@/config/dependencies';
import { navigationRef } from '@/navigation/navigationRef';

import { createDevDependencies } from '../createDevDependencies';
import { googleSignInStandIn } from '../standIns/googleSignIn';
import { browserDatePicker } from './datePicker';
import { browserLocation } from './location';
import { browserMap } from './map';
import { browserMedia } from './media';
import { browserPhotoLibrary } from './photoLibrary';
import { browserSharing } from './sharing';

export function createDependencies(): AppDependencies {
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
  };
  Object.assign(window, { wayleafPreview });
  return dependencies;
}
