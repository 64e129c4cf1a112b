import { createTestDatePicker } from './datePicker';
import { createTestGoogleSignIn } from './googleSignIn';
import { createTestLocation } from './location';
import { createTestMap } from './map';
import { createTestMedia } from './media';
import { createTestPhotoLibrary } from './photoLibrary';
import { createTestSharing } from './sharing';

export function createTestDevice() {
  return {
    datePicker: createTestDatePicker(),
    googleSignIn: createTestGoogleSignIn(),
    location: createTestLocation(),
    map: createTestMap(),
    media: createTestMedia(),
    photoLibrary: createTestPhotoLibrary(),
    sharing: createTestSharing(),
  };
}
