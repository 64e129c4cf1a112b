// SCAFFOLD (media)
import type { MediaDevice } from '@/device/media';

export const browserMedia: MediaDevice = {};
