import type { Persistence } from 'firebase/auth';

import type { AppDependencies } from '@/config/dependencies';
import type { Device } from '@/device/device';
import { createS3MediaStore } from '@/services/media/s3MediaStore';

import { createEmulatorBackend } from './connectEmulators';
import { getMediaBucketUrl, PORTS } from './environment';

/** `host` is the address of the computer that runs the emulators, the fakes and Expo. */
export function createDevDependencies(
  host: string,
  persistence: Persistence,
  device: Device,
): AppDependencies {
  const backend = createEmulatorBackend(host, persistence);
  const mediaStore = createS3MediaStore({
    backend,
    mediaDevice: device.media,
    publicBaseUrl: getMediaBucketUrl(host),
  });
  return { backend, device, mediaStore, linkOrigin: `http://${host}:${PORTS.expo}` };
}
