// SCAFFOLD (media)
import type { MediaDevice } from '@/device/media';
import type { Backend } from '@/services/common/backend';

import type { MediaStore } from './mediaStore';

export function createS3MediaStore(_options: {
  backend: Backend;
  mediaDevice: MediaDevice;
  publicBaseUrl: string;
}): MediaStore {
  return {};
}
