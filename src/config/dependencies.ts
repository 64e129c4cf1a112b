import type { Device } from '@/device/device';
import type { Backend } from '@/services/common/backend';
import type { MediaStore } from '@/services/media/mediaStore';

/** Everything that the app needs from its environment. An entry point constructs it once. */
export interface AppDependencies {
  backend: Backend;
  device: Device;
  mediaStore: MediaStore;
  /** Origin of shared links, such as `https://wayleaf.app`. */
  linkOrigin: string;
}
