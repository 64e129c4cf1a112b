import type { DatePickerDevice } from './datePicker';
import type { GoogleSignIn } from './googleSignIn';
import type { LocationDevice } from './location';
import type { MapDevice } from './map';
import type { MediaDevice } from './media';
import type { PhotoLibrary } from './photoLibrary';
import type { SharingDevice } from './sharing';

/** The phone's capabilities that the browser preview and the tests replace with stand-ins. */
export interface Device {
  datePicker: DatePickerDevice;
  googleSignIn: GoogleSignIn | null;
  location: LocationDevice;
  map: MapDevice;
  media: MediaDevice;
  photoLibrary: PhotoLibrary;
  sharing: SharingDevice;
}
