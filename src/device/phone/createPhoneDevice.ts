import type { Device } from '../device';
import { phoneDatePicker } from './datePicker';
import { phoneLocation } from './location';
import { createPhoneMap } from './map';
import { phoneMedia } from './media';
import { phonePhotoLibrary } from './photoLibrary';
import { phoneSharing } from './sharing';

interface PhoneDeviceOptions {
  mapProvider: 'google' | undefined;
  googleSignIn: Device['googleSignIn'];
}

export function createPhoneDevice({ mapProvider, googleSignIn }: PhoneDeviceOptions): Device {
  return {
    datePicker: phoneDatePicker,
    googleSignIn,
    location: phoneLocation,
    map: createPhoneMap(mapProvider),
    media: phoneMedia,
    photoLibrary: phonePhotoLibrary,
    sharing: phoneSharing,
  };
}
